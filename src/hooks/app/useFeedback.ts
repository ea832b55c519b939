import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from './useAppContext';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Toasts, dialogs, and the handling of failed writes. */
export function useFeedback() {
  const { t } = useTranslation();
  const { postToast, requestChoice } = useStores().overlays;

  return useMemo(() => {
    async function confirmDestructiveAction({ confirmLabel, ...request }: Confirmation) {
      const choices = [{ value: 'confirm', label: confirmLabel, variant: 'danger' }] as const;
      return (await requestChoice({ ...request, choices })) === 'confirm';
    }

    function confirmDiscard() {
      return confirmDestructiveAction({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('discard.keepEditing'),
      });
    }

    /** Offers "Try again" until `write` succeeds. Resolves to false when the user cancels. */
    async function runWrite(write: () => Promise<unknown>): Promise<boolean> {
      try {
        await write();
        return true;
      } catch {
        const choice = await requestChoice({
          title: t('writeFailure.title'),
          message: t('writeFailure.message'),
          choices: [{ value: 'retry', label: t('actions.tryAgain') }],
        });
        return choice === 'retry' && runWrite(write);
      }
    }

    return { postToast, requestChoice, confirmDestructiveAction, confirmDiscard, runWrite };
  }, [postToast, requestChoice, t]);
}
