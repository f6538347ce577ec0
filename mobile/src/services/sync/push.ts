import {
  type ErrorBody,
  FIELDS_SCHEMAS,
  type RecordsByType,
  type RecordType,
} from '@doorsill/domain';
import isEqual from 'fast-deep-equal';

import {
  getEntry,
  hasType,
  isUnsynced,
  type RecordState,
  type UnsyncedEntry,
} from '../../stores/recordState';
import type { RecordStore } from '../../stores/recordStore';
import { listParents, listQueuedEntries } from '../../stores/unsyncedRecords';
import { putRecord } from '../api/recordsApi';
import { getPermanentError } from '../errors';
import type { SessionContext } from '../session/sessionContext';

type ServerRecord = RecordsByType[RecordType];

function isMoveOut(entry: UnsyncedEntry): entry is UnsyncedEntry<'inspections'> {
  return hasType(entry, 'inspections') && entry.local.fields.type === 'moveOut';
}

function isMoveInUnsynced(state: RecordState, leaseId: string): boolean {
  return Object.values(state.inspections).some(
    ({ local }) => local?.fields.leaseId === leaseId && local.fields.type === 'moveIn'
  );
}

function isWaitingForParent(state: RecordState, entry: UnsyncedEntry): boolean {
  const hasLocalOnlyParent = listParents(entry)
    .map(({ type, id }) => getEntry(state, type, id))
    .some(({ server, local }) => server === null && local !== null);
  if (hasLocalOnlyParent) return true;
  return isMoveOut(entry) && isMoveInUnsynced(state, entry.local.fields.leaseId);
}

async function sendLocalCopy(
  context: SessionContext,
  entry: UnsyncedEntry,
  baseVersion: number
): Promise<ServerRecord> {
  const { http, clientId } = context;
  const { type, id, local } = entry;
  try {
    return await putRecord(http, type, id, { ...local.fields, baseVersion, clientId });
  } catch (error) {
    const conflictingRecord = getPermanentError(error)?.record;
    if (!conflictingRecord) throw error;
    // This phone made the last write and its response was lost.
    if (conflictingRecord.lastClientId === clientId) {
      return sendLocalCopy(context, entry, conflictingRecord.version);
    }
    // Another phone saved the same values.
    const serverFields = FIELDS_SCHEMAS[type].safeParse(conflictingRecord).data;
    if (isEqual(serverFields, local.fields)) return conflictingRecord;
    throw error;
  }
}

function storeAcceptance(recordStore: RecordStore, sent: UnsyncedEntry, record: ServerRecord) {
  return recordStore.updateEntry(sent.type, sent.id, ({ local }) => {
    const wasEditedDuringRequest = local !== null && local !== sent.local;
    return {
      server: record,
      local: wasEditedDuringRequest ? { ...local, baseVersion: record.version } : null,
    };
  });
}

function storeRejection(recordStore: RecordStore, sent: UnsyncedEntry, error: ErrorBody) {
  return recordStore.updateEntry(sent.type, sent.id, ({ server, local }) => ({
    server: error.code === 'record_deleted' ? null : (error.record ?? server),
    // An edit made during the request stays queued, because it may have removed the cause.
    local: local === sent.local ? { ...local, rejection: error.code } : local,
  }));
}

async function pushEntry(context: SessionContext, type: RecordType, id: string): Promise<void> {
  const { recordStore } = context;
  if (!getEntry(recordStore.getState(), type, id).wasSent) {
    await recordStore.updateEntry(type, id, () => ({ wasSent: true }));
  }
  // The user may have edited or deleted the record since the push started.
  const entry = getEntry(recordStore.getState(), type, id);
  if (!isUnsynced(entry)) return;
  try {
    const record = await sendLocalCopy(context, entry, entry.local.baseVersion);
    await storeAcceptance(recordStore, entry, record);
  } catch (error) {
    const permanentError = getPermanentError(error);
    if (!permanentError) throw error;
    await storeRejection(recordStore, entry, permanentError);
  }
}

/** Sends the queued records, parents first. A transient error rejects and leaves the rest queued. */
export async function pushQueuedRecords(context: SessionContext): Promise<void> {
  const { recordStore } = context;
  const entries = listQueuedEntries(recordStore.getState()).sort(
    (first, second) => Number(isMoveOut(first)) - Number(isMoveOut(second))
  );
  for (const entry of entries) {
    if (!isWaitingForParent(recordStore.getState(), entry)) {
      await pushEntry(context, entry.type, entry.id);
    }
  }
}
