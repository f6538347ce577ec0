import { isDeepStrictEqual } from 'node:util';

import { DEFAULT_TEMPLATE, type ExpectedVersions, type FinaliseResponse } from '@doorsill/domain';

import { getUser } from '../account/users';
import { recordCreditTxn } from '../credits/ledger';
import type { WriteContext } from '../db/writeTransaction';
import { ApiError } from '../http/apiError';
import { assertNotDeleted, findRecord } from '../records/readRecords';
import { updateRecord } from '../records/writeRecords';
import { getLeaseReferences } from './leaseReferences';

function assertVersions(expectedVersions: ExpectedVersions, storedVersions: ExpectedVersions) {
  if (isDeepStrictEqual(expectedVersions, storedVersions)) return;
  throw new ApiError(
    'version_conflict',
    `expectedVersions ${JSON.stringify(expectedVersions)} differ from ${JSON.stringify(storedVersions)}`
  );
}

/** Takes one credit and stores the snapshots. A repeated call takes none. */
export async function finaliseLease(
  context: WriteContext,
  leaseId: string,
  expectedVersions: ExpectedVersions | undefined
): Promise<FinaliseResponse> {
  const lease = await findRecord(context, 'leases', leaseId);
  if (!lease) {
    await assertNotDeleted(context, 'leases', leaseId);
    throw new ApiError('not_found', `leaseId ${leaseId} does not exist`);
  }
  if (lease.finalisedAt !== null) {
    const { credits } = await getUser(context.transaction, context.ownerId);
    return { credits, lease };
  }

  const { property, template } = await getLeaseReferences(context, lease);
  if (expectedVersions) {
    assertVersions(expectedVersions, {
      lease: lease.version,
      property: property.version,
      template: template?.version ?? null,
    });
  }

  const { credits, creditTxnId } = await recordCreditTxn(context, {
    delta: -1,
    reason: 'finalise',
    externalRef: leaseId,
    description: property.name,
  });
  const changes = {
    finalisedAt: new Date().toISOString(),
    creditTxnId,
    templateSnapshot: (template ?? DEFAULT_TEMPLATE).terms,
    propertySnapshot: { name: property.name, addressLines: property.addressLines },
  };
  return { credits, lease: await updateRecord(context, 'leases', leaseId, changes, null) };
}
