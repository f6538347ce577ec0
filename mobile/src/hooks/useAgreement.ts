import { type Agreement, buildAgreement, type Lease } from '@doorsill/domain';
import { useMemo } from 'react';

import { useRecord } from './useRecords';

export function useAgreement(lease: Lease): Agreement {
  const property = useRecord('properties', lease.propertyId);
  const template = useRecord('templates', lease.templateId);
  return useMemo(() => buildAgreement(lease, property, template), [lease, property, template]);
}
