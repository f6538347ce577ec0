import type { TemplateFields } from '../records/template';

const TERMS = [
  {
    title: 'Parties',
    body: 'This agreement is between {landlordName} (the Landlord) and {tenantName} (the Tenant).',
  },
  {
    title: 'Property',
    body: 'The Landlord lets the home at {propertyAddress} (the Property) to the Tenant, with the fixtures and furnishings that are in it on the first day of the lease.',
  },
  {
    title: 'Term',
    body: 'The lease starts on {startDate} and ends on {endDate}. It continues after that date only if both parties agree in writing or the law says that it does.',
  },
  {
    title: 'Rent',
    body: 'The rent is {rentAmount}, paid {rentFrequency} in advance. The first payment is due on the day that the lease starts. The rent stays the same for the whole term unless both parties agree otherwise in writing.',
  },
  {
    title: 'Late payment',
    body: 'The Tenant tells the Landlord promptly if a payment will be late. The Landlord may charge interest or a fee on overdue rent only as far as the law allows. Accepting a late payment does not change when later payments are due.',
  },
  {
    title: 'Deposit',
    body: 'The Tenant pays a deposit of {depositAmount} before moving in. The Landlord holds it as the law requires.\n\nWhen the lease ends, the Landlord returns the deposit within the time that the law allows, less unpaid rent and the reasonable cost of damage beyond normal wear, with a written list of any deductions.',
  },
  {
    title: 'Joint liability',
    body: 'If the Tenant is more than one person, each of them is responsible, alone and together, for the whole rent and for every other duty in this agreement.',
  },
  {
    title: 'Occupants and use',
    body: 'The Property is a private home for the Tenant and their dependants. Anyone else needs the Landlord’s written consent to live there. The Tenant and their guests do not use the Property for anything unlawful and do not disturb the neighbours.',
  },
  {
    title: 'Utilities',
    body: 'The Tenant pays for the electricity, gas, water, internet and other services used at the Property during the lease, and any local tax that the law puts on occupants, unless the parties agree otherwise in writing.',
  },
  {
    title: 'Repairs',
    body: 'The Landlord keeps the Property safe and fit to live in, and repairs the structure, plumbing, heating, wiring and supplied appliances within a reasonable time.\n\nThe Tenant keeps the Property clean, reports faults promptly, leaves smoke and carbon monoxide alarms working, and pays for damage that they or their guests cause beyond normal wear.',
  },
  {
    title: 'Condition reports',
    body: 'The Landlord records the condition of the Property at move-in and at move-out, and gives the Tenant a copy of each report. The Tenant may attend both inspections, and may send written corrections within 7 days of receiving a report.',
  },
  {
    title: 'Alterations',
    body: 'The Tenant does not paint, alter or add to the Property without the Landlord’s written consent. The Landlord does not refuse an adjustment that the law requires for a person with a disability.',
  },
  {
    title: 'Entry',
    body: 'The Landlord may enter the Property at a reasonable hour to inspect it, repair it or show it, after giving at least 24 hours’ notice, or longer if the law requires. In an emergency the Landlord may enter without notice.',
  },
  {
    title: 'Pets',
    body: 'The Tenant keeps no pet at the Property without the Landlord’s written consent, which the Landlord does not refuse unreasonably. This term does not apply to an assistance animal that the law protects.',
  },
  {
    title: 'Smoking',
    body: 'No one smokes or vapes inside the Property or in any shared indoor area.',
  },
  {
    title: 'Subletting',
    body: 'The Tenant does not sublet any part of the Property, offer it for short stays or transfer this agreement without the Landlord’s written consent.',
  },
  {
    title: 'Insurance',
    body: 'The Landlord is responsible for insuring the building and the Landlord’s own belongings. That insurance does not cover the Tenant’s belongings, which the Tenant may insure separately.',
  },
  {
    title: 'Keys',
    body: 'The Tenant receives keys at move-in and returns every key and copy at move-out. The Tenant pays the reasonable cost of replacing a lost key, and changes a lock only with the Landlord’s consent or where the law allows.',
  },
  {
    title: 'Ending the lease',
    body: 'The lease ends early only if both parties agree in writing, or on the grounds and with the notice that the law sets.\n\nWhen the lease ends, the Tenant removes their belongings, gives a forwarding address and leaves the Property as it was at move-in, apart from normal wear.',
  },
  {
    title: 'Notices',
    body: 'A notice under this agreement is given in writing: by hand, by post or, where the law allows, by email. Each party tells the other promptly when their contact details change.',
  },
  {
    title: 'Governing law',
    body: 'The law of the place where the Property is located governs this agreement. Nothing in it takes away a right that the law gives either party. If a term cannot be enforced, the other terms still apply.',
  },
  {
    title: 'Entire agreement',
    body: 'This document and its attachments are the whole agreement between the parties. A change counts only if it is in writing and signed by both.',
  },
];

/** The built-in, read-only template. A lease selects it with `templateId: null`. */
export const DEFAULT_TEMPLATE: TemplateFields = {
  name: 'Standard residential lease',
  terms: TERMS.map((term, index) => ({
    id: `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`,
    ...term,
    order: index,
  })),
};
