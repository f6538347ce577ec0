import { describe, expect, it } from 'vitest';

import { createTextSchema, formatCount, formatList, normaliseSearchText } from './text';

describe('createTextSchema', () => {
  it('trims before it checks maxLength', () => {
    expect(createTextSchema(3).parse('  abc\n')).toBe('abc');
  });

  it('rejects text longer than maxLength', () => {
    expect(createTextSchema(3).safeParse('abcd').error.issues[0].message).toBe(
      'Use at most 3 characters'
    );
  });

  it.each(["Zoë O'Brien & 李 <Jr>", 'Garden 🌳'])('keeps %s as typed', (text) => {
    expect(createTextSchema(80).parse(text)).toBe(text);
  });

  it.each([
    ['NUL', 'a\0b'],
    ['an unpaired surrogate', 'a\uD83C'],
  ])('rejects %s', (_description, text) => {
    expect(createTextSchema(80).safeParse(text).success).toBe(false);
  });
});

describe('normaliseSearchText', () => {
  it.each([
    ["Zoë O'Brien", 'zoe o’brien'],
    ['O´Brien', 'obrien'],
    ['O＇Brien', 'obrien'],
    ['José  Álvarez ', 'jose alvarez'],
    ['Zoe\u0308', 'ZOË'],
    ['Hauptstraße', 'hauptstrasse'],
    ['Søren Łukasz', 'soren lukasz'],
    ['İpek Yıldız', 'ipek yildiz'],
    ['Nguyễn Đức', 'nguyen duc'],
  ])('gives %j and %j the same form', (text, query) => {
    expect(normaliseSearchText(text)).toBe(normaliseSearchText(query));
  });

  it('keeps letters of other scripts', () => {
    expect(normaliseSearchText('Zoë & 李')).toBe('zoe & 李');
  });
});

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
