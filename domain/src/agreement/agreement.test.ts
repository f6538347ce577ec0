import { describe, expect, it } from 'vitest';

import {
  buildContact,
  buildLease,
  buildProperty,
  buildTemplate,
  buildTerm,
  createTestId,
} from '../testing/factories';
import { buildAgreement, buildTemplatePreview } from './agreement';
import { DEFAULT_TEMPLATE } from './defaultTemplate';

function buildSingleTermAgreement(termOverrides, leaseOverrides = {}) {
  const lease = buildLease({ templateId: createTestId(), ...leaseOverrides });
  return buildAgreement(
    lease,
    buildProperty(),
    buildTemplate({ terms: [buildTerm(termOverrides)] })
  );
}

function renderParagraphs(body, leaseOverrides = {}) {
  const [term] = buildSingleTermAgreement({ body }, leaseOverrides).terms;
  return term.paragraphs.map((segments) => segments.map(({ text }) => text).join(''));
}

function buildTenants(...names) {
  return names.map((name) => buildContact({ name }));
}

describe('buildAgreement', () => {
  it.each([
    ['{rentAmount}', '€1,250.50', { rentAmount: '1250.50', currency: 'EUR' }],
    ['{depositAmount}', '¥85,000', { depositAmount: '85000', currency: 'JPY' }],
    ['{depositAmount}', '$0.00', { depositAmount: '0' }],
    ['{startDate}', '1 March 2027', { startDate: '2027-03-01' }],
    ['{tenantName}', 'Ana, Ben and Cy', { tenants: buildTenants('Ana', 'Ben', 'Cy') }],
    ['{tenantName}', "Zoë O'Brien & 李 <Jr>", { tenants: buildTenants("Zoë O'Brien & 李 <Jr>") }],
  ])('expands %s to %s', (body, expectedText, leaseOverrides) => {
    expect(renderParagraphs(body, leaseOverrides)).toEqual([expectedText]);
  });

  it.each([
    ['One\n\nTwo', ['One', 'Two']],
    ['One\r\n \r\n\r\nTwo', ['One', 'Two']],
    ['One\nTwo', ['One\nTwo']],
  ])('splits %j into the paragraphs %j', (body, expectedParagraphs) => {
    expect(renderParagraphs(body)).toEqual(expectedParagraphs);
  });

  it('uses the default template when templateId is null', () => {
    const { terms } = buildAgreement(buildLease({ templateId: null }), buildProperty(), undefined);

    expect(terms.map(({ id }) => id)).toEqual(DEFAULT_TEMPLATE.terms.map(({ id }) => id));
  });

  it('uses the snapshots of a finalised lease instead of the current records', () => {
    const snapshots = {
      templateSnapshot: [buildTerm({ body: 'Let at {propertyAddress}' })],
      propertySnapshot: { name: 'Old House', addressLines: ['1 Old Road'] },
    };

    expect(renderParagraphs('Edited text', snapshots)).toEqual(['Let at 1 Old Road']);
  });

  it.each([
    ['depositAmount', { depositAmount: null }],
    ['landlordName', { landlord: buildContact({ name: '' }) }],
    ['tenantName', { tenants: buildTenants('Ana', '') }],
  ])('lists a missing %s that no term uses', (placeholderName, leaseOverrides) => {
    const { missingValues } = buildSingleTermAgreement({ body: 'No pets.' }, leaseOverrides);

    expect(missingValues).toEqual([placeholderName]);
  });

  it('lists each unknown placeholder of titles and bodies once', () => {
    const agreement = buildSingleTermAgreement({ title: '{city}', body: '{petName}\n\n{petName}' });

    expect(agreement.unknownPlaceholders).toEqual(['{city}', '{petName}']);
  });

  it('builds a draft whose property and template were deleted', () => {
    const agreement = buildAgreement(
      buildLease({ templateId: createTestId() }),
      undefined,
      undefined
    );

    expect(agreement).toMatchObject({ property: { name: 'Deleted property' }, terms: [] });
  });
});

describe('buildTemplatePreview', () => {
  it('shows each placeholder as its own value', () => {
    const [term] = buildTemplatePreview(
      buildTemplate({ terms: [buildTerm({ body: '{endDate}' })] })
    );

    expect(term.paragraphs).toMatchObject([[{ kind: 'value', text: '{endDate}' }]]);
  });
});
