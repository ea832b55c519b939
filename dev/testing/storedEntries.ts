import type { StorageEntry } from '@/adapters/adapter.types';
import { getProjectKey, getRoomKey } from '@/services/storageKeys';
import type { ProjectContents } from '@/types/project.types';

export function buildStoredEntry(key: string, data: unknown, schemaVersion = 1): StorageEntry {
  return [key, JSON.stringify({ schemaVersion, data })];
}

/** The storage contents of a phone that holds `projects`. */
export function buildStoredEntries(projects: readonly ProjectContents[]): StorageEntry[] {
  return projects.flatMap(({ project, rooms }) => [
    buildStoredEntry(getProjectKey(project.id), project),
    ...rooms.map((room) => buildStoredEntry(getRoomKey(project.id, room.id), room)),
  ]);
}
