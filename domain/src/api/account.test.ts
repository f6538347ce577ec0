import { describe, expect, it } from 'vitest';

import { signInCodeSchema } from './account';

describe('signInCodeSchema', () => {
  it.each(['048291', ' 048 291\n', '048-291', '０４８２９１'])('parses %j as 048291', (input) => {
    expect(signInCodeSchema.parse(input)).toBe('048291');
  });

  it.each(['', '48291', '0482916', 'O48291'])('rejects %j', (input) => {
    expect(signInCodeSchema.safeParse(input).error.issues[0].message).toBe(
      'Enter the six-digit code'
    );
  });
});
