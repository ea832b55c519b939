import type { StoreApi } from 'zustand/vanilla';

import type { EstimateCache } from '@/lib/estimate/estimateCache';
import { getShareStatus } from '@/lib/projects/shareStatus';
import type { EnqueueTask } from '@/lib/taskQueue';
import type { ProjectService, RoomList } from '@/services/project.service';
import type { Project } from '@/types/project.types';
import type { UnreadableRecord } from '@/types/storage.types';

export interface ProjectState {
  projects: ReadonlyMap<string, Project>;
  unreadableProjects: readonly UnreadableRecord[];
  /** By project id. Has an entry once the project's rooms are loaded. */
  roomLists: ReadonlyMap<string, RoomList>;
}

export type LoadedProject = RoomList & { project: Project };

export interface ProjectActionContext {
  state: StoreApi<ProjectState>;
  service: ProjectService;
  estimates: EstimateCache;
  /** Every action runs in this queue, so that each one reads the result of the one before. */
  enqueueTask: EnqueueTask;
}

export function getProject({ state }: ProjectActionContext, projectId: string): Project {
  const project = state.getState().projects.get(projectId);
  if (!project) throw new Error(`projectId must identify a loaded project, received ${projectId}`);
  return project;
}

export function setProject({ state }: ProjectActionContext, project: Project, roomList?: RoomList) {
  state.setState(({ projects, roomLists }) => ({
    projects: new Map(projects).set(project.id, project),
    roomLists: roomList ? new Map(roomLists).set(project.id, roomList) : roomLists,
  }));
}

export async function readRoomList(context: ProjectActionContext, projectId: string) {
  const project = getProject(context, projectId);
  const roomList = await context.service.readRooms(project);
  await context.estimates.prepareEstimate({ project, rooms: roomList.rooms });
  context.state.setState(({ roomLists }) => ({
    roomLists: new Map(roomLists).set(projectId, roomList),
  }));
  return roomList;
}

/** Reads the project's rooms from storage unless they are already loaded. */
export async function loadProject(
  context: ProjectActionContext,
  projectId: string,
): Promise<LoadedProject> {
  const roomList =
    context.state.getState().roomLists.get(projectId) ?? (await readRoomList(context, projectId));
  return { ...roomList, project: getProject(context, projectId) };
}

/**
 * The timestamp always passes `sharedAt`, even after the clock was set back, because a later
 * `updatedAt` is what marks a link as out of date.
 */
export function markUpdated(project: Project): Project {
  const earliestTime = project.sharedAt === null ? 0 : Date.parse(project.sharedAt) + 1;
  return { ...project, updatedAt: new Date(Math.max(Date.now(), earliestTime)).toISOString() };
}

/** Runs before a room is written, so that an interruption cannot leave its link marked current. */
export async function markLinkOutdated({ service }: ProjectActionContext, project: Project) {
  if (getShareStatus(project) === 'shared') await service.writeProject(markUpdated(project));
}
