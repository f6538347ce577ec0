import {
  type CalendarDate,
  type Contact,
  DEFAULT_REMINDER_DAYS,
  formatAmountInput,
  getTermEndDate,
  type Lease,
  type LeaseFields,
  leaseFieldsSchema,
  parseAmountInput,
} from '@doorsill/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const EMPTY_CONTACT: Contact = { name: '', phone: '', email: '' };

const DEFAULT_TERM_MONTHS = 12;
const FALLBACK_CURRENCY = 'USD';

export type AmountFieldName = 'rentAmount' | 'depositAmount';

/** A lease with its amounts as the user typed them. */
export type LeaseFormValues = Omit<LeaseFields, AmountFieldName> & Record<AmountFieldName, string>;

export type LeaseForm = UseFormReturn<LeaseFormValues, unknown, LeaseFields>;

export function isContactEmpty(contact: Contact): boolean {
  return Object.values(contact).every((text) => text.trim() === '');
}

/** Formats "Tenant", or "Tenant 2" if there are several. */
export function formatTenantLabel(index: number, tenantCount: number): string {
  return tenantCount > 1 ? `Tenant ${index + 1}` : 'Tenant';
}

/** Parses the amounts, applies `leaseFieldsSchema`, and reports the errors of both at once. */
export const leaseFormSchema = z.custom<LeaseFormValues>().transform((values, context) => {
  function parseAmountField(fieldName: AmountFieldName) {
    const result = parseAmountInput(values[fieldName], values.currency);
    if (result.success) return result.amount;
    context.addIssue({ code: 'custom', path: [fieldName], message: result.message });
    return null;
  }

  const { data, error } = leaseFieldsSchema.safeParse({
    ...values,
    rentAmount: parseAmountField('rentAmount'),
    depositAmount: parseAmountField('depositAmount'),
  });
  error?.issues.forEach(({ path, message }) => context.addIssue({ code: 'custom', path, message }));
  return data ?? z.NEVER;
});

/** The tenants of a finalised lease are locked, so no row may become empty and be dropped. */
export const finalisedLeaseFormSchema = z
  .custom<LeaseFormValues>()
  .superRefine(({ tenants }, context) =>
    tenants.forEach((tenant, index) => {
      if (!isContactEmpty(tenant)) return;
      const message = 'A tenant without a name needs an email or a phone number';
      context.addIssue({ code: 'custom', path: ['tenants', index, 'email'], message });
    })
  )
  .pipe(leaseFormSchema);

export function createLeaseFormValues(lease: LeaseFields): LeaseFormValues {
  return {
    ...leaseFieldsSchema.parse(lease),
    rentAmount: formatAmountInput(lease.rentAmount, lease.currency),
    depositAmount: formatAmountInput(lease.depositAmount, lease.currency),
  };
}

interface PrefillSources {
  /** The lease to copy, for "Copy to new draft". */
  sourceLease: Lease | undefined;
  leases: readonly Lease[];
  propertyIds: string[];
  templateIds: string[];
  accountEmail: string;
  deviceCurrency: string | null;
  today: CalendarDate;
}

export function createNewLeaseValues(sources: PrefillSources): LeaseFormValues {
  const { sourceLease, leases, propertyIds, templateIds, today } = sources;
  // A finalised lease keeps the id of a deleted template.
  const getTemplateId = (lease?: Lease) =>
    templateIds.find((id) => id === lease?.templateId) ?? null;

  if (sourceLease) {
    const templateId = getTemplateId(sourceLease);
    return { ...createLeaseFormValues(sourceLease), templateId, terminationDate: null };
  }

  const [latestLease] = [...leases].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
  const [firstPropertyId = ''] = propertyIds;
  return {
    propertyId: propertyIds.length === 1 ? firstPropertyId : '',
    templateId: getTemplateId(latestLease),
    landlord: latestLease?.landlord ?? { ...EMPTY_CONTACT, email: sources.accountEmail },
    tenants: [EMPTY_CONTACT],
    startDate: today,
    endDate: getTermEndDate(today, DEFAULT_TERM_MONTHS),
    rentAmount: '',
    currency: latestLease?.currency ?? sources.deviceCurrency ?? FALLBACK_CURRENCY,
    rentFrequency: 'monthly',
    depositAmount: '',
    reminderDays: DEFAULT_REMINDER_DAYS,
    terminationDate: null,
  };
}
