import { describe, expect, it } from 'vitest';

import { createPdfFileName } from './fileName';

describe('createPdfFileName', () => {
  it.each([
    ['Elm House', 'Elm House'],
    ['Flat 2/B', 'Flat 2-B'],
    ['..\\up: a|b', '..-up- a-b'],
    ['Unit #4? 100% <new> "A*" [B]', 'Unit 4 100 new A B'],
    ['Elm\nHouse\t2', 'Elm House 2'],
    ['🏠 Sea view ❤️', 'Sea view'],
    ["Zoë O'Brien & 李 (No. 5)", "Zoë O'Brien & 李 (No. 5)"],
    ['शांति निवास', 'शांति निवास'],
    ['a'.repeat(80), 'a'.repeat(80)],
  ])('writes the property name %j as %j', (propertyName, expectedName) => {
    expect(createPdfFileName('Lease', propertyName, '2027-03-01')).toBe(
      `Lease - ${expectedName} - 2027-03-01.pdf`
    );
  });

  it('omits a property name that has no safe character', () => {
    expect(createPdfFileName('Lease', '🏠?', '2027-03-01')).toBe('Lease - 2027-03-01.pdf');
  });

  it('fits 80 CJK characters into 255 bytes', () => {
    const fileName = createPdfFileName('Move-out report', '李'.repeat(80), '2027-03-01');

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });

  it('does not split a surrogate pair when it truncates', () => {
    const fileName = createPdfFileName('Lease', `${'李'.repeat(63)}𠮷𠮷𠮷`, '2027-03-01');

    expect(fileName).toBe(`Lease - ${'李'.repeat(63)}𠮷𠮷 - 2027-03-01.pdf`);
  });
});
