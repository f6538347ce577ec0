import {
  formatCount,
  formatList,
  html,
  type InspectionComparison,
  isWorseThanMoveIn,
  type ItemPair,
  type SafeHtml,
  type Tone,
} from '@doorsill/domain';

import { formatCondition } from './reportSpaces';

function renderNotice(tone: Tone, title: string, lines: string[] = []): SafeHtml {
  return html`<div class="notice ${tone}">
    <b>${title}</b>${lines.map((line) => html`<p>${line}</p>`)}
  </div>`;
}

function formatChange({ moveIn, moveOut }: ItemPair): string {
  const { spaceLabel } = moveOut;
  const condition = formatCondition(moveOut.condition);
  if (!moveIn) return `${spaceLabel}: ${condition} (not inspected at move-in)`;
  if (moveIn.condition === moveOut.condition) return `${spaceLabel}: ${condition} (as at move-in)`;
  return `${spaceLabel}: ${formatCondition(moveIn.condition)} → ${condition}`;
}

function renderConditionNotice(pairs: ItemPair[]): SafeHtml {
  const flaggedPairs = pairs.filter(
    (pair) => pair.moveOut.condition === 'damaged' || isWorseThanMoveIn(pair)
  );
  if (flaggedPairs.length === 0) {
    return pairs.every(({ moveOut }) => moveOut.condition !== null)
      ? renderNotice('success', 'No inspected space is damaged or worse than at move-in')
      : renderNotice('neutral', 'No space rated so far is damaged or worse than at move-in');
  }
  const subject = `${flaggedPairs.length} of ${formatCount(pairs.length, 'space')}`;
  const verb = flaggedPairs.length === 1 ? 'is' : 'are';
  const state = flaggedPairs.every(isWorseThanMoveIn) ? 'worse' : 'damaged or worse';
  const title = `${subject} ${verb} ${state} than at move-in`;
  return renderNotice('warning', title, flaggedPairs.map(formatChange));
}

/** Renders the notices with which a move-out report opens. */
export function renderChanges({ pairs, unpairedMoveInItems }: InspectionComparison): SafeHtml {
  const omittedLabels = unpairedMoveInItems.map(({ spaceLabel }) => spaceLabel);
  const omissionNotice =
    omittedLabels.length > 0 &&
    renderNotice('neutral', 'Not inspected at move-out', [formatList(omittedLabels)]);
  return html`${renderConditionNotice(pairs)}${omissionNotice}`;
}
