import type { ErrorBody, ErrorCode } from '@doorsill/domain';

/** The request received no response from the API. */
export class NetworkError extends Error {
  readonly isTimeout: boolean;

  constructor(message: string, isTimeout = false) {
    super(message);
    this.isTimeout = isTimeout;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** The request received a response with an error status. */
export class ApiError extends Error {
  readonly status: number;
  /** Null if the response did not come from the API, such as a proxy's error page. */
  readonly body: ErrorBody | null;

  constructor(status: number, body: unknown) {
    super(`Request failed with status ${status}${isErrorBody(body) ? `: ${body.message}` : ''}`);
    this.status = status;
    this.body = isErrorBody(body) ? body : null;
  }
}

/** A write to the phone's storage failed, usually because it is full. */
export class StorageWriteError extends Error {}

export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError ? (error.body?.code ?? null) : null;
}

/** Returns the API's error if repeating the same request cannot succeed, and otherwise null. */
export function getPermanentError(error: unknown): ErrorBody | null {
  if (!(error instanceof ApiError)) return null;
  const isTransient = error.status === 401 || error.status === 429 || error.status >= 500;
  return isTransient ? null : error.body;
}
