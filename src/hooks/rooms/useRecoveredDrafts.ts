import { useStore } from 'zustand';

import { useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import type { RoomDraft } from '@/types/roomDraft.types';

/** Rooms that were being edited when the app last closed, in one project or in all. */
export function useRecoveredDrafts(projectId?: string) {
  const stores = useStores();
  const { confirmDiscard, runWrite } = useFeedback();
  const drafts = useStore(stores.drafts.state, (state) => state.recoveredDrafts);
  const projects = useStore(stores.projects.state, (state) => state.projects);

  return {
    recoveredDrafts: drafts.flatMap((draft) => {
      const project = projects.get(draft.projectId);
      return project && (projectId ?? project.id) === project.id ? [{ draft, project }] : [];
    }),
    discardDraft: async (draft: RoomDraft) => {
      if (await confirmDiscard()) await runWrite(() => stores.drafts.deleteDraft(draft));
    },
  };
}
