import type { RandomSource } from '../device/types';
import type { JsonStorage } from './jsonStorage';

/** The version of every stored format. Raise it together with a migration in `openInstallation`. */
const SCHEMA_VERSION = 1;
const INSTALLATION_KEY = 'installation';

interface Installation {
  schemaVersion: number;
  clientId: string;
}

/** Reads the installation's identity, and creates it at the first launch. */
export async function openInstallation(
  storage: JsonStorage,
  random: RandomSource
): Promise<Installation> {
  const stored = await storage.readValue<Installation>(INSTALLATION_KEY);
  if (stored === null) {
    const installation = { schemaVersion: SCHEMA_VERSION, clientId: random.createUuid() };
    await storage.writeValue(INSTALLATION_KEY, installation);
    return installation;
  }
  if (stored.schemaVersion !== SCHEMA_VERSION) {
    throw new Error(`Stored schemaVersion is ${stored.schemaVersion}, expected ${SCHEMA_VERSION}`);
  }
  return stored;
}
