import { describe, expect, it } from 'vitest';

import { normaliseSearchText } from './searchText';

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
