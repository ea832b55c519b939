import { createStore } from 'zustand/vanilla';

import { createDefaultSettings } from '@/lib/settings/defaultSettings';
import { createTaskQueue } from '@/lib/taskQueue';
import type { Services } from '@/services/createServices';
import { SETTINGS_KEY } from '@/services/storageKeys';
import { settingsSchema, type Settings } from '@/types/settings.types';

export function createSettingsStore({ records, adapters }: Services) {
  const defaultSettings = createDefaultSettings(adapters.locale);
  const state = createStore(() => ({ settings: defaultSettings, isUnreadable: false }));
  const enqueueTask = createTaskQueue();

  return {
    state,

    loadSettings: async () => {
      const result = await records.readRecords([SETTINGS_KEY], settingsSchema);
      state.setState({
        settings: result.recordsById.get(SETTINGS_KEY) ?? defaultSettings,
        isUnreadable: result.unreadableRecords.length > 0,
      });
    },

    updateSettings: (changes: Partial<Settings>) =>
      enqueueTask(async () => {
        const settings = { ...state.getState().settings, ...changes };
        await records.writeRecords([[SETTINGS_KEY, settings]], settingsSchema);
        state.setState({ settings, isUnreadable: false });
      }),
  };
}
