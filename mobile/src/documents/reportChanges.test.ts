import {
  buildInspection,
  buildInspectionItem,
  buildItemPhoto,
  createTestId,
} from '@doorsill/domain/src/testing/factories';
import { describe, expect, it } from 'vitest';

import { setUpChromium } from './testing/pdf';
import { createTestReport, createUploadedPhotos } from './testing/reports';

const { printPages, printText } = setUpChromium();

function createMoveOutReport(moveInItems, moveOutItems, photos = new Map()) {
  const moveIn = buildInspection({
    status: 'completed',
    items: moveInItems.map(buildInspectionItem),
  });
  return createTestReport(
    { type: 'moveOut', date: '2028-02-29', items: moveOutItems.map(buildInspectionItem) },
    { moveIn, photos }
  );
}

describe('the move-out report PDF', () => {
  it('prints the date of the move-in', async () => {
    expect(await printText(createMoveOutReport([{}], [{}]))).toContain('Move-in\n1 March 2027');
  });

  it.each([
    ['good', 'fair', '1 of 1 space is worse than at move-in\nKitchen: Good → Fair'],
    ['damaged', 'damaged', 'is damaged or worse than at move-in\nKitchen: Damaged (as at move-in)'],
    ['poor', 'good', 'No inspected space is damaged or worse than at move-in'],
    ['good', null, 'No space rated so far is damaged or worse than at move-in'],
  ])('opens with a summary of the change from %s to %s', async (before, after, expectedSummary) => {
    const report = createMoveOutReport([{ condition: before }], [{ condition: after }]);

    expect(await printText(report)).toContain(`${expectedSummary}\n1. Kitchen`);
  });

  it('lists only the spaces that are worse', async () => {
    const report = createMoveOutReport(
      [{ spaceLabel: 'Hall' }, { spaceLabel: 'Den' }, { spaceLabel: 'Shed' }],
      [
        { spaceLabel: 'Hall', condition: 'poor' },
        { spaceLabel: 'Den' },
        { spaceLabel: 'Shed', condition: 'damaged' },
      ]
    );

    expect(await printText(report)).toContain(
      '2 of 3 spaces are worse than at move-in\nHall: Good → Poor\nShed: Good → Damaged\n'
    );
  });

  it('lists a damaged space that the move-in did not include', async () => {
    const report = createMoveOutReport([{}], [{}, { spaceLabel: 'Shed', condition: 'damaged' }]);

    expect(await printText(report)).toContain('Shed: Damaged (not inspected at move-in)');
  });

  it('names the move-in spaces that were not inspected', async () => {
    const report = createMoveOutReport([{}, { spaceLabel: 'Shed' }, { spaceLabel: 'Den' }], [{}]);

    expect(await printText(report)).toContain('Not inspected at move-out\nShed and Den');
  });

  it('prints both ratings and both comments of a space', async () => {
    const report = createMoveOutReport(
      [{ condition: 'good', comment: 'New worktop.' }],
      [{ condition: 'damaged', comment: 'Burn mark.' }]
    );

    expect(await printText(report)).toContain(
      'Move-in Good\nNew worktop.\nMove-out Damaged\nBurn mark.'
    );
  });

  it('prints the thumbnails of both inspections', async () => {
    const [moveInPhoto, moveOutPhoto] = [buildItemPhoto(), buildItemPhoto()];
    const photos = await createUploadedPhotos([moveInPhoto, moveOutPhoto]);
    const report = createMoveOutReport(
      [{ photos: [moveInPhoto] }],
      [{ photos: [moveOutPhoto] }],
      photos
    );

    const [firstPage] = await printPages(report);

    expect(firstPage).toMatchObject({
      imageCount: 2,
      text: expect.stringMatching(/Kitchen, move-in.*Kitchen, move-out/s),
    });
  });

  it('prints both labels of a renamed space', async () => {
    const spaceId = createTestId();
    const report = createMoveOutReport(
      [{ spaceId, spaceLabel: 'Bedroom 2' }],
      [{ spaceId, spaceLabel: 'Study' }]
    );

    expect(await printText(report)).toContain(
      '1. Study (Bedroom 2 at move-in)\nMove-in Good Move-out Good'
    );
  });
});
