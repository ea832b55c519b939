import { createFormatter } from '@/lib/format/formatter';
import { createBuiltInSpaceTypes } from '@/lib/settings/builtInSpaceTypes';
import { buildShareSnapshot } from '@/lib/sharing/shareSnapshot';
import { SESSION_KEY } from '@/services/account.service';
import { getProjectKey } from '@/services/storageKeys';
import type { Project, ProjectContents } from '@/types/project.types';
import { US_LOCALE } from '@dev/testing/locales';
import { buildStoredEntries } from '@dev/testing/storedEntries';

import { createMemoryDevice, type MemoryDevice } from './memoryAdapters';

export const OWNER_EMAIL = 'owner@example.com';
export const OTHER_EMAIL = 'other@example.com';

/** Runs the task synchronously, because a test's fake timers would never start its next slice. */
export function buildSnapshot(contents: ProjectContents, spaceTypes = createBuiltInSpaceTypes()) {
  const spaceTypesById = new Map(spaceTypes.map((spaceType) => [spaceType.id, spaceType]));
  const task = buildShareSnapshot(contents, spaceTypesById, createFormatter(US_LOCALE));
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** A phone that holds `projects` and is signed in as `OWNER_EMAIL`. */
export function createSignedInDevice(projects: readonly ProjectContents[] = []): MemoryDevice {
  const device = createMemoryDevice(buildStoredEntries(projects));
  const session = { email: OWNER_EMAIL, token: device.api.createSession(OWNER_EMAIL) };
  device.secureStorage.values.set(SESSION_KEY, JSON.stringify(session));
  return device;
}

/** Stores `contents` on the phone and its server, as if `ownerEmail` had shared it from there. */
export function addSharedProject(
  device: MemoryDevice,
  contents: ProjectContents,
  ownerEmail = OWNER_EMAIL,
) {
  const { payload, ...shareState } = buildSnapshot(contents);
  const link = device.api.storeShare(ownerEmail, payload);
  const project = { ...contents.project, ...shareState, shareId: link.shareId, shareUrl: link.url };
  for (const entry of buildStoredEntries([{ ...contents, project }]))
    device.storage.values.set(...entry);
  return link;
}

export function readStoredProject({ storage }: MemoryDevice, projectId: string): Project | null {
  const json = storage.values.get(getProjectKey(projectId));
  return json === undefined ? null : (JSON.parse(json) as { data: Project }).data;
}
