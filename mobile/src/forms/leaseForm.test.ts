import { buildContact, buildLease, createTestId } from '@doorsill/domain/src/testing/factories';
import { describe, expect, it } from 'vitest';

import {
  createLeaseFormValues,
  createNewLeaseValues,
  EMPTY_CONTACT,
  finalisedLeaseFormSchema,
  leaseFormSchema,
} from './leaseForm';

function createValues(overrides = {}) {
  return createNewLeaseValues({
    sourceLease: undefined,
    leases: [],
    propertyIds: [],
    templateIds: [],
    accountEmail: 'sam@example.com',
    deviceCurrency: 'GBP',
    today: '2027-03-01',
    ...overrides,
  });
}

describe('createNewLeaseValues', () => {
  it("prefills a first lease from the account, the phone's currency and today", () => {
    expect(createValues()).toMatchObject({
      templateId: null,
      landlord: { name: '', email: 'sam@example.com' },
      currency: 'GBP',
      startDate: '2027-03-01',
      endDate: '2028-02-29',
      reminderDays: 30,
    });
  });

  it.each([
    [['first'], 'first'],
    [['first', 'second'], ''],
  ])('with propertyIds %j selects %j', (propertyIds, expectedPropertyId) => {
    expect(createValues({ propertyIds }).propertyId).toBe(expectedPropertyId);
  });

  it('copies the template, landlord and currency of the latest lease', () => {
    const copiedFields = { templateId: createTestId(), landlord: buildContact(), currency: 'EUR' };
    const leases = [
      { ...buildLease(), createdAt: '2027-01-01T00:00:00Z' },
      { ...buildLease(copiedFields), createdAt: '2027-02-01T00:00:00Z' },
    ];

    const values = createValues({ leases, templateIds: [copiedFields.templateId] });

    expect(values).toMatchObject(copiedFields);
  });

  it("replaces a source lease's deleted template with the default", () => {
    const sourceLease = buildLease({ templateId: createTestId() });

    expect(createValues({ sourceLease }).templateId).toBeNull();
  });

  it("does not copy a source lease's terminationDate", () => {
    const sourceLease = buildLease({ terminationDate: '2027-06-01' });

    expect(createValues({ sourceLease }).terminationDate).toBeNull();
  });
});

describe('an empty tenant row', () => {
  const values = {
    ...createLeaseFormValues(buildLease()),
    tenants: [EMPTY_CONTACT, buildContact()],
  };

  it('is dropped from a draft', () => {
    expect(leaseFormSchema.parse(values).tenants).toEqual([buildContact()]);
  });

  it('is an error in a finalised lease, whose tenants are locked', () => {
    const { error } = finalisedLeaseFormSchema.safeParse(values);

    expect(error.issues).toMatchObject([{ path: ['tenants', 0, 'email'] }]);
  });
});
