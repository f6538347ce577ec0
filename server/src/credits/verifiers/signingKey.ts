import { createPrivateKey, type KeyObject } from 'node:crypto';

/** `variableName` is the environment variable that `pem` comes from. */
export function parseSigningKey(pem: string, variableName: string): KeyObject {
  try {
    return createPrivateKey(pem);
  } catch (cause) {
    throw new Error(`Invalid configuration: ${variableName} has a malformed private key`, {
      cause,
    });
  }
}
