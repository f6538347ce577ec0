import {
  buildContact,
  buildLease,
  buildProperty,
  createTestId,
} from '@doorsill/domain/src/testing/factories';
import { describe, expect, it } from 'vitest';

import { applyCriteria, buildLeaseListItems, DEFAULT_CRITERIA } from './leaseList';

const TODAY = '2027-06-01';
const FINALISED_AT = '2027-03-01T09:00:00Z';
const property = { ...buildProperty({ name: 'Café Row' }), id: createTestId() };

/** `overridesById` has one entry for each lease. */
function listLeaseIds(overridesById, criteria = {}) {
  const leases = Object.entries(overridesById).map(([id, overrides]) => ({
    ...buildLease({ propertyId: property.id }),
    id,
    finalisedAt: null,
    propertySnapshot: null,
    ...overrides,
  }));
  const items = buildLeaseListItems(leases, [property], TODAY);
  return applyCriteria(items, { ...DEFAULT_CRITERIA, ...criteria }).map(({ id }) => id);
}

describe('sorting by end date', () => {
  const leases = {
    expired: { finalisedAt: FINALISED_AT, endDate: '2027-05-31' },
    late: { endDate: '2029-01-31' },
    terminated: { finalisedAt: FINALISED_AT, endDate: '2027-08-31', terminationDate: TODAY },
    early: { endDate: '2027-12-31' },
  };

  it.each([
    ['soonestFirst', ['early', 'late', 'expired', 'terminated']],
    ['latestFirst', ['late', 'early', 'terminated', 'expired']],
  ])('in %s order puts ended leases last', (sortOrder, expectedIds) => {
    expect(listLeaseIds(leases, { sortOrder })).toEqual(expectedIds);
  });
});

describe('searching', () => {
  const leases = {
    shared: { tenants: [buildContact(), buildContact({ name: "Zoë O'Brien & 李 <Jr>" })] },
    renamed: { propertySnapshot: { name: 'Old Mill', addressLines: [] } },
  };

  it.each([
    ['zoe o’brien', ['shared']],
    ['  OBRIEN  zoë ', ['shared']],
    ['李', ['shared']],
    ['cafe', ['shared', 'renamed']],
    ['old mill', ['renamed']],
    ['.*', []],
  ])('for %j finds %j', (query, expectedIds) => {
    expect(listLeaseIds(leases, { query })).toEqual(expectedIds);
  });
});
