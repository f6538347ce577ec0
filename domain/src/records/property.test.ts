import { describe, expect, it } from 'vitest';

import { buildProperty } from '../testing/factories';
import { formatAddress, propertyFieldsSchema } from './property';

describe('propertyFieldsSchema', () => {
  it('drops blank address lines', () => {
    const property = buildProperty({ addressLines: ['14 Elm Road', ' ', 'Springfield'] });

    expect(propertyFieldsSchema.parse(property).addressLines).toEqual([
      '14 Elm Road',
      'Springfield',
    ]);
  });

  it('rejects a blank name', () => {
    const { error } = propertyFieldsSchema.safeParse(buildProperty({ name: '  ' }));

    expect(error.issues).toMatchObject([{ message: 'Enter a name for the property' }]);
  });
});

describe('formatAddress', () => {
  it('does not double a comma that ends a line', () => {
    expect(formatAddress(['14 Elm Road,', 'Springfield'])).toBe('14 Elm Road, Springfield');
  });
});
