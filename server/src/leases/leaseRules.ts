import { type LeaseFields, listLockedFieldChanges } from '@doorsill/domain';

import { matchOwnedRow } from '../db/ownedRows';
import { leases } from '../db/schema';
import type { WriteContext } from '../db/writeTransaction';
import { ApiError } from '../http/apiError';
import { deleteLeaseInspections, listLeaseInspections } from '../inspections/leaseInspections';
import { assertNoLockedChanges } from '../records/lockedFields';
import type { RecordRules } from '../records/writeRecords';
import { getLeaseReferences } from './leaseReferences';

async function assertValidDraft(context: WriteContext, fields: LeaseFields) {
  await getLeaseReferences(context, fields);
  if (fields.terminationDate !== null) {
    throw new ApiError(
      'lease_not_finalised',
      `terminationDate ${fields.terminationDate} requires a finalised lease`
    );
  }
}

async function assertNoInspections(context: WriteContext, leaseId: string) {
  if ((await listLeaseInspections(context, leaseId)).length > 0) {
    throw new ApiError(
      'field_locked',
      `propertyId cannot change: leaseId ${leaseId} has an inspection`
    );
  }
}

async function resetReminder({ transaction, ownerId }: WriteContext, leaseId: string) {
  await transaction
    .update(leases)
    .set({ reminderSentAt: null })
    .where(matchOwnedRow(leases, ownerId, leaseId));
}

export const leaseRules: RecordRules<'leases'> = {
  type: 'leases',

  beforeCreate: assertValidDraft,

  async beforeUpdate(context, stored, fields) {
    if (stored.finalisedAt !== null) {
      const changedPaths = listLockedFieldChanges(stored, fields);
      assertNoLockedChanges(changedPaths, `leaseId ${stored.id} is finalised`);
      return;
    }
    await assertValidDraft(context, fields);
    if (fields.propertyId !== stored.propertyId) await assertNoInspections(context, stored.id);
    if (fields.endDate !== stored.endDate) await resetReminder(context, stored.id);
  },

  async beforeDelete(context, { id }) {
    await deleteLeaseInspections(context, id);
  },
};
