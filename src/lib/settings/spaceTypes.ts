import type { SpaceType } from '@/types/spaceType.types';

/** Custom types are sorted by name. Built-in types keep their order. */
export function groupSpaceTypes(spaceTypes: Iterable<SpaceType>) {
  const allTypes = [...spaceTypes];
  return {
    customTypes: allTypes
      .filter(({ builtIn }) => !builtIn)
      .sort((first, second) => first.name.localeCompare(second.name)),
    builtInTypes: allTypes.filter(({ builtIn }) => builtIn),
  };
}

/** Ignores case and surrounding spaces. */
export function findSpaceTypeByName(
  spaceTypes: Iterable<SpaceType>,
  name: string,
): SpaceType | undefined {
  return [...spaceTypes].find(
    (spaceType) => spaceType.name.toLowerCase() === name.trim().toLowerCase(),
  );
}
