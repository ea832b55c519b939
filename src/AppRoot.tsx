import '../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';

import type { Adapters } from '@/adapters/adapter.types';
import { AppContext } from '@/hooks/app/useAppContext';
import { createServices } from '@/services/createServices';
import { createStores } from '@/stores/createStores';

void preventAutoHideAsync();

export function AppRoot({ adapters }: { adapters: Adapters }) {
  const [appContext] = useState(() => {
    const services = createServices(adapters);
    return { services, stores: createStores(services) };
  });
  return (
    <AppContext value={appContext}>
      <ExpoRoot context={require.context('./app')} />
    </AppContext>
  );
}
