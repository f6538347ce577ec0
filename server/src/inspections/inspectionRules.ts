import { isDeepStrictEqual } from 'node:util';

import { type InspectionFields, inspectionFieldsSchema, listPhotoIds } from '@doorsill/domain';
import { eq, sql } from 'drizzle-orm';

import { inspections } from '../db/schema';
import type { WriteContext } from '../db/writeTransaction';
import { ApiError } from '../http/apiError';
import { deletePhotos } from '../photos/deletePhotos';
import { assertNoLockedChanges } from '../records/lockedFields';
import { getRecord } from '../records/readRecords';
import type { RecordRules } from '../records/writeRecords';
import { listLeaseInspections } from './leaseInspections';

const LOCKED_FIELD_NAMES: Record<InspectionFields['status'], (keyof InspectionFields)[]> = {
  draft: ['leaseId', 'type', 'shareToken'],
  completed: inspectionFieldsSchema.keyof().options,
};

async function assertInspectionOrder(context: WriteContext, { leaseId, type }: InspectionFields) {
  const leaseInspections = await listLeaseInspections(context, leaseId);
  if (leaseInspections.some((inspection) => inspection.type === type)) {
    throw new ApiError('inspection_exists', `leaseId ${leaseId} already has a ${type} inspection`);
  }
  const moveIn = leaseInspections.find((inspection) => inspection.type === 'moveIn');
  if (type === 'moveOut' && moveIn?.status !== 'completed') {
    throw new ApiError(
      'move_in_incomplete',
      `leaseId ${leaseId} has no completed moveIn inspection`
    );
  }
}

async function assertUnusedShareToken({ transaction }: WriteContext, shareToken: string) {
  // The account's lock does not cover a concurrent PUT of the same token by another account.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${shareToken}))`);
  if ((await transaction.$count(inspections, eq(inspections.shareToken, shareToken))) > 0) {
    throw new ApiError(
      'share_token_in_use',
      `shareToken ${shareToken} belongs to another inspection`
    );
  }
}

export const inspectionRules: RecordRules<'inspections'> = {
  type: 'inspections',

  async beforeCreate(context, fields) {
    await getRecord(context, 'leases', fields.leaseId);
    await assertInspectionOrder(context, fields);
    await assertUnusedShareToken(context, fields.shareToken);
  },

  async beforeUpdate(context, stored, fields) {
    assertNoLockedChanges(
      LOCKED_FIELD_NAMES[stored.status].filter(
        (name) => !isDeepStrictEqual(stored[name], fields[name])
      ),
      `inspectionId ${stored.id} exists with status ${stored.status}`
    );
    const retainedPhotoIds = listPhotoIds(fields);
    await deletePhotos(context, [stored.id], retainedPhotoIds);
  },

  async beforeDelete(context, { id, status }) {
    if (status === 'completed') {
      throw new ApiError(
        'record_in_use',
        `inspectionId ${id} is completed and is deleted only with its lease`
      );
    }
    await deletePhotos(context, [id]);
  },
};
