import { useWindowDimensions } from 'react-native';

import { useServices } from './useAppContext';

const SHORT_SCREEN_HEIGHT_PX = 700;
const NARROW_SCREEN_WIDTH_PX = 340;

/** The window's size relative to the text size: larger text leaves less space. */
export function useScaledWindowSize() {
  const { width, height } = useWindowDimensions();
  const fontScale = Math.max(useServices().adapters.getFontScale(), 1);
  return { widthPx: width / fontScale, heightPx: height / fontScale };
}

export const useIsShortScreen = () => useScaledWindowSize().heightPx < SHORT_SCREEN_HEIGHT_PX;
export const useIsNarrowScreen = () => useScaledWindowSize().widthPx < NARROW_SCREEN_WIDTH_PX;
