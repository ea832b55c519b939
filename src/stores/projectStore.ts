import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/taskQueue';
import type { Services } from '@/services/createServices';

import { createProjectActions } from './projectActions';
import type { ProjectState } from './projectState';
import { createRoomActions } from './roomActions';

export function createProjectStore(services: Services) {
  const state = createStore<ProjectState>(() => ({
    projects: new Map(),
    unreadableProjects: [],
    roomLists: new Map(),
  }));
  const context = {
    state,
    service: services.projects,
    estimates: services.estimates,
    enqueueTask: createTaskQueue(),
  };
  return { state, ...createProjectActions(context), ...createRoomActions(context) };
}
