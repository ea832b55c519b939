import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

/**
 * On Android the router waits 150 ms for the link that started the app, and then opens the root
 * path instead. expo-linking holds the same link synchronously, so a slow start does not lose it.
 */
export function resolveSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  if (Platform.OS !== 'android') return path;
  const launchUrl = initial ? getLinkingURL() : null;
  // The cached link outlives the activity, and would open again on a launch from the app icon.
  clearInitialURL();
  return launchUrl ?? path;
}
