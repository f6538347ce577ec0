import type { Request, RequestHandler, Response } from 'express';

import { resumeSession } from '../auth/sessions';
import type { Database } from '../db/database';
import { ApiError } from './apiError';

export function getBearerToken(request: Request): string {
  const [, token] = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  if (!token) throw new ApiError('unauthorized', 'Authorization header has no bearer token');
  return token;
}

export function requireSession(database: Database): RequestHandler {
  return async (request, response, next) => {
    response.locals.userId = await resumeSession(database, getBearerToken(request));
    response.set('Cache-Control', 'no-store');
    next();
  };
}

/** Returns the caller's user id, in a route that is mounted after `requireSession`. */
export function getUserId(response: Response): string {
  const userId: unknown = response.locals.userId;
  if (typeof userId !== 'string') throw new Error('getUserId was called before requireSession');
  return userId;
}
