import { shallow } from 'zustand/vanilla/shallow';

import { resolvePriceUnits, type PriceResolution } from '@/lib/projects/priceReview';
import type { Project, ProjectContents, ProjectFields, ShareState } from '@/types/project.types';

import {
  getProject,
  loadProject,
  markLinkOutdated,
  markUpdated,
  setProject,
  type ProjectActionContext,
} from './projectState';

/** Each action writes to storage first, and changes the state only after the write succeeds. */
export function createProjectActions(context: ProjectActionContext) {
  const { state, service, estimates, enqueueTask } = context;

  async function writeProject(project: Project) {
    await service.writeProject(project);
    const rooms = state.getState().roomLists.get(project.id)?.rooms ?? [];
    await estimates.prepareEstimate({ project, rooms });
    setProject(context, project);
  }

  /**
   * Idempotent, so that a retry after a failed write adds no duplicate. The state changes once,
   * and then holds every project that was written.
   */
  function addProjects(contentsList: readonly ProjectContents[], onProjectWritten?: () => void) {
    return enqueueTask(async () => {
      const projects = new Map(state.getState().projects);
      const roomLists = new Map(state.getState().roomLists);
      try {
        for (const { project, rooms } of contentsList) {
          await service.writeProject(project, rooms);
          await estimates.prepareEstimate({ project, rooms });
          projects.set(project.id, project);
          roomLists.set(project.id, { rooms, unreadableRooms: [] });
          onProjectWritten?.();
        }
      } finally {
        state.setState({ projects, roomLists });
      }
    });
  }

  /** `update` keeps the order of the rooms, and the identity of those that it does not change. */
  function updateContents(
    projectId: string,
    update: (contents: ProjectContents) => ProjectContents,
  ) {
    return enqueueTask(async () => {
      const current = await loadProject(context, projectId);
      const { rooms, ...updated } = update(current);
      const project = markUpdated(updated.project);
      const changedRooms = rooms.filter((room, roomIndex) => room !== current.rooms[roomIndex]);
      await markLinkOutdated(context, current.project);
      await service.writeProject(project, changedRooms);
      await estimates.prepareEstimate({ project, rooms });
      setProject(context, project, { rooms, unreadableRooms: current.unreadableRooms });
    });
  }

  return {
    /** Resolves to the stored keys, read in the queue so that no pending write makes them stale. */
    loadProjects: () =>
      enqueueTask(async () => {
        const { keyIndex, recordsById, unreadableRecords } = await service.readProjects();
        state.setState({ projects: recordsById, unreadableProjects: unreadableRecords });
        return keyIndex;
      }),

    /** Resolves to the project with its rooms, reading them from storage on the first call. */
    loadProject: (projectId: string) => enqueueTask(() => loadProject(context, projectId)),

    loadAllProjects: () =>
      enqueueTask(async () => {
        const loadedProjects = [];
        for (const projectId of state.getState().projects.keys()) {
          loadedProjects.push(await loadProject(context, projectId));
        }
        return loadedProjects;
      }),

    addProjects,
    addProject: (contents: ProjectContents) => addProjects([contents]),

    /** Does nothing when no value differs, so that a shared link does not become out of date. */
    updateProject: (projectId: string, changes: Partial<ProjectFields>) =>
      enqueueTask(async () => {
        const current = getProject(context, projectId);
        const project = { ...current, ...changes };
        if (!shallow(current, project)) await writeProject(markUpdated(project));
      }),

    /** Leaves `updatedAt` unchanged. */
    setShareState: (projectId: string, shareState: ShareState) =>
      enqueueTask(async () => writeProject({ ...getProject(context, projectId), ...shareState })),

    updateContents,
    resolvePriceUnits: (projectId: string, resolution: PriceResolution) =>
      updateContents(projectId, (contents) => resolvePriceUnits(contents, resolution)),

    /** Also removes an unreadable project. */
    deleteProject: (projectId: string) =>
      enqueueTask(async () => {
        await service.removeProject(projectId);
        estimates.removeEstimate(projectId);
        state.setState(({ projects, roomLists, unreadableProjects }) => ({
          roomLists: new Map([...roomLists].filter(([id]) => id !== projectId)),
          projects: new Map([...projects].filter(([id]) => id !== projectId)),
          unreadableProjects: unreadableProjects.filter(({ id }) => id !== projectId),
        }));
      }),

    /** Undoes `deleteProject`. The rooms are still stored until the next start. */
    restoreProject: (project: Project) => enqueueTask(() => writeProject(project)),
  };
}
