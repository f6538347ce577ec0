import type { RecordType } from '@doorsill/domain';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { JsonStorage } from '../services/storage/jsonStorage';
import {
  applyChanges,
  type Change,
  type Collections,
  createEntryChange,
  getEntry,
  type RecordEntry,
  type RecordState,
} from './recordState';

export const CURSOR_KEY = 'cursor';

const EMPTY_COLLECTIONS: Collections = {
  properties: {},
  templates: {},
  leases: {},
  inspections: {},
  photos: {},
  creditTxns: {},
};

async function readState(storage: JsonStorage): Promise<RecordState> {
  const cursor = (await storage.readValue<number>(CURSOR_KEY)) ?? 0;
  const changes = (await storage.readAllValues()).flatMap(([key, value]) => {
    const [collection = '', id] = key.split('/');
    return collection in EMPTY_COLLECTIONS ? [{ collection, id, value } as Change] : [];
  });
  return applyChanges({ ...EMPTY_COLLECTIONS, cursor }, changes);
}

/**
 * Loads one account's records, each from its own key, `<collection>/<id>`. Writes run in sequence
 * and reach storage before they reach the state, so the screens show only what survives a restart.
 */
export async function openRecordStore(storage: JsonStorage, signal: AbortSignal) {
  const initialState = await readState(storage);
  const { getState, getInitialState, setState, subscribe } = createStore(() => initialState);
  const runInSequence = pLimit(1);

  /** Stores `cursor` last, so that an interrupted pull repeats its page. */
  function commitChanges(listChanges: (state: RecordState) => Change[], cursor?: number) {
    return runInSequence(async () => {
      if (signal.aborted) throw new Error('commitChanges was called after the session closed');
      const state = getState();
      const changes = listChanges(state);
      const isNewCursor = cursor !== undefined && cursor !== state.cursor;
      if (changes.length === 0 && !isNewCursor) return;
      await storage.writeValues(
        changes.map(({ collection, id, value }) => [`${collection}/${id}`, value])
      );
      if (isNewCursor) await storage.writeValue(CURSOR_KEY, cursor);
      setState({ ...applyChanges(state, changes), cursor: cursor ?? state.cursor });
    });
  }

  function updateEntry<Type extends RecordType>(
    type: Type,
    id: string,
    getUpdate: (entry: RecordEntry<Type>) => Partial<RecordEntry<Type>>
  ): Promise<void> {
    return commitChanges((state) => {
      const entry = getEntry(state, type, id);
      return [createEntryChange({ ...entry, ...getUpdate(entry) })];
    });
  }

  function waitForWrites(): Promise<void> {
    return runInSequence(() => undefined);
  }

  return { getState, getInitialState, subscribe, commitChanges, updateEntry, waitForWrites };
}

export type RecordStore = Awaited<ReturnType<typeof openRecordStore>>;
