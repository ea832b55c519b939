import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from './useAppContext';

const SHORT_SCREEN_HEIGHT_PX = 700;
const NARROW_SCREEN_WIDTH_PX = 340;
const MIN_BOTTOM_PADDING_PX = 12;

export const useHaptics = () => useServices().adapters.playHaptic;

export function useIsKeyboardVisible(): boolean {
  const { keyboard } = useServices().adapters;
  return useSyncExternalStore(keyboard.subscribe, keyboard.isVisible);
}

/** The window's size relative to the text size: larger text leaves less space. */
export function useScaledWindowSize() {
  const { width, height } = useWindowDimensions();
  const fontScale = Math.max(useServices().adapters.getFontScale(), 1);
  return { widthPx: width / fontScale, heightPx: height / fontScale };
}

export const useIsShortScreen = () => useScaledWindowSize().heightPx < SHORT_SCREEN_HEIGHT_PX;
export const useIsNarrowScreen = () => useScaledWindowSize().widthPx < NARROW_SCREEN_WIDTH_PX;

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
