import { eq } from 'drizzle-orm';

import { leases } from '../db/schema';
import { assertUnusedByLeases } from '../leases/leaseReferences';
import type { RecordRules } from '../records/writeRecords';

export const propertyRules: RecordRules<'properties'> = {
  type: 'properties',

  async beforeDelete(context, { id }) {
    await assertUnusedByLeases(context, `propertyId ${id}`, eq(leases.propertyId, id));
  },
};
