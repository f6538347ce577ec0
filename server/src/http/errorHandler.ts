import { ERROR_STATUSES } from '@doorsill/domain';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { z } from 'zod';

import { isConnectionError } from '../db/errors';
import { ApiError } from './apiError';

/** The errors with which Express and its body parser reject a request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413) {
    return new ApiError('payload_too_large', `Request body exceeds ${clientError.limit} bytes`);
  }
  if (clientError?.status === 415) {
    return new ApiError('unsupported_media_type', clientError.message);
  }
  if (clientError) {
    return new ApiError('malformed_request', `Malformed request: ${clientError.message}`);
  }
  if (isConnectionError(error)) {
    return new ApiError('database_unavailable', 'PostgreSQL is unavailable');
  }
  return new ApiError('internal_error', 'Internal server error');
}

export const handleUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
};

export const handleError: ErrorRequestHandler = (error: Error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const { code, headers, body } = convertToApiError(error);
  const status = ERROR_STATUSES[code];
  // The request logger adds `response.err` to its entry.
  if (status >= 500) response.err = error;
  response.status(status).set(headers).json(body);
};
