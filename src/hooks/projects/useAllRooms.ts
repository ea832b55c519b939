import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/app/useAppContext';

/** While `isEnabled`, loads the rooms of every project. Returns null until all are loaded. */
export function useAllRooms(isEnabled: boolean) {
  const { state, loadAllProjects } = useStores().projects;

  useEffect(() => {
    if (isEnabled) void loadAllProjects();
  }, [isEnabled, loadAllProjects]);

  return useStore(state, ({ projects, roomLists }) =>
    isEnabled && [...projects.keys()].every((id) => roomLists.has(id)) ? roomLists : null,
  );
}
