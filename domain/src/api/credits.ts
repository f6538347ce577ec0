import { z } from 'zod';

import type { Lease } from '../records/lease';
import { versionSchema } from '../records/record';

export const PRODUCT_IDS = ['credits_1', 'credits_10'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export const PRODUCT_CREDITS: Record<ProductId, number> = { credits_1: 1, credits_10: 10 };

export interface CreditTxn {
  id: string;
  userId: string;
  delta: number;
  reason: 'free' | 'purchase' | 'finalise' | 'refund';
  externalRef: string | null;
  /** For `finalise`, the property's name when the lease was finalised. */
  description: string;
  at: string;
  version: number;
}

const receiptSchema = z.object({
  platform: z.enum(['ios', 'android']),
  productId: z.enum(PRODUCT_IDS),
  /** The App Store's transaction id, or Google Play's purchase token. */
  purchaseToken: z.string().regex(/^[!-~]{1,2000}$/, 'Expected 1 to 2000 visible ASCII characters'),
});

export type Receipt = z.infer<typeof receiptSchema>;

export const purchaseRequestSchema = z.object({ receipt: receiptSchema });

export interface PurchaseResponse {
  credits: number;
}

const expectedVersionsSchema = z.object({
  lease: versionSchema,
  property: versionSchema,
  /** Null for the default template. */
  template: versionSchema.nullable().default(null),
});

export type ExpectedVersions = z.infer<typeof expectedVersionsSchema>;

export const finaliseRequestSchema = z
  .object({ expectedVersions: expectedVersionsSchema.optional() })
  .default({});

export interface FinaliseResponse {
  credits: number;
  lease: Lease;
}
