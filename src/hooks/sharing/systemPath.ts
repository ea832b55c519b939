import { getLinkingURL } from 'expo-linking';

/**
 * On Android the router waits 150 ms for the link that started the app, and then opens the root
 * path instead. expo-linking holds the same link synchronously, so a slow start does not lose it.
 */
export function resolveSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  return initial ? (getLinkingURL() ?? path) : path;
}
