import { useIsMutating, useMutation } from '@tanstack/react-query';

import { useServices, useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { useProjectChecks } from '@/hooks/projects/useProjectChecks';
import { NOT_SHARED } from '@/lib/projects/projectFactory';
import { buildShareSnapshot } from '@/lib/sharing/shareSnapshot';
import { runInSlices } from '@/lib/slicedTask';

const MUTATION_ID = 'share';

export type ShareCommand = 'create' | 'update' | 'revoke';

/** True also for a request from a screen that has since closed. */
export const useIsSharePending = () => useIsMutating({ mutationKey: [MUTATION_ID] }) > 0;

/**
 * Changes a link on the server, and only then the project's share state. The mutation rejects when
 * the request fails, and resolves to false when the user cancels a dialog or no link is left to update.
 */
export function useShareMutation() {
  const { shares, formatter } = useServices();
  const { projects, spaceTypes, session } = useStores();
  const { runWrite } = useFeedback();
  const { loadReviewedProject } = useProjectChecks();

  const revokeShare = (shareId: string) =>
    session.authorizeRequest((token) => shares.revokeShare(shareId, token));

  /** Overwrites the link `currentShareId`, or creates a link when that is null. */
  async function publishProject(projectId: string, currentShareId: string | null) {
    const contents = await loadReviewedProject(projectId);
    if (!contents) return false;

    const shareState = await session.authorizeRequest(async (token) => {
      const { payload, sharedAt, sharedTotal } = await runInSlices(
        buildShareSnapshot(contents, spaceTypes.state.getState().spaceTypes, formatter),
      );
      const { shareId, url } = await (currentShareId === null
        ? shares.createShare({ payload }, token)
        : shares.updateShare(currentShareId, { payload }, token));
      return { shareId, shareUrl: url, sharedAt, sharedTotal };
    });

    const isStored = await runWrite(() => projects.setShareState(projectId, shareState));
    // A new link that was not stored could never be stopped. Nobody has its URL if this fails.
    if (!isStored && currentShareId === null)
      revokeShare(shareState.shareId).catch(() => undefined);
    return isStored;
  }

  async function unpublishProject(projectId: string, shareId: string) {
    await revokeShare(shareId);
    return runWrite(() => projects.setShareState(projectId, NOT_SHARED));
  }

  return useMutation({
    mutationKey: [MUTATION_ID],
    // Serial, so that deleting a project also revokes a link that is still being created.
    scope: { id: MUTATION_ID },
    mutationFn: async ({ command, projectId }: { command: ShareCommand; projectId: string }) => {
      const shareId = projects.state.getState().projects.get(projectId)?.shareId ?? null;
      switch (command) {
        case 'create':
          return publishProject(projectId, null);
        case 'update':
          return shareId !== null && publishProject(projectId, shareId);
        case 'revoke':
          return shareId === null || unpublishProject(projectId, shareId);
      }
    },
  });
}
