import {
  buildInspection,
  buildInspectionItem,
  buildItemPhoto,
  buildLease,
  buildProperty,
  buildTemplate,
  createTestId,
} from '@doorsill/domain/src/testing/factories';
import { expect, it } from 'vitest';

import { applyChanges, createEntryChange } from '../../stores/recordState';
import { getRejectionMessages } from './rejectionMessages';

const EMPTY_STATE = { properties: {}, templates: {}, leases: {}, inspections: {} };

function buildEntry(type, fields, rejection, server = null) {
  return { type, id: createTestId(), server, local: { fields, rejection } };
}

function buildInspectionWithPhotos(photoIds, overrides = {}) {
  const photos = photoIds.map((id) => buildItemPhoto({ id }));
  return buildInspection({ items: [buildInspectionItem({ photos })], ...overrides });
}

function getMessages(entry, { otherEntries = [], fullSizeIds = [] } = {}) {
  const state = applyChanges(EMPTY_STATE, [entry, ...otherEntries].map(createEntryChange));
  return getRejectionMessages(state, entry, new Set(fullSizeIds));
}

it('names the photos that each choice loses in a conflict', () => {
  const local = buildInspectionWithPhotos(['shared', 'local']);
  const server = buildInspectionWithPhotos(['shared', 'remote1', 'remote2']);

  expect(getMessages(buildEntry('inspections', local, 'version_conflict', server))).toMatchObject({
    reason: 'It was also changed on another phone.',
    keep: { label: 'Keep mine', consequence: "You lose the other phone's changes and 2 photos." },
    discard: { label: 'Discard', consequence: "You lose this phone's changes and 1 photo." },
  });
});

it('names the records and photos that are discarded with a deleted property', () => {
  const property = buildEntry('properties', buildProperty(), 'record_deleted');
  const lease = buildEntry('leases', buildLease({ propertyId: property.id }), null);
  const fields = buildInspectionWithPhotos(['local'], { leaseId: lease.id });
  const otherEntries = [lease, buildEntry('inspections', fields, null)];

  expect(getMessages(property, { otherEntries })).toMatchObject({
    title: 'Elm House',
    reason: 'It was deleted on another phone.',
    keep: { label: 'Keep as new', consequence: 'You lose nothing.' },
    discard: {
      consequence: 'You lose this property, 1 unsynced lease, 1 unsynced inspection and 1 photo.',
    },
  });
});

it('counts the photos of a deleted inspection that cannot be kept', () => {
  const fields = buildInspectionWithPhotos(['uploaded', 'local']);
  const entry = buildEntry('inspections', fields, 'record_deleted');

  expect(getMessages(entry, { fullSizeIds: ['local'] }).keep.consequence).toBe(
    'You keep everything except 1 photo that the other phone deleted.'
  );
});

it('offers a new draft for an edit of a lease that was finalised', () => {
  const server = { ...buildLease(), finalisedAt: '2027-02-01T10:00:00Z' };
  const entry = buildEntry('leases', { ...server, rentAmount: '999' }, 'version_conflict', server);

  expect(getMessages(entry)).toMatchObject({
    reason: 'It was finalised before your changes arrived, so it is locked.',
    keep: { label: 'Keep as new draft', consequence: 'You lose nothing.' },
  });
});

it('offers no keep for an edit of an inspection that was completed', () => {
  const server = buildInspection({ status: 'completed' });
  const entry = buildEntry('inspections', buildInspection(), 'version_conflict', server);

  expect(getMessages(entry)).toMatchObject({
    reason: 'It was completed on another phone, so it is locked.',
    keep: null,
  });
});

it.each([
  ['inspection_exists', 'Try again', 'inspections', buildInspection(), /already made/],
  ['move_in_incomplete', 'Try again', 'inspections', buildInspection(), /isn't completed/],
  ['reference_not_found', 'Try again', 'leases', buildLease(), /that it uses was deleted/],
  ['field_locked', 'Keep as new draft', 'leases', buildLease(), /now locked/],
  ['payload_too_large', 'Try again', 'templates', buildTemplate(), /too large/],
  ['validation_failed', 'Try again', 'templates', buildTemplate(), /check its details/],
])('explains %s and offers "%s"', (rejection, label, type, fields, reason) => {
  expect(getMessages(buildEntry(type, fields, rejection))).toMatchObject({
    reason: expect.stringMatching(reason),
    keep: { label },
  });
});
