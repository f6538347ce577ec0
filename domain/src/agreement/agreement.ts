import { type Lease, type LeaseFields, listTenantNames } from '../records/lease';
import { formatAddress, type PropertySnapshot } from '../records/property';
import type { TemplateFields, Term } from '../records/template';
import { type Amount, formatAmount } from '../values/amount';
import { formatLongDate } from '../values/calendarDate';
import { formatList } from '../values/phrases';
import { DEFAULT_TEMPLATE } from './defaultTemplate';
import {
  expandPlaceholders,
  listUnknownPlaceholders,
  PLACEHOLDER_NAMES,
  type PlaceholderName,
  type PlaceholderValues,
  type TextSegment,
} from './placeholders';

export interface AgreementTerm {
  id: string;
  title: TextSegment[];
  /** A paragraph can contain single line breaks. */
  paragraphs: TextSegment[][];
}

/** The text of a lease, as the preview and the PDF show it. */
export interface Agreement {
  property: PropertySnapshot;
  terms: AgreementTerm[];
  /** Includes values that no term uses, because the PDF's summary prints them too. */
  missingValues: PlaceholderName[];
  /** Each with its braces: `{petName}`. */
  unknownPlaceholders: string[];
}

type AgreementLease = LeaseFields & Pick<Lease, 'templateSnapshot' | 'propertySnapshot'>;

// An unsynced draft can outlive a property that another phone deleted.
const DELETED_PROPERTY: PropertySnapshot = { name: 'Deleted property', addressLines: [] };

/** Returns the snapshot for a finalised lease, and the current `property` for a draft. */
export function getLeaseProperty(
  lease: Pick<Lease, 'propertySnapshot'>,
  property: PropertySnapshot | undefined
): PropertySnapshot {
  return lease.propertySnapshot ?? property ?? DELETED_PROPERTY;
}

function getLeaseTerms(lease: AgreementLease, template: TemplateFields | undefined): Term[] {
  if (lease.templateSnapshot) return lease.templateSnapshot;
  return lease.templateId === null ? DEFAULT_TEMPLATE.terms : (template?.terms ?? []);
}

function getPlaceholderValues(lease: LeaseFields, property: PropertySnapshot): PlaceholderValues {
  const formatOptionalAmount = (amount: Amount | null) =>
    amount === null ? '' : formatAmount(amount, lease.currency);
  const missingTenantNames = lease.tenants.map(({ name }) => name).filter((name) => name === '');
  return {
    tenantName: [formatList(listTenantNames(lease)), ...missingTenantNames],
    landlordName: [lease.landlord.name],
    propertyAddress: [formatAddress(property.addressLines)],
    startDate: [formatLongDate(lease.startDate)],
    endDate: [formatLongDate(lease.endDate)],
    rentAmount: [formatOptionalAmount(lease.rentAmount)],
    rentFrequency: [lease.rentFrequency],
    depositAmount: [formatOptionalAmount(lease.depositAmount)],
  };
}

function expandTerms(terms: Term[], values: PlaceholderValues): AgreementTerm[] {
  return terms.map(({ id, title, body }) => ({
    id,
    title: expandPlaceholders(title, values),
    paragraphs: body.split(/\n\s*\n/).map((text) => expandPlaceholders(text.trimEnd(), values)),
  }));
}

/** Returns the terms of `template` with each placeholder as its own value: `{tenantName}`. */
export function buildTemplatePreview(template: TemplateFields): AgreementTerm[] {
  const values = Object.fromEntries(PLACEHOLDER_NAMES.map((name) => [name, [`{${name}}`]]));
  return expandTerms(template.terms, values as PlaceholderValues);
}

/**
 * Builds the agreement of `lease`. `property` and `template` are the records that its `propertyId`
 * and `templateId` refer to; a finalised lease ignores both and uses its snapshots.
 */
export function buildAgreement(
  lease: AgreementLease,
  property: PropertySnapshot | undefined,
  template: TemplateFields | undefined
): Agreement {
  const leaseProperty = getLeaseProperty(lease, property);
  const values = getPlaceholderValues(lease, leaseProperty);
  const terms = getLeaseTerms(lease, template);
  return {
    property: leaseProperty,
    terms: expandTerms(terms, values),
    missingValues: PLACEHOLDER_NAMES.filter((name) => values[name].includes('')),
    unknownPlaceholders: listUnknownPlaceholders(terms.flatMap(({ title, body }) => [title, body])),
  };
}
