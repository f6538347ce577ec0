import path from 'node:path';

import { emailSchema } from '@doorsill/domain';
import { z } from 'zod';

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  /** Without a trailing slash. */
  publicUrl: string;
  /** An absolute path. */
  photoDirectory: string;
  port: number;
  /** The number of reverse proxies in front of the server. */
  trustProxy: number;
  appStore?: { bundleId: string; issuerId: string; keyId: string; privateKey: string };
  googlePlay?: { packageName: string; serviceAccount: z.infer<typeof serviceAccountSchema> };
  storeTesterEmails: string[];
}

const textSchema = z.string('is required');

const privateKeySchema = textSchema
  .overwrite((pem) => pem.replaceAll('\\n', '\n'))
  .startsWith('-----BEGIN PRIVATE KEY-----', 'must be a PKCS #8 key in PEM format');

const serviceAccountSchema = z.object(
  { client_email: textSchema, private_key: privateKeySchema, token_uri: z.url('must be a URL') },
  'must be a JSON object'
);

const jsonSchema = textSchema.transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('must be valid JSON');
    return z.NEVER;
  }
});

function createUrlSchema(protocol: RegExp, example: string) {
  return textSchema.refine(
    (url) => protocol.test(url) && URL.canParse(url),
    `must be a URL such as ${example}`
  );
}

function createIntegerSchema(min: number, max: number) {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const serverSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, 'postgres://user:password@host/doorsill'),
  DATABASE_POOL_SIZE: createIntegerSchema(4, 1000).default(10),
  SMTP_URL: createUrlSchema(/^smtps?:\/\//, 'smtps://user:password@host'),
  MAIL_FROM: textSchema.regex(/\S@\S/, 'must contain an email address'),
  PUBLIC_URL: createUrlSchema(/^https?:\/\/[^?#]+$/, 'https://api.example.com'),
  PHOTO_DIRECTORY: textSchema,
  PORT: createIntegerSchema(0, 65535).default(3000),
  TRUST_PROXY: createIntegerSchema(0, 10).default(0),
  STORE_TESTER_EMAILS: textSchema
    .transform((list) => list.split(/[\s,;]+/).filter((email) => email !== ''))
    .pipe(z.array(emailSchema))
    .default([]),
});

const appStoreSchema = z
  .object({
    APP_STORE_BUNDLE_ID: textSchema,
    APP_STORE_ISSUER_ID: textSchema,
    APP_STORE_KEY_ID: textSchema,
    APP_STORE_PRIVATE_KEY: privateKeySchema,
  })
  .transform((variables) => ({
    bundleId: variables.APP_STORE_BUNDLE_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: variables.APP_STORE_PRIVATE_KEY,
  }));

const googlePlaySchema = z
  .object({
    GOOGLE_PLAY_PACKAGE_NAME: textSchema,
    GOOGLE_PLAY_SERVICE_ACCOUNT: jsonSchema.pipe(serviceAccountSchema),
  })
  .transform((variables) => ({
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    serviceAccount: variables.GOOGLE_PLAY_SERVICE_ACCOUNT,
  }));

type Environment = Record<string, string | undefined>;

/** The error names variables but not their values, which contain passwords and keys. */
function parseVariables<Output>(schema: z.ZodType<Output>, variables: Environment): Output {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

/** A blank variable counts as unset. Setting one variable of a store requires all of them. */
export function loadConfig(environment: Environment): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  );
  const hasVariables = (prefix: string) =>
    Object.entries(variables).some(([name, value]) => name.startsWith(prefix) && value);
  const server = parseVariables(serverSchema, variables);
  return {
    databaseUrl: server.DATABASE_URL,
    databasePoolSize: server.DATABASE_POOL_SIZE,
    smtpUrl: server.SMTP_URL,
    mailFrom: server.MAIL_FROM,
    publicUrl: server.PUBLIC_URL.replace(/\/+$/, ''),
    photoDirectory: path.resolve(server.PHOTO_DIRECTORY),
    port: server.PORT,
    trustProxy: server.TRUST_PROXY,
    appStore: hasVariables('APP_STORE_') ? parseVariables(appStoreSchema, variables) : undefined,
    googlePlay: hasVariables('GOOGLE_PLAY_')
      ? parseVariables(googlePlaySchema, variables)
      : undefined,
    storeTesterEmails: server.STORE_TESTER_EMAILS,
  };
}
