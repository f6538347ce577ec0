import {
  type Inspection,
  listPhotoIds,
  RECORD_TYPES,
  type RecordType,
  type SyncPage,
  type Tombstone,
} from '@doorsill/domain';

import {
  applyChanges,
  type Change,
  createEntryChange,
  getEntry,
  hasType,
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

/** What exists only on this phone. */
interface UnsyncedWork {
  entries: UnsyncedEntry[];
  fullSizeIds: ReadonlySet<string>;
}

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

/** An inspection is needed for its photos that await upload, and a move-in for its move-out. */
function isInspectionNeeded(inspection: Inspection, work: UnsyncedWork): boolean {
  if (listPhotoIds(inspection).some((photoId) => work.fullSizeIds.has(photoId))) return true;
  const hasUnsyncedMoveOut = work.entries
    .filter((entry) => hasType(entry, 'inspections'))
    .some(
      ({ local: { fields } }) => fields.leaseId === inspection.leaseId && fields.type === 'moveOut'
    );
  return inspection.type === 'moveIn' && hasUnsyncedMoveOut;
}

/** Returns a local copy of the server copy of `entry`, or null if `work` does not need one. */
function copyNeededRecord(entry: RecordEntry, work: UnsyncedWork) {
  const { type, server } = entry;
  if (!server) return null;
  const isNeeded =
    'leaseId' in server
      ? isInspectionNeeded(server, work)
      : work.entries.some((child) => isChildOf(child, entry));
  return isNeeded ? createLocalCopy(type, server, server.version) : null;
}

/** Drops the server copy. A record that unsynced work needs stays, as a rejected local copy. */
function applyTombstone(entry: RecordEntry, work: UnsyncedWork): RecordEntry {
  const local = entry.local ?? copyNeededRecord(entry, work);
  return { ...entry, server: null, local: local && { ...local, rejection: 'record_deleted' } };
}

function listDeletions(
  state: RecordState,
  tombstones: Tombstone[],
  fullSizeIds: ReadonlySet<string>
): Change[] {
  const listDeletedIds = (type: Tombstone['recordType']) =>
    tombstones.filter(({ recordType }) => recordType === type).map(({ id }) => id);
  const changes = listDeletedIds('photos').map((id): Change => ({
    collection: 'photos',
    id,
    value: null,
  }));
  const work: UnsyncedWork = { entries: listUnsyncedEntries(state), fullSizeIds };
  for (const type of CHILDREN_FIRST) {
    for (const id of listDeletedIds(type)) {
      const entry = applyTombstone(getEntry(state, type, id), work);
      // A lease that stays for its inspection needs its own parents in turn.
      if (isUnsynced(entry)) work.entries.push(entry);
      changes.push(createEntryChange(entry));
    }
  }
  return changes;
}

function listPageChanges(
  state: RecordState,
  page: SyncPage,
  fullSizeIds: ReadonlySet<string>
): Change[] {
  const upserts = listUpserts(state, page);
  return [...upserts, ...listDeletions(applyChanges(state, upserts), page.tombstones, fullSizeIds)];
}

export async function pullRecords({
  http,
  recordStore,
  photoStore,
}: SessionContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await getSyncPage(http, recordStore.getState().cursor);
    await recordStore.commitChanges(
      (state) => listPageChanges(state, page, photoStore.getState().fullSizeIds),
      page.cursor
    );
    hasMore = page.hasMore;
  }
}
