import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/createServices';
import { getDraftKey, type KeyIndex } from '@/services/storageKeys';
import { roomDraftSchema, type RoomDraft } from '@/types/roomDraft.types';

interface DraftState {
  /** Drafts found at start. The open editor holds its own draft, so typing updates no store. */
  recoveredDrafts: readonly RoomDraft[];
}

export function createDraftStore({ records }: Services) {
  const state = createStore<DraftState>(() => ({ recoveredDrafts: [] }));

  return {
    state,

    loadDrafts: async ({ draftKeys }: KeyIndex) => {
      const { recordsById } = await records.readRecords(draftKeys, roomDraftSchema);
      state.setState({ recoveredDrafts: [...recordsById.values()] });
    },

    saveDraft: (draft: RoomDraft) =>
      records.writeRecords([[getDraftKey(draft.projectId, draft.id), draft]], roomDraftSchema),

    deleteDraft: async ({ projectId, id }: Pick<RoomDraft, 'projectId' | 'id'>) => {
      await records.removeRecords([getDraftKey(projectId, id)]);
      state.setState(({ recoveredDrafts }) => ({
        recoveredDrafts: recoveredDrafts.filter((draft) => draft.id !== id),
      }));
    },
  };
}
