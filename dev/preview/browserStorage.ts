import type { KeyValueStorage, SecureStorage } from '@/adapters/adapter.types';

import type { Fault } from './previewOptions';

const SECURE_KEY_PREFIX = 'secure.';

/** Settles in a later task, as a native module does, unless `fault` says otherwise. */
function waitForStorage(fault?: Fault): Promise<void> {
  return new Promise((resolve, reject) => {
    if (fault === 'reject')
      reject(new Error('previewOptions.storageFaults rejected the operation'));
    if (fault !== undefined) return;
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve();
    port2.postMessage(null);
  });
}

const getFaults = () => window.previewOptions?.storageFaults ?? {};

export const browserStorage: KeyValueStorage = {
  async getAllKeys() {
    await waitForStorage(getFaults().keys);
    return Object.keys(localStorage);
  },
  async getItems(keys) {
    await waitForStorage(keys[0]?.startsWith('room:') ? getFaults().roomReads : undefined);
    return new Map(keys.map((key) => [key, localStorage.getItem(key)]));
  },
  async setItems(entries) {
    await waitForStorage(getFaults().writes);
    for (const [key, value] of entries) localStorage.setItem(key, value);
  },
  async removeItems(keys) {
    await waitForStorage(getFaults().writes);
    for (const key of keys) localStorage.removeItem(key);
  },
};

export const browserSecureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(SECURE_KEY_PREFIX + key)),
  setItem: (key, value) => browserStorage.setItems([[SECURE_KEY_PREFIX + key, value]]),
  removeItem: (key) => browserStorage.removeItems([SECURE_KEY_PREFIX + key]),
};
