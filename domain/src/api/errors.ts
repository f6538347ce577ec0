import type { RecordsByType, RecordType } from './sync';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  malformed_request: 400,
  invalid_image: 400,
  receipt_invalid: 400,
  unauthorized: 401,
  invalid_code: 401,
  no_credits: 402,
  receipt_account_mismatch: 403,
  test_purchase_not_allowed: 403,
  not_found: 404,
  version_conflict: 409,
  record_in_use: 409,
  record_deleted: 409,
  field_locked: 409,
  reference_not_found: 409,
  lease_not_finalised: 409,
  inspection_exists: 409,
  move_in_incomplete: 409,
  share_token_in_use: 409,
  photo_not_listed: 409,
  purchase_pending: 409,
  purchase_refunded: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  store_not_configured: 503,
  store_unavailable: 503,
  mail_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** Keyed by path, such as `tenants.0.email`. */
  fieldErrors?: Record<string, string>;
  /** The server's copy of the record, with `version_conflict` on a PUT. */
  record?: RecordsByType[RecordType];
}
