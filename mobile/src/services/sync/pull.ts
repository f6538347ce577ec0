import { RECORD_TYPES, type RecordType, type SyncPage, type Tombstone } from '@doorsill/domain';

import {
  applyChanges,
  type Change,
  createEntryChange,
  getEntry,
  isUnsynced,
  type RecordEntry,
  type RecordState,
  type UnsyncedEntry,
} from '../../stores/recordState';
import { isChildOf, listUnsyncedEntries } from '../../stores/unsyncedRecords';
import { getSyncPage } from '../api/recordsApi';
import type { SessionContext } from '../session/sessionContext';
import { createLocalCopy } from './localCopy';

const CHILDREN_FIRST: readonly RecordType[] = [...RECORD_TYPES].reverse();

function listUpserts(state: RecordState, page: SyncPage): Change[] {
  return [
    ...RECORD_TYPES.flatMap((type) =>
      page[type].map((server) =>
        createEntryChange({ ...getEntry(state, type, server.id), server, wasSent: true })
      )
    ),
    ...page.photos.map(({ id, remoteId, thumbUrl, fullUrl }): Change => ({
      collection: 'photos',
      id,
      value: { remoteId, thumbUrl, fullUrl },
    })),
    ...page.creditTxns.map((value): Change => ({ collection: 'creditTxns', id: value.id, value })),
  ];
}

/** Drops the server copy. A record that unsynced work needs stays, as a rejected local copy. */
function applyTombstone(entry: RecordEntry, unsyncedEntries: UnsyncedEntry[]): RecordEntry {
  const { type, server } = entry;
  const isNeeded = server !== null && unsyncedEntries.some((child) => isChildOf(child, entry));
  const local = entry.local ?? (isNeeded ? createLocalCopy(type, server, server.version) : null);
  return { ...entry, server: null, local: local && { ...local, rejection: 'record_deleted' } };
}

function listDeletions(state: RecordState, tombstones: Tombstone[]): Change[] {
  const listDeletedIds = (type: Tombstone['recordType']) =>
    tombstones.filter(({ recordType }) => recordType === type).map(({ id }) => id);
  const changes = listDeletedIds('photos').map((id): Change => ({
    collection: 'photos',
    id,
    value: null,
  }));
  const unsyncedEntries = listUnsyncedEntries(state);
  for (const type of CHILDREN_FIRST) {
    for (const id of listDeletedIds(type)) {
      const entry = applyTombstone(getEntry(state, type, id), unsyncedEntries);
      // A lease that stays for its inspection needs its own parents in turn.
      if (isUnsynced(entry)) unsyncedEntries.push(entry);
      changes.push(createEntryChange(entry));
    }
  }
  return changes;
}

function listPageChanges(state: RecordState, page: SyncPage): Change[] {
  const upserts = listUpserts(state, page);
  return [...upserts, ...listDeletions(applyChanges(state, upserts), page.tombstones)];
}

export async function pullRecords({ http, recordStore }: SessionContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await getSyncPage(http, recordStore.getState().cursor);
    await recordStore.commitChanges((state) => listPageChanges(state, page), page.cursor);
    hasMore = page.hasMore;
  }
}
