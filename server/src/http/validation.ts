import { idSchema } from '@doorsill/domain';
import { z } from 'zod';

import { ApiError } from './apiError';

const MAX_VALUE_LENGTH = 60;
const MAX_ISSUE_COUNT = 100;

export const idParamsSchema = z.object({ id: idSchema });

function getValueAtPath(input: unknown, path: PropertyKey[]): unknown {
  return path.reduce<unknown>((value, key) => Reflect.get(Object(value), key), input);
}

function formatValue(value: unknown): string {
  if (Array.isArray(value)) return `an array of length ${value.length}`;
  if (typeof value === 'object' && value !== null) return 'an object';
  if (typeof value !== 'string') return String(value);
  const isTooLong = value.length > MAX_VALUE_LENGTH;
  return JSON.stringify(isTooLong ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value);
}

/** Returns `input` as `schema` parses it, or throws `validation_failed`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fieldErrors: Record<string, string> = {};
  const descriptions: string[] = [];
  for (const issue of result.error.issues.slice(0, MAX_ISSUE_COUNT)) {
    const path = issue.path.join('.') || 'body';
    if (path in fieldErrors) continue;
    fieldErrors[path] = issue.message;
    const value = formatValue(getValueAtPath(input, issue.path));
    descriptions.push(`${path} is invalid (received ${value}): ${issue.message}`);
  }
  throw new ApiError('validation_failed', descriptions.join('; '), { fieldErrors });
}
