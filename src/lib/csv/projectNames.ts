import { createUniqueName } from '@/lib/projects/names';
import { MAX_PROJECT_NAME_LENGTH } from '@/types/project.types';

/**
 * Returns a function that gives each of `requestedNames` a unique name. A suffixed name never
 * takes a name that a later project requests, so "A", "A", "A (2)" become "A", "A (3)", "A (2)".
 */
export function createNameAllocator(
  requestedNames: readonly string[],
  existingNames: readonly string[] = [],
): (name: string) => string {
  const usedNames = new Set(existingNames);
  const reservedNames = new Set([...existingNames, ...requestedNames]);
  return (name) => {
    const uniqueName = usedNames.has(name)
      ? createUniqueName(name, reservedNames, MAX_PROJECT_NAME_LENGTH)
      : name;
    usedNames.add(uniqueName);
    reservedNames.add(uniqueName);
    return uniqueName;
  };
}
