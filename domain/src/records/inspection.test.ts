import { describe, expect, it } from 'vitest';

import { buildInspection, buildInspectionItem, buildItemPhoto } from '../testing/factories';
import { inspectionFieldsSchema } from './inspection';

function buildItemWithPhotos(photoCount) {
  return buildInspectionItem({
    photos: Array.from({ length: photoCount }, () => buildItemPhoto()),
  });
}

const unratedItem = buildInspectionItem({ condition: null });
const photos = [buildItemPhoto()];

describe('inspectionFieldsSchema', () => {
  it.each([
    ['a draft with an unrated item', { items: [unratedItem] }],
    ['a completed inspection', { status: 'completed' }],
    ['20 photos in an item', { items: [buildItemWithPhotos(20)] }],
  ])('accepts %s', (_description, overrides) => {
    const inspection = buildInspection(overrides);

    expect(inspectionFieldsSchema.parse(inspection)).toEqual(inspection);
  });

  it.each([
    [
      'completion with an unrated item',
      { status: 'completed', items: [unratedItem] },
      'items.0.condition',
    ],
    ['completion without completedAt', { status: 'completed', completedAt: null }, 'completedAt'],
    ['a draft with completedAt', { completedAt: '2027-03-01T10:00:00Z' }, 'completedAt'],
    ['21 photos in an item', { items: [buildItemWithPhotos(21)] }, 'items.0.photos'],
    [
      'one photo in two items',
      { items: [buildInspectionItem({ photos }), buildInspectionItem({ photos })] },
      'items',
    ],
    ['no items', { items: [] }, 'items'],
    ['a short shareToken', { shareToken: 'abc' }, 'shareToken'],
  ])('rejects %s', (_description, overrides, expectedPath) => {
    const { error } = inspectionFieldsSchema.safeParse(buildInspection(overrides));

    expect(error.issues.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
  });
});
