import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/hooks/app/useAppContext';
import type { Estimate } from '@/lib/estimate/estimate';
import { calculateFigures, type Figures } from '@/lib/estimate/figures';
import type { LoadedProject } from '@/stores/projectState';

export interface ProjectDetails extends LoadedProject {
  estimate: Estimate;
  figures: Figures;
}

/** `project` is undefined when no project has the id. `details` is null until its rooms load. */
export function useProject(projectId: string) {
  const { estimates } = useServices();
  const { state, loadProject } = useStores().projects;
  const project = useStore(state, ({ projects }) => projects.get(projectId));
  const roomList = useStore(state, ({ roomLists }) => roomLists.get(projectId));
  const needsRooms = project !== undefined && roomList === undefined;

  useEffect(() => {
    // Loading rejects only when the project was deleted in the meantime.
    if (needsRooms) loadProject(projectId).catch(() => undefined);
  }, [loadProject, needsRooms, projectId]);

  const details = useMemo((): ProjectDetails | null => {
    if (!project || !roomList) return null;
    const estimate = estimates.getEstimate({ project, rooms: roomList.rooms });
    return { project, ...roomList, estimate, figures: calculateFigures(project, estimate) };
  }, [estimates, project, roomList]);

  return { project, details };
}
