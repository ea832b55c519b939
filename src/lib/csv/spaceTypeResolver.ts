import type { SpaceType } from '@/types/spaceType.types';

import type { ImportContext } from './csvImport.types';

function getNameKey(name: string): string {
  return name.normalize().toLowerCase();
}

/** Matches space type names without regard to case, and collects a record for each new name. */
export function createSpaceTypeResolver({
  spaceTypes,
  createUuid,
}: Pick<ImportContext, 'spaceTypes' | 'createUuid'>) {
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
