import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { NOT_SHARED } from '@/lib/projects/projectFactory';
import { classifyApiError } from '@/services/apiError';

import { useFailureText } from './useFailureText';

export function useAccountActions() {
  const { t } = useTranslation(['sharing', 'common']);
  const { shares } = useServices();
  const { projects, session } = useStores();
  const { confirmDestructiveAction, postToast, requestChoice, runWrite } = useFeedback();
  const describeFailure = useFailureText();
  const deletion = useMutation({ mutationFn: session.deleteAccount });

  const isLinkRevoked = (shareId: string) =>
    shares.fetchShare(shareId).then(
      ({ revoked }) => revoked,
      (error: unknown) => classifyApiError(error).kind === 'notFound',
    );

  /** Any other link can belong to another account, which needs its state to revoke it. */
  async function clearRevokedLinks() {
    await Promise.all(
      [...projects.state.getState().projects.values()].map(async ({ id, shareId }) => {
        if (shareId !== null && (await isLinkRevoked(shareId)))
          await projects.setShareState(id, NOT_SHARED);
      }),
    );
  }

  /** Offers "Try again" until the server deletes the account. False when the user cancels. */
  async function requestDeletion(): Promise<boolean> {
    try {
      await deletion.mutateAsync();
      return true;
    } catch (error) {
      const failure = classifyApiError(error);
      const { title: reason, message } = describeFailure(failure);
      const advice = failure.kind === 'connection' ? t('account.offlineAdvice') : message;
      const canRetry = failure.kind !== 'unauthorized';
      const choice = await requestChoice({
        title: t('account.deleteFailedTitle'),
        message: t('account.deleteFailedMessage', { reason, advice }),
        choices: canRetry ? [{ value: 'retry', label: t('common:actions.tryAgain') }] : [],
        cancelLabel: t('common:actions.close'),
      });
      return choice === 'retry' && requestDeletion();
    }
  }

  async function deleteAccount(email: string) {
    const isConfirmed = await confirmDestructiveAction({
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage', { email }),
      confirmLabel: t('account.delete'),
    });
    if (!isConfirmed || !(await requestDeletion())) return;
    await runWrite(clearRevokedLinks);
    postToast({ message: t('account.deleteCompleted') });
  }

  async function signOut() {
    if (await runWrite(session.signOut)) postToast({ message: t('account.signOutCompleted') });
  }

  return { deleteAccount, signOut };
}
