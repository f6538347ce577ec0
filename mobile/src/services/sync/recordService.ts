import type { FieldsByType, RecordType } from '@doorsill/domain';

import { type Change, getEntry, type RecordState } from '../../stores/recordState';
import { createView } from '../../stores/recordViews';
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

export function createRecordService({ http, recordStore }: SessionContext, sync: SyncService) {
  /**
   * Saves and queues `fields` in one storage write. `baseVersion` is the version that the editor
   * loaded, so a change that was pulled while the editor was open causes a conflict.
   */
  async function saveRecord<Type extends RecordType>(
    type: Type,
    id: string,
    fields: FieldsByType[Type],
    baseVersion = 0
  ): Promise<void> {
    const local = createLocalCopy(type, fields, baseVersion);
    await recordStore.updateEntry(type, id, () => ({ local }));
    sync.syncAfterEdit();
  }

  /** Changes some fields of an existing record. `getUpdate` sees every earlier write. */
  async function updateRecord<Type extends RecordType>(
    type: Type,
    id: string,
    getUpdate: (fields: FieldsByType[Type]) => Partial<FieldsByType[Type]>
  ): Promise<void> {
    await recordStore.updateEntry(type, id, (entry) => {
      const view = createView(entry);
      const { fields, baseVersion } =
        entry.local ?? createLocalCopy(type, view as FieldsByType[Type], view.version);
      return { local: createLocalCopy(type, { ...fields, ...getUpdate(fields) }, baseVersion) };
    });
    sync.syncAfterEdit();
  }

  /** Syncs if the server may have the record, so that the confirmation names current data. */
  async function prepareDeletion(type: RecordType, id: string): Promise<void> {
    if (getEntry(recordStore.getState(), type, id).wasSent) await sync.syncNow();
  }

  /** Deletions are never queued: a stale one could destroy a paid lease and its photos. */
  async function deleteRecord(type: RecordType, id: string): Promise<void> {
    await sync.runExclusively(async () => {
      const { wasSent } = getEntry(recordStore.getState(), type, id);
      if (wasSent) await deleteServerRecord(http, type, id);
      await recordStore.commitChanges((state) => listRemovals(state, type, id));
    });
    sync.syncAfterEdit();
  }

  return { saveRecord, updateRecord, prepareDeletion, deleteRecord };
}

export type RecordService = ReturnType<typeof createRecordService>;
