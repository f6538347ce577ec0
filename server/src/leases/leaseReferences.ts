import type { LeaseFields } from '@doorsill/domain';
import { and, eq, type SQL } from 'drizzle-orm';

import { leases } from '../db/schema';
import type { WriteContext } from '../db/writeTransaction';
import { ApiError } from '../http/apiError';
import { getRecord } from '../records/readRecords';

/** `template` is null for the default template. Throws `reference_not_found`. */
export async function getLeaseReferences(
  context: WriteContext,
  { propertyId, templateId }: LeaseFields
) {
  return {
    property: await getRecord(context, 'properties', propertyId),
    template: templateId ? await getRecord(context, 'templates', templateId) : null,
  };
}

/** Throws `record_in_use` for `recordName` if a lease of the account matches `leaseFilter`. */
export async function assertUnusedByLeases(
  { transaction, ownerId }: WriteContext,
  recordName: string,
  leaseFilter: SQL | undefined
): Promise<void> {
  const [lease] = await transaction
    .select({ id: leases.id })
    .from(leases)
    .where(and(eq(leases.ownerId, ownerId), leaseFilter))
    .limit(1);
  if (lease) throw new ApiError('record_in_use', `${recordName} is used by leaseId ${lease.id}`);
}
