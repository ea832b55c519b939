import { createServices } from '@/services/createServices';
import { createStores } from '@/stores/createStores';
import { createMemoryAdapters, type MemoryDevice } from '@dev/adapters/memoryAdapters';

/** Starts the app's data layer, without its screens. */
export async function startStores(device: MemoryDevice) {
  const stores = createStores(createServices(createMemoryAdapters(device)));
  await stores.loadStoredData();
  return stores;
}
