import { LEASE_STATUS_LABELS, LEASE_STATUS_TONES, type LeaseStatus } from '@doorsill/domain';

import { StatusChip } from '../common/StatusChip';

export function LeaseStatusChip({ status }: { status: LeaseStatus }) {
  return <StatusChip label={LEASE_STATUS_LABELS[status]} tone={LEASE_STATUS_TONES[status]} />;
}
