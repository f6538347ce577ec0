import { describe, expect, it } from 'vitest';

import { createTextSchema } from './text';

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
