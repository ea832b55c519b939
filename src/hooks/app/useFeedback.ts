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

    async function confirmRetry(title: string, message: string) {
      const choices = [{ value: 'retry', label: t('actions.tryAgain') }] as const;
      return (await requestChoice({ title, message, choices })) === 'retry';
    }

    /** Offers "Try again" until `write` succeeds. Resolves to false when the user cancels. */
    async function runWrite(write: () => Promise<unknown>): Promise<boolean> {
      try {
        await write();
        return true;
      } catch {
        const shouldRetry = await confirmRetry(t('writeFailure.title'), t('writeFailure.message'));
        return shouldRetry && runWrite(write);
      }
    }

    return {
      postToast,
      requestChoice,
      confirmDestructiveAction,
      confirmDiscard,
      confirmRetry,
      runWrite,
    };
  }, [postToast, requestChoice, t]);
}
