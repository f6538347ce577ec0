import type { RecordType } from '@doorsill/domain';

export const RECORD_LABELS: Record<RecordType, string> = {
  properties: 'Property',
  templates: 'Template',
  leases: 'Lease',
  inspections: 'Inspection',
};
