import { describe, expect, it } from 'vitest';

import { formatCount, formatList } from './phrases';

describe('formatList', () => {
  it.each([
    [[], ''],
    [['A'], 'A'],
    [['A', 'B'], 'A and B'],
    [['A', 'B', 'C'], 'A, B and C'],
  ])('joins %j as %j', (items, expectedText) => {
    expect(formatList(items)).toBe(expectedText);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 leases'],
    [1, '1 lease'],
    [2, '2 leases'],
  ])('formats %i as %j', (count, expectedText) => {
    expect(formatCount(count, 'lease')).toBe(expectedText);
  });

  it('uses an irregular plural', () => {
    expect(formatCount(2, 'property', 'properties')).toBe('2 properties');
  });
});
