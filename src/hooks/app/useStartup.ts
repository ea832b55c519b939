import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import { useFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { FONT_FAMILIES } from '@/theme/tokens';

import { useStores } from './useAppContext';

const FONT_ASSETS = {
  [FONT_FAMILIES.medium]: Quicksand_500Medium,
  [FONT_FAMILIES.semibold]: Quicksand_600SemiBold,
  [FONT_FAMILIES.bold]: Quicksand_700Bold,
};

/** Loads the fonts and the stored data, and hides the splash screen when both have settled. */
export function useStartup() {
  const { loadStoredData } = useStores();
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const [dataStatus, setDataStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const status = hasFonts || fontError ? dataStatus : 'loading';

  const loadData = useCallback(
    () =>
      loadStoredData().then(
        () => setDataStatus('ready'),
        () => setDataStatus('failed'),
      ),
    [loadStoredData],
  );

  useEffect(() => {
    void loadData();
  }, [loadData]);

  useEffect(() => {
    if (status !== 'loading') void hideSplashScreen();
  }, [status]);

  return { status, reloadData: loadData };
}
