import type { AxiosInstance } from 'axios';

import type { DeviceLocale } from '@/types/locale.types';
import type { Settings } from '@/types/settings.types';

export type StorageEntry = [key: string, value: string];

/** Multi-key writes are not atomic: any subset can be applied before a failure. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItems: (keys: readonly string[]) => Promise<ReadonlyMap<string, string | null>>;
  setItems: (entries: readonly StorageEntry[]) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileAccess {
  /** Resolves to null when the user cancels, and rejects when access is denied. */
  pickFile: () => Promise<PickedFile | null>;
  /** Writes `text` as UTF-8 and opens the system share sheet for the file. */
  shareCsvFile: (fileName: string, text: string) => Promise<void>;
}

interface TextSharing {
  copyText: (text: string) => Promise<void>;
  /** Opens the system share sheet for `text`. */
  sendText: (text: string) => Promise<void>;
}

export interface KeyboardObserver {
  isVisible: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

export type HapticEffect = 'selection' | 'impact' | 'success';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface Adapters {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FileAccess;
  textSharing: TextSharing;
  keyboard: KeyboardObserver;
  /** Has the API's base URL. */
  httpClient: AxiosInstance;
  locale: DeviceLocale;
  /** Null uses the insets that the operating system reports. */
  safeAreaInsets: { top: number; right: number; bottom: number; left: number } | null;
  createUuid: () => string;
  getFontScale: () => number;
  isOffline: () => Promise<boolean>;
  /** Sends Android's back button to `handler` until the returned function is called. */
  interceptBackButton: (handler: () => void) => () => void;
  playHaptic: (effect: HapticEffect) => void;
  /** Themes the system's own interface, such as the keyboard and the share sheet. */
  setAppearance: (appearance: Settings['appearance']) => void;
}
