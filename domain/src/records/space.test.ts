import { describe, expect, it } from 'vitest';

import { generateSpaceLabels } from './space';

describe('generateSpaceLabels', () => {
  it('numbers several spaces from 1', () => {
    expect(generateSpaceLabels([], 'Bedroom', 3)).toEqual(['Bedroom 1', 'Bedroom 2', 'Bedroom 3']);
  });

  it('gives a single space with an unused label no number', () => {
    expect(generateSpaceLabels(['Guest bedroom 2'], 'Bedroom', 1)).toEqual(['Bedroom']);
  });

  it('continues after the highest number', () => {
    expect(generateSpaceLabels(['Bedroom 5', 'Bedroom 1'], 'Bedroom', 2)).toEqual([
      'Bedroom 6',
      'Bedroom 7',
    ]);
  });

  it('counts an unnumbered label as number 1', () => {
    expect(generateSpaceLabels(['Kitchen'], 'Kitchen', 1)).toEqual(['Kitchen 2']);
  });

  it('ignores letter case', () => {
    expect(generateSpaceLabels(['bedroom 2'], 'Bedroom', 1)).toEqual(['Bedroom 3']);
  });

  it('treats regular expression syntax in baseLabel as text', () => {
    expect(generateSpaceLabels(['Shed (rear) 1'], 'Shed (rear)', 1)).toEqual(['Shed (rear) 2']);
  });

  it('continues the numbering of a label that was truncated to 40 characters', () => {
    const truncatedLabel = 'a'.repeat(38);

    expect(generateSpaceLabels([`${truncatedLabel} 2`], 'a'.repeat(40), 1)).toEqual([
      `${truncatedLabel} 3`,
    ]);
  });

  it('does not split a surrogate pair when it truncates', () => {
    const [label] = generateSpaceLabels([], `${'a'.repeat(37)}🌳`, 2);

    expect(label).toBe(`${'a'.repeat(37)} 1`);
  });
});
