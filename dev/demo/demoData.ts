import { randomUUID } from 'node:crypto';

import {
  assignOrder,
  type Contact,
  DEFAULT_TEMPLATE,
  type PropertyFields,
  type Space,
  type SpaceKind,
  type TemplateFields,
} from '@doorsill/domain';

import {
  type DemoInspection,
  ELM_HOUSE_INSPECTIONS,
  MILL_LANE_INSPECTIONS,
} from './demoInspections';

export interface DemoLease {
  tenants: Contact[];
  /** Days from today to the start of the 12-month term. */
  startDayOffset: number;
  terminationDayOffset?: number;
  rentAmount: string;
  depositAmount: string;
  isDraft?: boolean;
  allowsPets?: boolean;
  inspections?: DemoInspection[];
}

function createSpaces(kindsByLabel: Record<string, SpaceKind>): Space[] {
  return assignOrder(
    Object.entries(kindsByLabel).map(([label, kind]) => ({ id: randomUUID(), label, kind }))
  );
}

export const DEMO_LANDLORD: Contact = {
  name: 'Sam Carter',
  phone: '+1 217 555 0100',
  email: 'sam@example.com',
};

const PETS_TERM_BODY =
  '{tenantName} may keep one cat or one small dog at the Property, and pays for any damage that it causes.';

export const PET_FRIENDLY_TEMPLATE: TemplateFields = {
  name: 'Pet-friendly lease',
  terms: DEFAULT_TEMPLATE.terms.map((term) => ({
    ...term,
    id: randomUUID(),
    body: term.title === 'Pets' ? PETS_TERM_BODY : term.body,
  })),
};

export const DEMO_PROPERTIES: (PropertyFields & { leases: DemoLease[] })[] = [
  {
    name: 'Elm House',
    addressLines: ['14 Elm Road', 'Springfield'],
    type: 'house',
    notes: 'The stopcock is under the kitchen sink. Bins go out on Tuesdays.',
    spaces: createSpaces({
      Kitchen: 'kitchen',
      'Living room': 'livingRoom',
      Bathroom: 'bathroom',
      'Bedroom 1': 'bedroom',
      'Bedroom 2': 'bedroom',
      'Bedroom 3': 'bedroom',
      Garage: 'garage',
    }),
    leases: [
      {
        tenants: [
          { name: 'Maya Okafor', phone: '+1 217 555 0142', email: 'maya@example.com' },
          { name: 'Tom Okafor', phone: '+1 217 555 0143', email: 'tom@example.com' },
        ],
        startDayOffset: -340,
        rentAmount: '1850.00',
        depositAmount: '2100.00',
        inspections: ELM_HOUSE_INSPECTIONS,
      },
    ],
  },
  {
    name: 'Harbour Studio',
    addressLines: ['3 Quay Street', 'Springfield'],
    type: 'studio',
    notes: '',
    spaces: createSpaces({ 'Main room': 'livingRoom', Bathroom: 'bathroom' }),
    leases: [
      {
        tenants: [{ name: 'Hannah Weiss', phone: '+1 217 555 0171', email: 'hannah@example.com' }],
        startDayOffset: -420,
        terminationDayOffset: -150,
        rentAmount: '925.00',
        depositAmount: '925.00',
      },
      {
        tenants: [{ name: 'José Álvarez', phone: '', email: 'jose@example.com' }],
        startDayOffset: -128,
        rentAmount: '975.00',
        depositAmount: '975.00',
      },
    ],
  },
  {
    name: 'Mill Lane, Flat 2',
    addressLines: ['8 Mill Lane', 'Springfield'],
    type: 'apartment',
    notes: 'Parking bay 2. The meters are in the hall cupboard.',
    spaces: createSpaces({
      Kitchen: 'kitchen',
      Bathroom: 'bathroom',
      Bedroom: 'bedroom',
      'Living room': 'livingRoom',
      Hall: 'other',
    }),
    leases: [
      {
        tenants: [{ name: 'Daniel Brooks', phone: '+1 217 555 0118', email: 'daniel@example.com' }],
        startDayOffset: -371,
        rentAmount: '1200.00',
        depositAmount: '1400.00',
        inspections: MILL_LANE_INSPECTIONS,
      },
      {
        tenants: [{ name: 'Priya Nair', phone: '+1 217 555 0164', email: 'priya@example.com' }],
        startDayOffset: 53,
        rentAmount: '1250.00',
        depositAmount: '1500.00',
        isDraft: true,
        allowsPets: true,
      },
    ],
  },
];
