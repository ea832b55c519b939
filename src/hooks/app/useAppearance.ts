import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useServices, useStores } from './useAppContext';

/** Resolves the appearance setting to a colour scheme, and applies it to the system's interface. */
export function useAppearance(): 'light' | 'dark' {
  const { setAppearance } = useServices().adapters;
  const appearance = useStore(useStores().settings.state, (state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  useEffect(() => setAppearance(appearance), [appearance, setAppearance]);
  if (appearance !== 'system') return appearance;
  return systemScheme === 'dark' ? 'dark' : 'light';
}
