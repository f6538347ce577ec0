import type { KeyValueStorage } from '@doorsill/mobile/src/services/device/types';

interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The key of every write and removal, in order. */
  writtenKeys: string[];
  /** While true, writes reject. Removals still succeed. */
  isFull: boolean;
  /** While true, reads reject. */
  isUnreadable: boolean;
}

export function createMemoryStorage(): MemoryStorage {
  function readValues(): Map<string, string> {
    if (storage.isUnreadable) throw new Error('Read failed: isUnreadable is true');
    return storage.values;
  }

  const storage: MemoryStorage = {
    values: new Map(),
    writtenKeys: [],
    isFull: false,
    isUnreadable: false,
    getItem: async (key) => readValues().get(key) ?? null,
    getAllKeys: async () => [...readValues().keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValues().get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    async multiSet(entries) {
      if (storage.isFull) throw new Error('Write failed: isFull is true');
      for (const [key, value] of entries) {
        storage.values.set(key, value);
        storage.writtenKeys.push(key);
      }
    },
    async multiRemove(keys) {
      keys.forEach((key) => storage.values.delete(key));
      storage.writtenKeys.push(...keys);
    },
  };
  return storage;
}
