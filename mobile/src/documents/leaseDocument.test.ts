import { buildAgreement } from '@doorsill/domain';
import {
  buildContact,
  buildLease,
  buildProperty,
  buildTerm,
} from '@doorsill/domain/src/testing/factories';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { BLANK_LINE } from './documentLayout';
import { createLeaseDocument } from './leaseDocument';
import { PAPER_SIZES, setUpChromium } from './testing/pdf';

const { printPages, printText, openOnScreen } = setUpChromium();

function createTestDocument(overrides = {}) {
  const lease = { ...buildLease(), finalisedAt: '2027-02-20T09:00:00Z', ...overrides };
  return createLeaseDocument(lease, buildAgreement(lease, buildProperty(), undefined));
}

function buildTenants(...names) {
  return names.map((name) => buildContact({ name }));
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('createLeaseDocument', () => {
  it('names the file after the property and the start date', () => {
    expect(createTestDocument().fileName).toBe('Lease - Elm House - 2027-03-01.pdf');
  });

  it('names the document and the property in the mail subject', () => {
    expect(createTestDocument().mailDraft.subject).toBe('Lease agreement for Elm House');
  });

  it('renders markup, accents and CJK characters in a name as typed', async () => {
    const name = "Zoë O'Brien & 李 <Jr>";

    const page = await openOnScreen(createTestDocument({ tenants: buildTenants(name) }), 720);

    // The summary, the Parties term and the signature line.
    expect(await page.getByText(name, { exact: true }).count()).toBe(3);
  });

  it.each([
    ['rent', { rentAmount: null }, 'The rent is '],
    ['deposit', { depositAmount: null }, 'a deposit of '],
    ['landlord name', { landlord: buildContact({ name: '' }) }, 'This agreement is between '],
    ['address', { propertySnapshot: buildProperty({ addressLines: [] }) }, 'the home at '],
  ])('renders a missing %s as a blank line', (_valueName, overrides, precedingText) => {
    expect(createTestDocument(overrides).html).toContain(precedingText + BLANK_LINE.markup);
  });
});

describe('the lease PDF', () => {
  it('summarises the parties, the term and the amounts', async () => {
    const text = await printText(createTestDocument());

    expect(text).toContain(
      'Landlord\nSam Okafor\nTenant\nMaya Chen\nTerm\n1 March 2027 to 29 February 2028\n' +
        'Rent\n$1,250.00 a month\nDeposit\n$2,500.00'
    );
  });

  it.each([
    ['1250.50', 'EUR', '€1,250.50'],
    ['85000', 'JPY', '¥85,000'],
  ])('prints a rent of %s %s as %s', async (rentAmount, currency, expectedRent) => {
    const text = await printText(createTestDocument({ rentAmount, currency }));

    expect(text).toContain(`Rent\n${expectedRent} a month`);
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'prints the start date unchanged in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);

      const text = await printText(createTestDocument({ startDate: '2027-03-01' }));

      expect(text).toContain('Term\n1 March 2027');
    }
  );

  it('prints markup and unknown placeholders in a term as typed', async () => {
    const term = buildTerm({ title: '<i>Pets</i>', body: '</p><script>x</script> {petName}' });

    const text = await printText(createTestDocument({ templateSnapshot: [term] }));

    expect(text).toContain('1. <i>Pets</i>\n</p><script>x</script> {petName}');
  });

  it('keeps the paragraphs and line breaks of a term', async () => {
    const term = buildTerm({ body: 'First paragraph.\n\nSecond paragraph:\n- one\n- two' });

    const text = await printText(createTestDocument({ templateSnapshot: [term] }));

    expect(text).toContain('First paragraph.\nSecond paragraph:\n- one\n- two');
  });

  it('names every tenant in {tenantName}', async () => {
    const text = await printText(createTestDocument({ tenants: buildTenants('Ana', 'Ben', 'Cy') }));

    expect(text).toContain('Ana, Ben and Cy (the Tenant)');
  });

  it('has a signature line and a date line for each party', async () => {
    const text = await printText(createTestDocument({ tenants: buildTenants('Ana', 'Ben', 'Cy') }));

    expect(text.match(/^.+ Date$/gm)).toEqual([
      'Sam Okafor, Landlord Date',
      'Ana, Tenant Date',
      'Ben, Tenant Date',
      'Cy, Tenant Date',
    ]);
  });

  it('does not mark a finalised lease DRAFT', async () => {
    expect(await printText(createTestDocument())).not.toContain('DRAFT');
  });
});

describe.each(PAPER_SIZES)('the lease PDF on %s paper', (paperSize) => {
  it('marks every page of a draft DRAFT', async () => {
    const pages = await printPages(createTestDocument({ finalisedAt: null }), paperSize);

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.filter(({ text }) => !text.includes('DRAFT'))).toEqual([]);
  });

  it('adds no page for the DRAFT mark', async () => {
    const finalisedPages = await printPages(createTestDocument(), paperSize);

    const draftPages = await printPages(createTestDocument({ finalisedAt: null }), paperSize);

    expect(draftPages).toHaveLength(finalisedPages.length);
  });

  it('keeps each heading on the same page as its text', async () => {
    // Varying line counts move the page breaks to different positions within a term.
    const terms = Array.from({ length: 100 }, (_, index) =>
      buildTerm({ title: 'Heading', body: 'Line\n'.repeat(1 + (index % 7)) })
    );

    const pages = await printPages(createTestDocument({ templateSnapshot: terms }), paperSize);

    expect(pages.flatMap(({ text }) => text.match(/Heading\nLine/g) ?? [])).toHaveLength(100);
  });

  it('keeps the last term and all signature lines on one page', async () => {
    // Eight terms leave room on the first page for only some of the seven signature lines.
    const templateSnapshot = Array.from({ length: 8 }, () => buildTerm({ title: 'Pets' }));
    const tenants = buildTenants('Ana', 'Ben', 'Cy', 'Di', 'Ed', 'Flo');

    const pages = await printPages(createTestDocument({ templateSnapshot, tenants }), paperSize);

    expect(pages[1].text).toMatch(/8\. Pets.*Signatures.*Sam Okafor, Landlord.*Flo, Tenant/s);
  });
});
