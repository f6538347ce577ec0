import type { Condition } from '../records/inspection';
import type { LeaseStatus } from '../records/leaseStatus';

/** A pair of palette colours: `<tone>` for text on a `<tone>-soft` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export const LEASE_STATUS_TONES: Record<LeaseStatus, Tone> = {
  draft: 'primary',
  active: 'success',
  expiring: 'warning',
  expired: 'neutral',
  terminated: 'danger',
};

export const CONDITION_TONES: Record<Condition, Tone> = {
  good: 'success',
  fair: 'primary',
  poor: 'warning',
  damaged: 'danger',
};
