import { createContext, use } from 'react';

import type { Services } from '@/services/createServices';
import type { Stores } from '@/stores/createStores';

export const AppContext = createContext<{ services: Services; stores: Stores } | null>(null);

function useAppContext() {
  const appContext = use(AppContext);
  if (!appContext) throw new Error('AppContext has no provider above this component');
  return appContext;
}

export const useServices = () => useAppContext().services;
export const useStores = () => useAppContext().stores;
export const useFormatter = () => useServices().formatter;
