import { createStore } from 'zustand/vanilla';

import { createBuiltInSpaceTypes } from '@/lib/settings/builtInSpaceTypes';
import type { Services } from '@/services/createServices';
import { getSpaceTypeKey, type KeyIndex } from '@/services/storageKeys';
import { spaceTypeSchema, type SpaceType } from '@/types/spaceType.types';
import type { UnreadableRecord } from '@/types/storage.types';

interface SpaceTypeState {
  /** By id. */
  spaceTypes: ReadonlyMap<string, SpaceType>;
  unreadableSpaceTypes: readonly UnreadableRecord[];
}

/** A built-in type exists without a record, so a deleted type is stored as null. */
const storedSpaceTypeSchema = spaceTypeSchema.nullable();

export function createSpaceTypeStore({ records }: Services) {
  const state = createStore<SpaceTypeState>(() => ({
    spaceTypes: new Map(createBuiltInSpaceTypes().map((spaceType) => [spaceType.id, spaceType])),
    unreadableSpaceTypes: [],
  }));

  function applyChanges(changesById: ReadonlyMap<string, SpaceType | null>) {
    const { spaceTypes, unreadableSpaceTypes } = state.getState();
    const nextSpaceTypes = new Map(spaceTypes);
    for (const [id, spaceType] of changesById) {
      if (spaceType) nextSpaceTypes.set(id, spaceType);
      else nextSpaceTypes.delete(id);
    }
    state.setState({
      spaceTypes: nextSpaceTypes,
      unreadableSpaceTypes: unreadableSpaceTypes.filter(({ id }) => !changesById.has(id)),
    });
  }

  async function writeChanges(changesById: ReadonlyMap<string, SpaceType | null>) {
    await records.writeRecords(
      [...changesById].map(([id, spaceType]) => [getSpaceTypeKey(id), spaceType]),
      storedSpaceTypeSchema,
    );
    applyChanges(changesById);
  }

  return {
    state,

    loadSpaceTypes: async ({ spaceTypeKeys }: KeyIndex) => {
      const result = await records.readRecords(spaceTypeKeys, storedSpaceTypeSchema);
      applyChanges(result.recordsById);
      state.setState({ unreadableSpaceTypes: result.unreadableRecords });
    },

    /** Adds or replaces by id. */
    saveSpaceTypes: (spaceTypes: readonly SpaceType[]) =>
      writeChanges(new Map(spaceTypes.map((spaceType) => [spaceType.id, spaceType]))),

    /** No room is rewritten: a `spaceTypeId` without a space type reads as none. */
    deleteSpaceType: (spaceTypeId: string) => writeChanges(new Map([[spaceTypeId, null]])),
  };
}
