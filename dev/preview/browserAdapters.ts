import { create as createHttpClient } from 'axios';

import type { Adapters } from '@/adapters/adapter.types';
import { getDeviceLocale } from '@/adapters/locale.adapter';
import { createBackButton } from '@dev/adapters/backButton';
import { SERVER_PORT } from '@dev/ports';

import { browserFiles } from './browserFiles';
import { createBrowserKeyboard } from './browserKeyboard';
import { browserSecureStorage, browserStorage } from './browserStorage';

const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

export function createBrowserAdapters(): Adapters {
  const backButton = createBackButton();
  // Escape stands in for Android's back button.
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') backButton.press();
  });
  const fontScale = window.previewOptions?.fontScale ?? 1;
  document.documentElement.style.fontSize = `${fontScale * 100}%`;
  const copyText = (text: string) => navigator.clipboard.writeText(text);

  return {
    storage: browserStorage,
    secureStorage: browserSecureStorage,
    files: browserFiles,
    textSharing: { copyText, sendText: copyText },
    keyboard: createBrowserKeyboard(),
    httpClient: createHttpClient({
      baseURL: window.previewOptions?.apiUrl ?? `http://${location.hostname}:${SERVER_PORT}`,
    }),
    locale: getDeviceLocale(),
    safeAreaInsets: window.innerHeight > 700 ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS,
    createUuid: () => crypto.randomUUID(),
    getFontScale: () => fontScale,
    isOffline: () => Promise.resolve(!navigator.onLine),
    interceptBackButton: backButton.intercept,
    playHaptic: () => undefined,
    setAppearance: () => undefined,
  };
}
