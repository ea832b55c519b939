/** The Expo CLI then needs no account and no internet connection. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** An export is a release build, which requires an https API_URL. */
export const EXPORT_ENVIRONMENT = { ...EXPO_ENVIRONMENT, API_URL: 'https://floorsum.example' };
