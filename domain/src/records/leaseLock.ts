import isEqual from 'fast-deep-equal';

import type { Amount } from '../values/amount';
import type { LeaseFields } from './lease';

// "1250.5" and "1250.50" are the same amount.
function normaliseAmount(amount: Amount | null): number | null {
  return amount === null ? null : Number(amount);
}

function getLockedValues(lease: LeaseFields): Record<string, unknown> {
  return {
    propertyId: lease.propertyId,
    templateId: lease.templateId,
    'landlord.name': lease.landlord.name,
    tenants: lease.tenants.map(({ name }) => name),
    startDate: lease.startDate,
    endDate: lease.endDate,
    rentAmount: normaliseAmount(lease.rentAmount),
    currency: lease.currency,
    rentFrequency: lease.rentFrequency,
    depositAmount: normaliseAmount(lease.depositAmount),
  };
}

/**
 * Returns the paths of the locked fields that `edited` changes in the `finalised` lease.
 * Only phones, emails, `reminderDays` and, once, `terminationDate` may change.
 */
export function listLockedFieldChanges(finalised: LeaseFields, edited: LeaseFields): string[] {
  const editedValues = getLockedValues(edited);
  const changedPaths = Object.entries(getLockedValues(finalised))
    .filter(([path, value]) => !isEqual(value, editedValues[path]))
    .map(([path]) => path);
  const changesTermination =
    finalised.terminationDate !== null && edited.terminationDate !== finalised.terminationDate;
  return changesTermination ? [...changedPaths, 'terminationDate'] : changedPaths;
}
