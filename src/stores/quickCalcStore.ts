import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/createServices';
import { QUICK_CALC_KEY } from '@/services/storageKeys';
import { quickCalcSchema, type QuickCalc } from '@/types/quickCalc.types';

export function createQuickCalcStore({ records }: Services) {
  const state = createStore<{ quickCalc: QuickCalc | null }>(() => ({ quickCalc: null }));

  return {
    state,

    loadQuickCalc: async () => {
      const { recordsById } = await records.readRecords([QUICK_CALC_KEY], quickCalcSchema);
      state.setState({ quickCalc: recordsById.get(QUICK_CALC_KEY) ?? null });
    },

    saveQuickCalc: (quickCalc: QuickCalc) => {
      state.setState({ quickCalc });
      return records.writeRecords([[QUICK_CALC_KEY, quickCalc]], quickCalcSchema);
    },
  };
}
