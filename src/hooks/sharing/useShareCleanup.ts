import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getSharePath } from '@/hooks/app/navigation';
import { useStores } from '@/hooks/app/useAppContext';
import { classifyApiError } from '@/services/apiError';
import type { ApiFailure } from '@/types/share.types';

import { useFailureText } from './useFailureText';
import { useShareMutation } from './useShareMutation';

export function useShareCleanup() {
  const { t } = useTranslation(['sharing', 'common']);
  const { projects, overlays } = useStores();
  const describeFailure = useFailureText();
  const { mutateAsync } = useShareMutation();

  function requestRecovery(failure: ApiFailure) {
    const needsSignIn = failure.kind === 'unauthorized' || failure.kind === 'forbidden';
    return overlays.requestChoice({
      title: t('cleanup.title'),
      message:
        failure.kind === 'notFound'
          ? t('cleanup.notFoundMessage')
          : t('cleanup.message', { reason: describeFailure(failure).title }),
      choices: [
        needsSignIn
          ? { value: 'openShare', label: t('cleanup.openShare') }
          : { value: 'retry', label: t('common:actions.tryAgain') },
        { value: 'delete', label: t('cleanup.delete'), variant: 'danger' },
      ],
      cancelLabel: t('cleanup.cancel'),
    });
  }

  /** Revokes the project's link, if any. Resolves to whether to delete the project; never rejects. */
  async function stopSharingBeforeDeletion(projectId: string): Promise<boolean> {
    if (projects.state.getState().projects.get(projectId)?.shareId) {
      overlays.postToast({ message: t('cleanup.pending') });
    }
    try {
      return await mutateAsync({ command: 'revoke', projectId });
    } catch (error) {
      overlays.dismissToast();
      const choice = await requestRecovery(classifyApiError(error));
      if (choice === 'retry') return stopSharingBeforeDeletion(projectId);
      if (choice === 'openShare') router.navigate(getSharePath(projectId));
      return choice === 'delete';
    }
  }

  return { stopSharingBeforeDeletion };
}
