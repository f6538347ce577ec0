import { getLeaseProperty } from '@doorsill/domain';

import { useRecord } from './useRecords';

/** Returns the name under which the lease is listed, or undefined if there is no such lease. */
export function usePropertyName(leaseId: string | undefined): string | undefined {
  const lease = useRecord('leases', leaseId);
  const property = useRecord('properties', lease?.propertyId);
  return lease && getLeaseProperty(lease, property).name;
}
