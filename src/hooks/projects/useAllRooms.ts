import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/app/useAppContext';

/** While `isEnabled`, loads the rooms of every project. Returns null until all are loaded. */
export function useAllRooms(isEnabled: boolean) {
  const { state, loadAllProjects } = useStores().projects;
  const allRoomLists = useStore(state, ({ projects, roomLists }) =>
    isEnabled && [...projects.keys()].every((id) => roomLists.has(id)) ? roomLists : null,
  );
  const needsRooms = isEnabled && allRoomLists === null;

  useEffect(() => {
    if (needsRooms) void loadAllProjects();
  }, [loadAllProjects, needsRooms]);

  return allRoomLists;
}
