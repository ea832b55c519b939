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

/** Equal for names that differ only in case, Unicode form or surrounding spaces. */
export function getNameKey(name: string): string {
  return name.trim().normalize().toLowerCase();
}

export function findSpaceTypeByName(
  spaceTypes: Iterable<SpaceType>,
  name: string,
): SpaceType | undefined {
  return [...spaceTypes].find((spaceType) => getNameKey(spaceType.name) === getNameKey(name));
}
