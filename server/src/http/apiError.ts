import type { ErrorBody, ErrorCode } from '@doorsill/domain';

interface ApiErrorOptions extends ErrorOptions, Pick<ErrorBody, 'fieldErrors' | 'record'> {
  headers?: Record<string, string>;
}

/** An error that the client receives. `cause` is only logged. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly body: ErrorBody;
  readonly headers: Record<string, string>;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.body = { code, message, fieldErrors: options.fieldErrors, record: options.record };
    this.headers = options.headers ?? {};
  }
}
