import { useStore } from 'zustand';

import { useStores } from '@/hooks/app/useAppContext';

export function useSpaceTypes() {
  const { spaceTypes, unreadableSpaceTypes } = useStore(useStores().spaceTypes.state);
  return {
    spaceTypes,
    unreadableSpaceTypes,
    /** Undefined for no type, and for a type that was deleted. */
    getSpaceTypeName: (spaceTypeId: string | null) =>
      spaceTypeId === null ? undefined : spaceTypes.get(spaceTypeId)?.name,
  };
}
