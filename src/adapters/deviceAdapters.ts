import {
  configure as configureNetInfo,
  fetch as fetchNetInfo,
} from '@react-native-community/netinfo';
import { create as createHttpClient } from 'axios';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { Appearance, BackHandler, PixelRatio, Share } from 'react-native';
import * as z from 'zod';

import type { Adapters, HapticEffect } from './adapter.types';
import { deviceFiles } from './files.adapter';
import { createKeyboardObserver } from './keyboard.adapter';
import { getDeviceLocale } from './locale.adapter';
import { deviceSecureStorage, deviceStorage } from './storage.adapter';

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function createDeviceAdapters(): Adapters {
  const { apiUrl } = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra);
  // By default NetInfo probes a third-party host to test reachability.
  configureNetInfo({ reachabilityShouldRun: () => false });

  return {
    storage: deviceStorage,
    secureStorage: deviceSecureStorage,
    files: deviceFiles,
    textSharing: {
      async copyText(text) {
        await setStringAsync(text);
      },
      async sendText(message) {
        await Share.share({ message });
      },
    },
    keyboard: createKeyboardObserver(),
    httpClient: createHttpClient({ baseURL: apiUrl }),
    locale: getDeviceLocale(),
    safeAreaInsets: null,
    createUuid: randomUUID,
    getFontScale: () => PixelRatio.getFontScale(),
    // `isConnected` is null while the state is unknown. The request then decides.
    isOffline: async () => (await fetchNetInfo()).isConnected === false,
    interceptBackButton(handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    },
    playHaptic(effect) {
      // A device without a vibration motor rejects.
      HAPTIC_EFFECTS[effect]().catch(() => undefined);
    },
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
