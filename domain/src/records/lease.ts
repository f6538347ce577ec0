import { z } from 'zod';

import { LIMITS } from '../limits';
import { amountSchema, getDecimalCountMessage, hasExcessDecimals } from '../values/amount';
import { calendarDateSchema } from '../values/calendarDate';
import { contactSchema } from '../values/contact';
import { currencyCodeSchema } from '../values/currency';
import type { PropertySnapshot } from './property';
import { idSchema, type RecordMetadata, requireValidFields } from './record';
import type { Term } from './template';

export const RENT_FREQUENCIES = ['weekly', 'monthly'] as const;
export const REMINDER_DAY_OPTIONS = [7, 14, 30, 60, 90] as const;
export const DEFAULT_REMINDER_DAYS = 30;

export type RentFrequency = (typeof RENT_FREQUENCIES)[number];

/** The words after a rent amount: "$1,250 a month". */
export const RENT_PERIOD_LABELS: Record<RentFrequency, string> = {
  weekly: 'a week',
  monthly: 'a month',
};

const tenantsSchema = z
  .array(contactSchema)
  .max(LIMITS.unfilteredListLength)
  .overwrite((tenants) => tenants.filter(({ name, phone, email }) => name || phone || email))
  .max(LIMITS.tenantCount, `A lease has at most ${LIMITS.tenantCount} tenants`)
  .refine((tenants) => tenants.some(({ name }) => name !== ''), {
    error: "Enter the tenant's name",
    path: [0, 'name'],
  });

export const leaseFieldsSchema = z
  .object({
    propertyId: z.string().min(1, 'Choose a property').pipe(idSchema),
    /** Null selects `DEFAULT_TEMPLATE`. */
    templateId: idSchema.nullable(),
    landlord: contactSchema,
    tenants: tenantsSchema,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    rentAmount: amountSchema.nullable(),
    currency: currencyCodeSchema,
    rentFrequency: z.enum(RENT_FREQUENCIES),
    depositAmount: amountSchema.nullable(),
    reminderDays: z.literal(REMINDER_DAY_OPTIONS).default(DEFAULT_REMINDER_DAYS),
    terminationDate: calendarDateSchema.nullable().default(null),
  })
  .refine((lease) => lease.endDate > lease.startDate, {
    error: 'End date must be after the start date',
    path: ['endDate'],
    when: requireValidFields('startDate', 'endDate'),
  })
  .superRefine(
    (lease, context) => {
      for (const fieldName of ['rentAmount', 'depositAmount'] as const) {
        const amount = lease[fieldName];
        if (amount !== null && hasExcessDecimals(amount, lease.currency)) {
          const message = getDecimalCountMessage(lease.currency);
          context.addIssue({ code: 'custom', path: [fieldName], message, input: amount });
        }
      }
    },
    { when: requireValidFields('currency', 'rentAmount', 'depositAmount') }
  );

export type LeaseFields = z.infer<typeof leaseFieldsSchema>;

/** The fields that the server sets. All are null on a draft. */
export interface LeaseServerFields {
  finalisedAt: string | null;
  creditTxnId: string | null;
  templateSnapshot: Term[] | null;
  propertySnapshot: PropertySnapshot | null;
  reminderSentAt: string | null;
}

export type Lease = LeaseFields & LeaseServerFields & RecordMetadata;

export function listTenantNames(lease: Pick<LeaseFields, 'tenants'>): string[] {
  return lease.tenants.map(({ name }) => name).filter((name) => name !== '');
}
