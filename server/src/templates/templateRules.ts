import { and, eq, isNull } from 'drizzle-orm';

import { leases } from '../db/schema';
import { assertUnusedByLeases } from '../leases/leaseReferences';
import type { RecordRules } from '../records/writeRecords';

export const templateRules: RecordRules<'templates'> = {
  type: 'templates',

  async beforeDelete(context, { id }) {
    // A finalised lease has its own copy of the terms.
    const draftFilter = and(eq(leases.templateId, id), isNull(leases.finalisedAt));
    await assertUnusedByLeases(context, `templateId ${id}`, draftFilter);
  },
};
