import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { getShareStatus } from '@/lib/projects/shareStatus';
import { classifyApiError } from '@/services/apiError';
import type { Project } from '@/types/project.types';
import type { ApiFailure } from '@/types/share.types';

import { useFailureText } from './useFailureText';
import { useSignInRequest } from './useSession';
import { useIsSharePending, useShareMutation, type ShareCommand } from './useShareMutation';

export type ShareActions = ReturnType<typeof useShareActions>;

/** The actions of the Share screen. None rejects: a failed request sets `failure`. */
export function useShareActions(project: Project) {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const { textSharing, playHaptic } = useServices().adapters;
  const { postToast, confirmDestructiveAction } = useFeedback();
  const describeFailure = useFailureText();
  const requestSignIn = useSignInRequest();
  const mutation = useShareMutation();
  const isPending = useIsSharePending();
  const [failure, setFailure] = useState<(ApiFailure & { command: ShareCommand }) | null>(null);
  const { id: projectId, name } = project;
  const isOutdated = getShareStatus(project) === 'changed';

  /** Resolves to whether `command` completed, after a sign-in if it needed one. */
  async function runCommand(command: ShareCommand): Promise<boolean> {
    setFailure(null);
    try {
      if (!(await mutation.mutateAsync({ command, projectId }))) return false;
    } catch (error) {
      return handleFailure(command, classifyApiError(error));
    }
    playHaptic('success');
    postToast({ message: t(`completed.${command}`) });
    return true;
  }

  async function handleFailure(command: ShareCommand, apiFailure: ApiFailure) {
    if (!navigation.isFocused()) {
      const reason = describeFailure(apiFailure).title;
      postToast({ message: t(`failed.${command}`, { name, reason }) });
      return false;
    }
    if (apiFailure.kind === 'unauthorized') return runAfterSignIn(command);
    setFailure({ ...apiFailure, command });
    return false;
  }

  async function runAfterSignIn(command: ShareCommand) {
    return (await requestSignIn()) && runCommand(command);
  }

  async function stopSharing() {
    const isConfirmed = await confirmDestructiveAction({
      title: t('revoke.title'),
      message: t('revoke.message'),
      confirmLabel: t('actions.revoke'),
      cancelLabel: t('revoke.cancel'),
    });
    if (isConfirmed) await runCommand('revoke');
  }

  function copyLink(url: string) {
    return textSharing.copyText(url).then(
      () => postToast({ message: t(isOutdated ? 'link.copiedOutdated' : 'link.copied') }),
      () => postToast({ message: t('link.copyFailed') }),
    );
  }

  /** Updates an outdated link first, so that an old price is never sent. */
  async function sendLink(url: string) {
    const isCurrent = !isOutdated || (await runCommand('update'));
    if (!isCurrent || !navigation.isFocused()) return;
    await textSharing
      .sendText(t('link.message', { name, url }))
      .catch(() => postToast({ message: t('link.sendFailed') }));
  }

  return {
    failure,
    isOutdated,
    isPending,
    pendingCommand: mutation.isPending ? mutation.variables.command : null,
    runCommand,
    runAfterSignIn,
    requestSignIn,
    stopSharing,
    copyLink,
    sendLink,
  };
}
