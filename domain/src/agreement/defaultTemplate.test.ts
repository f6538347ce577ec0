import { describe, expect, it } from 'vitest';

import { templateFieldsSchema } from '../records/template';
import { DEFAULT_TEMPLATE } from './defaultTemplate';
import { PLACEHOLDER_NAMES } from './placeholders';

describe('DEFAULT_TEMPLATE', () => {
  it('is valid as a custom template', () => {
    expect(templateFieldsSchema.parse(DEFAULT_TEMPLATE)).toEqual(DEFAULT_TEMPLATE);
  });

  it('uses exactly the known placeholders', () => {
    const usedNames = DEFAULT_TEMPLATE.terms.flatMap(
      ({ body }) => body.match(/(?<=\{)[^}]+/g) ?? []
    );

    expect(new Set(usedNames)).toEqual(new Set(PLACEHOLDER_NAMES));
  });

  it('has a Pets term', () => {
    expect(DEFAULT_TEMPLATE.terms.map(({ title }) => title)).toContain('Pets');
  });
});
