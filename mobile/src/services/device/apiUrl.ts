import { z } from 'zod';

// Request paths are appended to the URL, so it has no query or fragment.
const apiUrlSchema = z.url().regex(/^https:\/\/[^?#]+$/i);

/** Returns `value` without a trailing slash. Throws unless it is HTTPS, as release builds need. */
export function parseApiUrl(value: unknown): string {
  const result = apiUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(
      `API_URL must be an HTTPS base URL such as https://api.example.com, but is ${JSON.stringify(value)}. ` +
        'Set it in mobile/.env, then run `npx expo prebuild --clean`.'
    );
  }
  return result.data.replace(/\/+$/, '');
}
