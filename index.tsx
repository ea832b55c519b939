import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from '@/adapters/deviceAdapters';
import { AppRoot } from '@/AppRoot';

const adapters = createDeviceAdapters();

registerRootComponent(() => <AppRoot adapters={adapters} />);
