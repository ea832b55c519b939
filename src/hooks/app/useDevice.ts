import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from './useAppContext';

const MIN_BOTTOM_PADDING_PX = 12;

export const useHaptics = () => useServices().adapters.playHaptic;

export function useIsKeyboardVisible(): boolean {
  const { keyboard } = useServices().adapters;
  return useSyncExternalStore(keyboard.subscribe, keyboard.isVisible);
}

/** The padding that keeps content clear of the status bar, and of the home bar or keyboard. */
export function useSafePadding() {
  const systemInsets = useSafeAreaInsets();
  const insets = useServices().adapters.safeAreaInsets ?? systemInsets;
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return { paddingTop: insets.top, paddingBottom: Math.max(bottomInset, MIN_BOTTOM_PADDING_PX) };
}

/** Replaces the action of Android's back button. The most recently enabled handler wins. */
export function useBackButton(onPress: () => void, isEnabled = true) {
  const { interceptBackButton } = useServices().adapters;
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isEnabled ? interceptBackButton(() => handlePress()) : undefined),
    [interceptBackButton, isEnabled],
  );
}
