import { hasType, type RecordState, type UnsyncedEntry } from '../../stores/recordState';
import { changesLockedFields } from '../../stores/recordViews';
import { isChildOf, listUnsyncedEntries } from '../../stores/unsyncedRecords';

/**
 * How a rejected local copy can be kept: `overwrite` replaces the server copy, `saveAsNew` gives it
 * a new id, and `retry` sends it again unchanged.
 */
export type KeepMethod = 'overwrite' | 'saveAsNew' | 'retry';

/** Returns null if the server can never accept the local copy of `entry`. */
export function getKeepMethod(entry: UnsyncedEntry): KeepMethod | null {
  const { rejection } = entry.local;
  if (rejection === 'record_deleted') return 'saveAsNew';
  if (hasType(entry, 'inspections') && entry.server?.status === 'completed') return null;
  if (hasType(entry, 'leases')) {
    const isLocked = changesLockedFields(entry.local.fields, entry.server);
    if (isLocked || rejection === 'field_locked') return 'saveAsNew';
  }
  return rejection === 'version_conflict' ? 'overwrite' : 'retry';
}

/** Returns the unsynced records whose parent exists only as the local copy of `entry`. */
export function listDependentEntries(state: RecordState, entry: UnsyncedEntry): UnsyncedEntry[] {
  if (entry.server) return [];
  return listUnsyncedEntries(state).filter((child) => isChildOf(child, entry));
}

/** Returns `entry`, followed by every entry whose local copy is discarded with it. */
export function listDiscardedEntries(state: RecordState, entry: UnsyncedEntry): UnsyncedEntry[] {
  const dependents = listDependentEntries(state, entry);
  return [entry, ...dependents.flatMap((child) => listDiscardedEntries(state, child))];
}
