import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/app/useAppContext';
import { searchProjects } from '@/lib/projects/projectSearch';

import { useAllRooms } from './useAllRooms';

/** The projects that match `query`, most recently updated first. */
export function useProjectList(query: string) {
  const { projects: projectStore, loadStoredData } = useStores();
  const projects = useStore(projectStore.state, (state) => state.projects);
  const unreadableProjects = useStore(projectStore.state, (state) => state.unreadableProjects);
  const deferredQuery = useDeferredValue(query.trim());
  const roomLists = useAllRooms(deferredQuery !== '');

  const sortedProjects = useMemo(
    () =>
      [...projects.values()].sort(
        (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
      ),
    [projects],
  );
  const matches = useMemo(
    () => searchProjects(sortedProjects, (id) => roomLists?.get(id)?.rooms ?? [], deferredQuery),
    [deferredQuery, roomLists, sortedProjects],
  );

  return {
    matches,
    projectCount: projects.size,
    unreadableProjects,
    isSearchingRooms: deferredQuery !== '' && roomLists === null,
    reloadProjects: loadStoredData,
  };
}
