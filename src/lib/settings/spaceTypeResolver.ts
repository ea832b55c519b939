import type { SpaceType } from '@/types/spaceType.types';

import { getNameKey } from './spaceTypes';

interface ResolverContext {
  spaceTypes: readonly SpaceType[];
  createUuid: () => string;
}

/** Matches space type names without regard to case, and collects a record for each new name. */
export function createSpaceTypeResolver({ spaceTypes, createUuid }: ResolverContext) {
  const idsByNameKey = new Map(spaceTypes.map(({ id, name }) => [getNameKey(name), id]));
  const newSpaceTypes: SpaceType[] = [];

  function resolveSpaceTypeId(name: string): string {
    const nameKey = getNameKey(name);
    let id = idsByNameKey.get(nameKey);
    if (!id) {
      id = createUuid();
      idsByNameKey.set(nameKey, id);
      const defaults = { defaultBufferPct: null, defaultPrice: null, defaultPriceUnit: null };
      newSpaceTypes.push({ id, name, builtIn: false, ...defaults });
    }
    return id;
  }

  return { resolveSpaceTypeId, newSpaceTypes };
}
