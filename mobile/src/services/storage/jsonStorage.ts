import type { KeyValueStorage } from '../device/types';
import { StorageWriteError } from '../errors';

/** Stores JSON values under the keys that start with `prefix`. Read errors propagate. */
export function createJsonStorage(storage: KeyValueStorage, prefix: string) {
  async function listPrefixedKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function readValue<Value>(key: string): Promise<Value | null> {
    const json = await storage.getItem(prefix + key);
    return json === null ? null : (JSON.parse(json) as Value);
  }

  async function readAllValues(): Promise<[string, unknown][]> {
    const entries = await storage.multiGet(await listPrefixedKeys());
    return entries.map(([key, json]) => {
      if (json === null) throw new Error(`Storage lists key ${key} but returned no value for it`);
      return [key.slice(prefix.length), JSON.parse(json)];
    });
  }

  /** A null value removes its key. The writes are not atomic as a group. */
  async function writeValues(entries: [string, unknown][]): Promise<void> {
    const writtenEntries = entries
      .filter(([, value]) => value !== null)
      .map(([key, value]): [string, string] => [prefix + key, JSON.stringify(value)]);
    const removedKeys = entries.filter(([, value]) => value === null).map(([key]) => prefix + key);
    try {
      if (writtenEntries.length > 0) await storage.multiSet(writtenEntries);
      if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    } catch (cause) {
      throw new StorageWriteError(`Writing ${entries.length} keys under ${prefix} failed`, {
        cause,
      });
    }
  }

  function writeValue(key: string, value: unknown): Promise<void> {
    return writeValues([[key, value]]);
  }

  async function removeAllValues(): Promise<void> {
    const keys = await listPrefixedKeys();
    await writeValues(keys.map((key) => [key.slice(prefix.length), null]));
  }

  return { readValue, readAllValues, writeValue, writeValues, removeAllValues };
}

export type JsonStorage = ReturnType<typeof createJsonStorage>;

export function createAppStorage(storage: KeyValueStorage): JsonStorage {
  return createJsonStorage(storage, 'app/');
}

export function createAccountStorage(storage: KeyValueStorage, userId: string): JsonStorage {
  return createJsonStorage(storage, `accounts/${userId}/`);
}
