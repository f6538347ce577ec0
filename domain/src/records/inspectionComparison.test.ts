import { describe, expect, it } from 'vitest';

import { buildInspectionItem } from '../testing/factories';
import { compareInspections, isWorseThanMoveIn } from './inspectionComparison';

function buildItem(spaceLabel, spaceId = null) {
  return buildInspectionItem({ spaceLabel, spaceId });
}

function listPairedMoveInItems(moveInItems, moveOutItems) {
  return compareInspections(moveInItems, moveOutItems).pairs.map(({ moveIn }) => moveIn);
}

describe('compareInspections', () => {
  const bedroom = buildItem('Bedroom', 'space-1');

  it('pairs a renamed space by spaceId', () => {
    expect(listPairedMoveInItems([bedroom], [buildItem('Office', 'space-1')])).toEqual([bedroom]);
  });

  it('pairs a recreated space by label, ignoring letter case', () => {
    expect(listPairedMoveInItems([bedroom], [buildItem('bedroom', 'space-2')])).toEqual([bedroom]);
  });

  it('prefers a spaceId match to an earlier label match', () => {
    const moveOutItems = [buildItem('Bedroom', 'space-2'), buildItem('Office', 'space-1')];

    expect(listPairedMoveInItems([bedroom], moveOutItems)).toEqual([null, bedroom]);
  });

  it('does not pair two null spaceIds', () => {
    expect(listPairedMoveInItems([buildItem('Shed')], [buildItem('Attic')])).toEqual([null]);
  });

  it('pairs items with the same label in order', () => {
    const moveInItems = [buildItem('Closet'), buildItem('Closet')];
    const moveOutItems = [buildItem('Closet'), buildItem('Closet')];

    expect(listPairedMoveInItems(moveInItems, moveOutItems)).toEqual(moveInItems);
  });

  it('lists the move-in items that have no move-out item', () => {
    const shed = buildItem('Shed');

    const { unpairedMoveInItems } = compareInspections([bedroom, shed], [buildItem('Bedroom')]);

    expect(unpairedMoveInItems).toEqual([shed]);
  });
});

describe('isWorseThanMoveIn', () => {
  it.each([
    ['good', 'fair', true],
    ['poor', 'damaged', true],
    ['damaged', 'damaged', false],
    ['poor', 'good', false],
    ['good', null, false],
  ])('from %s to %s returns %s', (moveInCondition, moveOutCondition, expected) => {
    const moveIn = buildInspectionItem({ condition: moveInCondition });
    const moveOut = buildInspectionItem({ condition: moveOutCondition });

    expect(isWorseThanMoveIn({ moveIn, moveOut })).toBe(expected);
  });

  it('returns false without a move-in item', () => {
    const moveOut = buildInspectionItem({ condition: 'damaged' });

    expect(isWorseThanMoveIn({ moveIn: null, moveOut })).toBe(false);
  });
});
