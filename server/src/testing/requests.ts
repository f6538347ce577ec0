import { randomUUID } from 'node:crypto';

import type {
  FieldsByType,
  InspectionFields,
  Lease,
  LeaseFields,
  PropertyFields,
  RecordMetadata,
  RecordsByType,
  RecordType,
  SyncPage,
  TemplateFields,
} from '@doorsill/domain';
import {
  buildInspection,
  buildLease,
  buildProperty,
  buildTemplate,
} from '@doorsill/domain/src/testing/factories';

import type { TestUser } from './testUser';

/** Sends the PUT of a new record. `fields` can override `baseVersion` and `clientId`. */
export function putRecord(
  user: TestUser,
  type: RecordType,
  fields: object,
  id: string = randomUUID()
) {
  return user.api
    .put(`/${type}/${id}`)
    .send({ baseVersion: 0, clientId: user.clientId, ...fields });
}

/** Sends the PUT that applies `changes` to `record`. */
export function updateRecord(
  user: TestUser,
  type: RecordType,
  record: RecordMetadata,
  changes: object = {}
) {
  return putRecord(user, type, { ...record, baseVersion: record.version, ...changes }, record.id);
}

async function createRecord<Type extends RecordType>(
  user: TestUser,
  type: Type,
  fields: FieldsByType[Type]
): Promise<RecordsByType[Type]> {
  return (await putRecord(user, type, fields).expect(200)).body;
}

export function createProperty(user: TestUser, overrides: Partial<PropertyFields> = {}) {
  return createRecord(user, 'properties', buildProperty(overrides));
}

export function createTemplate(user: TestUser, overrides: Partial<TemplateFields> = {}) {
  return createRecord(user, 'templates', buildTemplate(overrides));
}

/** Also creates a property, unless `overrides` has a `propertyId`. */
export async function createLease(user: TestUser, overrides: Partial<LeaseFields> = {}) {
  const propertyId = overrides.propertyId ?? (await createProperty(user)).id;
  return createRecord(user, 'leases', buildLease({ ...overrides, propertyId }));
}

export async function createFinalisedLease(
  user: TestUser,
  overrides: Partial<LeaseFields> = {}
): Promise<Lease> {
  const { id } = await createLease(user, overrides);
  return (await user.api.post(`/leases/${id}/finalise`).expect(200)).body.lease;
}

/** Also creates a lease, unless `overrides` has a `leaseId`. */
export async function createInspection(user: TestUser, overrides: Partial<InspectionFields> = {}) {
  const leaseId = overrides.leaseId ?? (await createLease(user)).id;
  return createRecord(user, 'inspections', buildInspection({ ...overrides, leaseId }));
}

export async function getSyncPage(user: TestUser, since = 0): Promise<SyncPage> {
  return (await user.api.get('/sync').query({ since }).expect(200)).body;
}

export async function getBalance(user: TestUser): Promise<number> {
  return (await user.api.get('/me').expect(200)).body.credits;
}
