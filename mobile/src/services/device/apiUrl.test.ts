import { describe, expect, it } from 'vitest';

import { parseApiUrl } from './apiUrl';

describe('parseApiUrl', () => {
  it.each([
    ['https://api.example.com', 'https://api.example.com'],
    [' https://api.example.com/ ', 'https://api.example.com'],
    ['https://example.com:8443/api//', 'https://example.com:8443/api'],
  ])('parses %j as %j', (value, expectedUrl) => {
    expect(parseApiUrl(value)).toBe(expectedUrl);
  });

  it.each([
    undefined,
    '',
    'api.example.com',
    'http://api.example.com',
    'https://',
    'https://api.example.com?key=1',
  ])('rejects %j', (value) => {
    expect(() => parseApiUrl(value)).toThrow('API_URL must be an HTTPS base URL');
  });
});
