import type { KeyValueStorage } from '@/adapters/adapter.types';

interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Every key that was set or removed, in order. */
  writtenKeys: string[];
  /** The number of keys that can still be set or removed. Further writes reject. */
  remainingWriteCount: number;
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  const values = new Map(entries);

  /** Applies one key at a time, as a multi-key write on iOS does. */
  function applyWrites(writes: readonly (readonly [string, string | null])[]): Promise<void> {
    for (const [key, value] of writes) {
      if (storage.remainingWriteCount === 0) {
        return Promise.reject(new Error(`remainingWriteCount is 0, cannot write key ${key}`));
      }
      storage.remainingWriteCount -= 1;
      storage.writtenKeys.push(key);
      if (value === null) values.delete(key);
      else values.set(key, value);
    }
    return Promise.resolve();
  }

  const storage: MemoryStorage = {
    values,
    writtenKeys: [],
    remainingWriteCount: Infinity,
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getItems: (keys) => Promise.resolve(new Map(keys.map((key) => [key, values.get(key) ?? null]))),
    setItems: applyWrites,
    removeItems: (keys) => applyWrites(keys.map((key) => [key, null])),
  };
  return storage;
}
