import { normaliseSearchText } from '../values/searchText';
import { CONDITIONS, type InspectionItem } from './inspection';

export interface ItemPair {
  moveOut: InspectionItem;
  /** Null if the space was not inspected at move-in. */
  moveIn: InspectionItem | null;
}

export interface InspectionComparison {
  /** One pair for each move-out item, in the same order. */
  pairs: ItemPair[];
  unpairedMoveInItems: InspectionItem[];
}

function hasSameSpaceId(first: InspectionItem, second: InspectionItem): boolean {
  return first.spaceId !== null && first.spaceId === second.spaceId;
}

function hasSameLabel(first: InspectionItem, second: InspectionItem): boolean {
  return normaliseSearchText(first.spaceLabel) === normaliseSearchText(second.spaceLabel);
}

/** Pairs items by `spaceId`, then the remaining ones by label. No item is in two pairs. */
export function compareInspections(
  moveInItems: readonly InspectionItem[],
  moveOutItems: readonly InspectionItem[]
): InspectionComparison {
  const pairs = moveOutItems.map((moveOut): ItemPair => ({ moveOut, moveIn: null }));
  let unpairedMoveInItems = [...moveInItems];
  for (const isMatch of [hasSameSpaceId, hasSameLabel]) {
    for (const pair of pairs) {
      pair.moveIn ??= unpairedMoveInItems.find((item) => isMatch(item, pair.moveOut)) ?? null;
      unpairedMoveInItems = unpairedMoveInItems.filter((item) => item !== pair.moveIn);
    }
  }
  return { pairs, unpairedMoveInItems };
}

export function isWorseThanMoveIn({ moveIn, moveOut }: ItemPair): boolean {
  if (!moveIn?.condition || !moveOut.condition) return false;
  return CONDITIONS.indexOf(moveOut.condition) > CONDITIONS.indexOf(moveIn.condition);
}
