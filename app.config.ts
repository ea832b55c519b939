// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import { resolveApiUrl } from './config/apiUrl';
import { version } from './package.json';
import { PALETTES } from './src/theme/tokens';

const APPLICATION_ID = 'com.floorsum.app';
const STORAGE_LIMIT_PROPERTY = {
  type: 'property',
  key: 'AsyncStorage_db_size_in_MB',
  value: '1024',
} as const;

/** Added by libraries for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

/** AsyncStorage on Android otherwise holds 6 MB in all. */
const withRaisedStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== STORAGE_LIMIT_PROPERTY.key,
    );
    return { ...gradleConfig, modResults: [...otherItems, STORAGE_LIMIT_PROPERTY] };
  });

/** A function, because `expo export` loads this module before it sets NODE_ENV and reads `.env`. */
export default function createConfig(): ExpoConfig {
  const apiUrl = resolveApiUrl(process.env.API_URL, process.env.NODE_ENV === 'production');
  // The operating systems verify a link domain over https only.
  const linkHosts = apiUrl.protocol === 'https:' ? [apiUrl.hostname] : [];

  return withRaisedStorageLimit({
    name: 'Floorsum',
    slug: 'floorsum',
    version,
    scheme: 'floorsum',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: PALETTES.light.accent,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false, ITSAppUsesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: PALETTES.light.accent,
      },
      allowBackup: true,
      predictiveBackGestureEnabled: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/s/' }],
      })),
    },
    // expo-secure-store's plugin is left out: its Android backup rules would exclude the projects.
    plugins: [
      ['expo-router', { sitemap: false }],
      // The app has English text only, so a right-to-left system language must not mirror it.
      ['expo-localization', { supportsRTL: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 112,
          backgroundColor: PALETTES.light.background,
          dark: { backgroundColor: PALETTES.dark.background },
        },
      ],
    ],
    extra: { apiUrl: apiUrl.origin },
  });
}
