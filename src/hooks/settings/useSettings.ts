import { useStore } from 'zustand';

import { useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import type { Settings } from '@/types/settings.types';

export function useSettings() {
  const store = useStores().settings;
  const { runWrite } = useFeedback();
  return {
    ...useStore(store.state),
    reloadSettings: store.loadSettings,
    updateSettings: (changes: Partial<Settings>) => runWrite(() => store.updateSettings(changes)),
  };
}
