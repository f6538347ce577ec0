import type { InspectionFields, InspectionItem } from '../records/inspection';
import type { LeaseFields } from '../records/lease';
import type { ItemPhoto } from '../records/photo';
import type { PropertyFields } from '../records/property';
import type { Space } from '../records/space';
import type { TemplateFields, Term } from '../records/template';
import type { Contact } from '../values/contact';

// This workspace also runs on Hermes, which has no crypto module.
function createHexString(digitCount: number): string {
  const createDigit = () => Math.floor(Math.random() * 16).toString(16);
  return Array.from({ length: digitCount }, createDigit).join('');
}

export function createTestId(): string {
  return `${createHexString(8)}-${createHexString(4)}-4000-8000-${createHexString(12)}`;
}

export function buildSpace(overrides: Partial<Space> = {}): Space {
  return { id: createTestId(), label: 'Kitchen', kind: 'kitchen', order: 0, ...overrides };
}

export function buildProperty(overrides: Partial<PropertyFields> = {}): PropertyFields {
  return {
    name: 'Elm House',
    addressLines: ['14 Elm Street', 'Portland, OR 97205'],
    type: 'house',
    notes: '',
    spaces: [buildSpace()],
    ...overrides,
  };
}

export function buildTerm(overrides: Partial<Term> = {}): Term {
  const body = '{tenantName} may keep one cat.';
  return { id: createTestId(), title: 'Pets', body, order: 0, ...overrides };
}

export function buildTemplate(overrides: Partial<TemplateFields> = {}): TemplateFields {
  return { name: 'Pet-friendly lease', terms: [buildTerm()], ...overrides };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return { name: 'Maya Chen', phone: '+1 555 010 0142', email: 'maya@example.com', ...overrides };
}

export function buildLease(overrides: Partial<LeaseFields> = {}): LeaseFields {
  return {
    propertyId: createTestId(),
    templateId: null,
    landlord: { name: 'Sam Okafor', phone: '+1 555 010 0199', email: 'sam@example.com' },
    tenants: [buildContact()],
    startDate: '2027-03-01',
    endDate: '2028-02-29',
    rentAmount: '1250.00',
    currency: 'USD',
    rentFrequency: 'monthly',
    depositAmount: '2500.00',
    reminderDays: 30,
    terminationDate: null,
    ...overrides,
  };
}

export function buildItemPhoto(overrides: Partial<ItemPhoto> = {}): ItemPhoto {
  const takenAt = '2027-03-01T10:21:00-08:00';
  return { id: createTestId(), takenAt, timestampSource: 'camera', ...overrides };
}

export function buildInspectionItem(overrides: Partial<InspectionItem> = {}): InspectionItem {
  return {
    id: createTestId(),
    spaceId: null,
    spaceLabel: 'Kitchen',
    order: 0,
    condition: 'good',
    comment: '',
    photos: [],
    ...overrides,
  };
}

/** `{ status: 'completed' }` also sets `completedAt`. */
export function buildInspection(overrides: Partial<InspectionFields> = {}): InspectionFields {
  return {
    leaseId: createTestId(),
    type: 'moveIn',
    date: '2027-03-01',
    status: 'draft',
    completedAt: overrides.status === 'completed' ? '2027-03-01T10:48:00-08:00' : null,
    shareToken: createHexString(32),
    items: [buildInspectionItem()],
    ...overrides,
  };
}
