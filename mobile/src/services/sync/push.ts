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
import { isChildOf, listParents, listQueuedEntries } from '../../stores/unsyncedRecords';
import { putRecord } from '../api/recordsApi';
import { ApiError, getPermanentError } from '../errors';
import type { SessionContext } from '../session/sessionContext';
import { pullRecords } from './pull';

type ServerRecord = RecordsByType[RecordType];

interface PushFailure {
  entry: UnsyncedEntry;
  error: ApiError;
}

function isMoveOut(entry: UnsyncedEntry): entry is UnsyncedEntry<'inspections'> {
  return hasType(entry, 'inspections') && entry.local.fields.type === 'moveOut';
}

/** The server accepts a move-out once it has a completed move-in, from any phone. */
function isWaitingForMoveIn(state: RecordState, leaseId: string): boolean {
  const moveIns = Object.values(state.inspections).filter(({ server, local }) => {
    const fields = local?.fields ?? server;
    return fields?.leaseId === leaseId && fields.type === 'moveIn';
  });
  return moveIns.some(isUnsynced) && !moveIns.some(({ server }) => server?.status === 'completed');
}

function isWaitingForParent(state: RecordState, entry: UnsyncedEntry): boolean {
  const hasLocalOnlyParent = listParents(entry)
    .map(({ type, id }) => getEntry(state, type, id))
    .some(({ server, local }) => server === null && local !== null);
  if (hasLocalOnlyParent) return true;
  return isMoveOut(entry) && isWaitingForMoveIn(state, entry.local.fields.leaseId);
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

async function pushEntry(context: SessionContext, entry: UnsyncedEntry): Promise<void> {
  const { recordStore } = context;
  if (!entry.wasSent)
    await recordStore.updateEntry(entry.type, entry.id, () => ({ wasSent: true }));
  try {
    const record = await sendLocalCopy(context, entry, entry.local.baseVersion);
    await storeAcceptance(recordStore, entry, record);
  } catch (error) {
    const permanentError = getPermanentError(error);
    if (!permanentError) throw error;
    // The user must not choose before the phone knows what else was deleted with the record.
    if (permanentError.code === 'record_deleted') await pullRecords(context);
    await storeRejection(recordStore, entry, permanentError);
  }
}

/** Returns whether one record's content can cause `error`, as with a 500 or a proxy's 413 page. */
function isRecordSpecific(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status !== 401 && error.status !== 429 && error.status <= 500;
}

/**
 * Sends the queued records, parents first. A record-specific failure is returned, and delays only
 * that record and its children. Any other transient error rejects and leaves the rest queued.
 */
export async function pushQueuedRecords(context: SessionContext): Promise<PushFailure[]> {
  const { recordStore } = context;
  const failures: PushFailure[] = [];
  const queue = listQueuedEntries(recordStore.getState()).sort(
    (first, second) => Number(isMoveOut(first)) - Number(isMoveOut(second))
  );
  for (const { type, id } of queue) {
    // The record may have been edited, discarded or rejected since the push started.
    const state = recordStore.getState();
    const entry = getEntry(state, type, id);
    if (!isUnsynced(entry) || entry.local.rejection || isWaitingForParent(state, entry)) continue;
    if (failures.some((failure) => isChildOf(entry, failure.entry))) continue;
    try {
      await pushEntry(context, entry);
    } catch (error) {
      if (!isRecordSpecific(error)) throw error;
      failures.push({ entry, error });
    }
  }
  return failures;
}
