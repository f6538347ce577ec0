import type { FieldsByType, RecordType } from '@doorsill/domain';

import {
  type Change,
  createEntryChange,
  getEntry,
  type LocalCopy,
  type RecordEntry,
  type RecordState,
} from '../../stores/recordState';
import { changesLockedFields, createView } from '../../stores/recordViews';
import { deleteServerRecord } from '../api/recordsApi';
import type { SessionContext } from '../session/sessionContext';
import { createLocalCopy } from './localCopy';
import type { SyncService } from './syncService';

/** Returns the changes that remove a record and, for a lease, its inspections. */
function listRemovals(state: RecordState, type: RecordType, id: string): Change[] {
  const inspections = Object.values(state.inspections).filter(
    (inspection) => type === 'leases' && createView(inspection).leaseId === id
  );
  return [...inspections, { type, id }].map((entry) => ({
    collection: entry.type,
    id: entry.id,
    value: null,
  }));
}

export function createRecordService(context: SessionContext, sync: SyncService) {
  const { http, recordStore, services } = context;

  /**
   * No screen shows a local copy that changes locked fields, so an edit of the lease does not
   * include it. It moves to a rejected draft, which the user can still keep or discard.
   */
  function detachLockedCopy(state: RecordState, leaseId: string): Change[] {
    const { server, local } = getEntry(state, 'leases', leaseId);
    if (!local || !changesLockedFields(local.fields, server)) return [];
    const draft = getEntry(state, 'leases', services.random.createUuid());
    return [createEntryChange({ ...draft, local: { ...local, rejection: 'field_locked' } })];
  }

  async function queueLocalCopy<Type extends RecordType>(
    type: Type,
    id: string,
    getLocalCopy: (entry: RecordEntry<Type>) => LocalCopy<Type>
  ): Promise<void> {
    await recordStore.commitChanges((state) => {
      const entry = getEntry(state, type, id);
      const change = createEntryChange({ ...entry, local: getLocalCopy(entry) });
      return type === 'leases' ? [...detachLockedCopy(state, id), change] : [change];
    });
    sync.syncAfterEdit();
  }

  /**
   * Saves and queues `fields` in one storage write. `baseVersion` is the version that the editor
   * loaded, so a change that was pulled while the editor was open causes a conflict.
   */
  function saveRecord<Type extends RecordType>(
    type: Type,
    id: string,
    fields: FieldsByType[Type],
    baseVersion = 0
  ): Promise<void> {
    return queueLocalCopy(type, id, () => createLocalCopy(type, fields, baseVersion));
  }

  /** Changes some fields of an existing record. `getUpdate` sees every earlier write. */
  function updateRecord<Type extends RecordType>(
    type: Type,
    id: string,
    getUpdate: (fields: FieldsByType[Type]) => Partial<FieldsByType[Type]>
  ): Promise<void> {
    return queueLocalCopy(type, id, (entry) => {
      const view = createView(entry);
      const fields = view as FieldsByType[Type];
      return createLocalCopy(type, { ...fields, ...getUpdate(fields) }, view.version);
    });
  }

  /** Syncs if the server may have the record, so that the confirmation names current data. */
  async function prepareDeletion(type: RecordType, id: string): Promise<void> {
    if (getEntry(recordStore.getState(), type, id).wasSent) await sync.syncNow();
  }

  /** Deletions are never queued: a stale one could destroy a paid lease and its photos. */
  async function deleteRecord(type: RecordType, id: string): Promise<void> {
    try {
      await sync.runExclusively(async () => {
        const { wasSent } = getEntry(recordStore.getState(), type, id);
        if (wasSent) await deleteServerRecord(http, type, id);
        await recordStore.commitChanges((state) => listRemovals(state, type, id));
      });
    } finally {
      // After a lost response, the pull finds the tombstone.
      sync.syncAfterEdit();
    }
  }

  return { saveRecord, updateRecord, prepareDeletion, deleteRecord };
}

export type RecordService = ReturnType<typeof createRecordService>;
