import { useEffect, useId } from 'react';
import { useStore } from 'zustand';

import { useStores } from './useAppContext';

export const useActiveDialog = () => useStore(useStores().overlays.state, (state) => state.dialog);

export function useActiveToast() {
  const { state, dismissToast } = useStores().overlays;
  return { toast: useStore(state, ({ toast }) => toast), dismissToast };
}

export const useHasOpenSheet = () =>
  useStore(useStores().overlays.state, ({ sheetIds }) => sheetIds.length > 0);

/** Registers a sheet as open while `isActive`. Returns whether another sheet covers it. */
export function useSheetRegistration(isActive: boolean): boolean {
  const { state, registerSheet } = useStores().overlays;
  const sheetId = useId();
  useEffect(
    () => (isActive ? registerSheet(sheetId) : undefined),
    [isActive, registerSheet, sheetId],
  );
  return useStore(state, ({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
}
