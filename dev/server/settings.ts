import { networkInterfaces } from 'node:os';

type Environment = Record<string, string | undefined>;

const DEFAULT_PORTS = { API_PORT: 4000, METRO_PORT: 8081, INBOX_PORT: 1080, SMTP_PORT: 1025 };
const MAX_PORT = 65535;

function readPort(environment: Environment, name: keyof typeof DEFAULT_PORTS): number {
  const port = Number(environment[name]?.trim() || DEFAULT_PORTS[name]);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `${name} must be an integer from 1 to ${MAX_PORT}, received ${environment[name]}`
    );
  }
  return port;
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanHost(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Wi-Fi routers usually assign 192.168.x.x; VPNs and container bridges use the other ranges.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
}

export function loadDevSettings(environment: Environment) {
  const ports = {
    API_PORT: readPort(environment, 'API_PORT'),
    METRO_PORT: readPort(environment, 'METRO_PORT'),
    INBOX_PORT: readPort(environment, 'INBOX_PORT'),
    SMTP_PORT: readPort(environment, 'SMTP_PORT'),
  };
  const publicUrl = environment.PUBLIC_URL?.trim() || `http://${getLanHost()}:${ports.API_PORT}`;
  return { ports, publicUrl };
}
