import type {
  CreditTxn,
  ErrorCode,
  FieldsByType,
  PhotoLinks,
  RecordsByType,
  RecordType,
} from '@doorsill/domain';

/** An edit that the server has not accepted yet. */
export interface LocalCopy<Type extends RecordType> {
  fields: FieldsByType[Type];
  /** The server version that the user edited; 0 for a new record. */
  baseVersion: number;
  savedAt: string;
  /** Why the server rejected this copy. While it is null the copy is queued. */
  rejection: ErrorCode | null;
}

/** What the phone stores for one record. At least one of `server` and `local` is set. */
export interface RecordEntry<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
  server: RecordsByType[Type] | null;
  local: LocalCopy<Type> | null;
  /** False until the first PUT starts. After that the server may have the record. */
  wasSent: boolean;
}

export interface UnsyncedEntry<Type extends RecordType = RecordType> extends RecordEntry<Type> {
  local: LocalCopy<Type>;
}

type EntriesByType = { [Type in RecordType]: Record<string, RecordEntry<Type>> };

/** Each collection is keyed by id. */
export interface Collections extends EntriesByType {
  photos: Record<string, PhotoLinks>;
  creditTxns: Record<string, CreditTxn>;
}

export interface RecordState extends Collections {
  /** The `since` of the next pull; 0 before the first page. */
  cursor: number;
}

/** One write to a collection. A null `value` removes `id`. */
export interface Change {
  collection: keyof Collections;
  id: string;
  value: RecordEntry | PhotoLinks | CreditTxn | null;
}

export function getEntries<Type extends RecordType>(
  state: EntriesByType,
  type: Type
): Record<string, RecordEntry<Type>> {
  return state[type];
}

/** Returns the entry of `id`, or an entry without copies if the phone has none. */
export function getEntry<Type extends RecordType>(
  state: EntriesByType,
  type: Type,
  id: string
): RecordEntry<Type> {
  return getEntries(state, type)[id] ?? { type, id, server: null, local: null, wasSent: false };
}

export function hasType<Type extends RecordType>(
  entry: UnsyncedEntry,
  type: Type
): entry is UnsyncedEntry<Type> {
  return entry.type === type;
}

export function isUnsynced<Type extends RecordType>(
  entry: RecordEntry<Type>
): entry is UnsyncedEntry<Type> {
  return entry.local !== null;
}

/** Returns the change that stores `entry`, or removes it if it has no copy left. */
export function createEntryChange(entry: RecordEntry): Change {
  const value = entry.server || entry.local ? entry : null;
  return { collection: entry.type, id: entry.id, value };
}

/** Returns a new state. Collections without a change keep their identity. */
export function applyChanges(state: RecordState, changes: readonly Change[]): RecordState {
  const changedCollections: Record<string, Record<string, unknown>> = {};
  for (const { collection, id, value } of changes) {
    const values = (changedCollections[collection] ??= { ...state[collection] });
    if (value === null) delete values[id];
    else values[id] = value;
  }
  return { ...state, ...changedCollections };
}
