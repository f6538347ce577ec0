import { networkInterfaces } from 'node:os';

import { describe, expect, it, vi } from 'vitest';

import { loadDevSettings } from './settings';

vi.mock('node:os', () => ({ networkInterfaces: vi.fn() }));

describe('loadDevSettings', () => {
  it.each([
    [['172.17.0.1', '192.168.1.20'], 'http://192.168.1.20:4100'],
    [['192.0.2.7'], 'http://192.0.2.7:4100'],
    [[], 'http://localhost:4100'],
  ])('with the addresses %j defaults publicUrl to %s', (addresses, expectedUrl) => {
    vi.mocked(networkInterfaces).mockReturnValue({
      lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
      en0: addresses.map((address) => ({ address, family: 'IPv4', internal: false })),
    });

    expect(loadDevSettings({ API_PORT: '4100' }).publicUrl).toBe(expectedUrl);
  });

  it('uses PUBLIC_URL when it is set', () => {
    expect(loadDevSettings({ PUBLIC_URL: 'http://localhost:4100' }).publicUrl).toBe(
      'http://localhost:4100'
    );
  });

  it.each(['http', '0', '70000'])('rejects METRO_PORT %s', (port) => {
    expect(() => loadDevSettings({ METRO_PORT: port })).toThrow('METRO_PORT must be an integer');
  });
});
