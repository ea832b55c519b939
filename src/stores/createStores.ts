import type { Services } from '@/services/createServices';

import { createDraftStore } from './draftStore';
import { createOverlayStore } from './overlayStore';
import { createProjectStore } from './projectStore';
import { createQuickCalcStore } from './quickCalcStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createSpaceTypeStore } from './spaceTypeStore';

export type Stores = ReturnType<typeof createStores>;

export function createStores(services: Services) {
  const stores = {
    projects: createProjectStore(services),
    spaceTypes: createSpaceTypeStore(services),
    settings: createSettingsStore(services),
    drafts: createDraftStore(services),
    quickCalc: createQuickCalcStore(services),
    session: createSessionStore(services),
    overlays: createOverlayStore(),
  };
  let hasPurgedOrphans = false;

  /** Loads everything except rooms. Rejects when the list of stored keys cannot be read. */
  async function loadStoredData() {
    const keyIndex = await stores.projects.loadProjects();
    await Promise.all([
      stores.spaceTypes.loadSpaceTypes(keyIndex),
      stores.settings.loadSettings(),
      stores.drafts.loadDrafts(keyIndex),
      stores.quickCalc.loadQuickCalc(),
      stores.session.loadSession(),
    ]);
    // Only the first load purges: after it, an orphan can belong to a deletion that can be undone.
    if (hasPurgedOrphans) return;
    hasPurgedOrphans = true;
    // A failed purge loses nothing, and is repeated at the next start.
    services.records.removeRecords(keyIndex.orphanKeys).catch(() => undefined);
  }

  return { ...stores, loadStoredData };
}
