import { describe, expect, it } from 'vitest';

import { expandPlaceholders } from './placeholders';

describe('expandPlaceholders', () => {
  it('separates values from literal text', () => {
    const values = { rentAmount: ['$900.00'], rentFrequency: ['weekly'] };

    expect(expandPlaceholders('Pay {rentAmount}{rentFrequency}.', values)).toEqual([
      { kind: 'literal', text: 'Pay ' },
      { kind: 'value', text: '$900.00' },
      { kind: 'value', text: 'weekly' },
      { kind: 'literal', text: '.' },
    ]);
  });

  it('marks an empty value as missing', () => {
    expect(expandPlaceholders('{depositAmount}', { depositAmount: [''] })).toEqual([
      { kind: 'missing', text: 'deposit amount' },
    ]);
  });

  it.each(['{petName}', '{TenantName}', '{ tenantName }', '{constructor}'])(
    'keeps %s literally and marks it as unknown',
    (text) => {
      expect(expandPlaceholders(text, { tenantName: ['Maya'] })).toEqual([
        { kind: 'unknown', text },
      ]);
    }
  );

  it.each(['{landlordName}', '$& $1'])('does not expand the value %s', (tenantName) => {
    const values = { tenantName: [tenantName], landlordName: ['Sam'] };

    expect(expandPlaceholders('{tenantName}', values)).toEqual([
      { kind: 'value', text: tenantName },
    ]);
  });

  it.each(['{}', 'a { b', '{a\nb}'])('treats %j as literal text', (text) => {
    expect(expandPlaceholders(text, {})).toEqual([{ kind: 'literal', text }]);
  });
});
