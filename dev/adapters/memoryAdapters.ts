import { create as createHttpClient } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { Adapters, HapticEffect, PickedFile } from '@/adapters/adapter.types';
import { createSequentialUuid } from '@dev/testing/builders';
import { US_LOCALE } from '@dev/testing/locales';

import { createBackButton } from './backButton';
import { createMemoryApi } from './memoryApi';
import { createMemoryApiAdapter } from './memoryApiAdapter';
import { createMemoryStorage } from './memoryStorage';

export type MemoryDevice = ReturnType<typeof createMemoryDevice>;

/** The state of a simulated phone. It outlives the app, so a test can restart the app on it. */
export function createMemoryDevice(
  storedEntries: Iterable<[string, string]> = [],
  locale = US_LOCALE,
) {
  return {
    locale,
    storage: createMemoryStorage(storedEntries),
    secureStorage: createMemoryStorage(),
    backButton: createBackButton(),
    keyboardVisibility: createStore<boolean>(() => false),
    /** The server that this phone reaches. Assign another phone's to connect the two. */
    api: createMemoryApi(),
    isOffline: false,
    /** The next result of the file picker. Null is a cancellation, and an error is a denial. */
    pickedFile: null as PickedFile | Error | null,
    sharedFiles: [] as { fileName: string; text: string }[],
    copiedTexts: [] as string[],
    sentTexts: [] as string[],
    hapticEffects: [] as HapticEffect[],
  };
}

function appendItem<Item>(items: Item[], item: Item): Promise<void> {
  items.push(item);
  return Promise.resolve();
}

export function createMemoryAdapters(device: MemoryDevice): Adapters {
  const { secureStorage, keyboardVisibility } = device;
  return {
    storage: device.storage,
    secureStorage: {
      getItem: async (key) => (await secureStorage.getItems([key])).get(key) ?? null,
      setItem: (key, value) => secureStorage.setItems([[key, value]]),
      removeItem: (key) => secureStorage.removeItems([key]),
    },
    files: {
      pickFile: () =>
        device.pickedFile instanceof Error
          ? Promise.reject(device.pickedFile)
          : Promise.resolve(device.pickedFile),
      shareCsvFile: (fileName, text) => appendItem(device.sharedFiles, { fileName, text }),
    },
    textSharing: {
      copyText: (text) => appendItem(device.copiedTexts, text),
      sendText: (text) => appendItem(device.sentTexts, text),
    },
    keyboard: { isVisible: keyboardVisibility.getState, subscribe: keyboardVisibility.subscribe },
    httpClient: createHttpClient({ adapter: createMemoryApiAdapter(device.api) }),
    locale: device.locale,
    safeAreaInsets: null,
    createUuid: createSequentialUuid,
    getFontScale: () => 1,
    isOffline: () => Promise.resolve(device.isOffline),
    interceptBackButton: device.backButton.intercept,
    playHaptic: (effect) => device.hapticEffects.push(effect),
    setAppearance: () => undefined,
  };
}
