import { generateKeyPairSync } from 'node:crypto';

import { expect, it } from 'vitest';

import { loadConfig } from './config';

const PRIVATE_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});
const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://doorsill@localhost/doorsill',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Doorsill <no-reply@example.com>',
  PUBLIC_URL: 'https://api.example.com',
  PHOTO_DIRECTORY: '/var/lib/doorsill/photos',
};

const loadWith = (variables) => loadConfig({ ...REQUIRED_VARIABLES, ...variables });

it('uses the defaults for blank optional variables', () => {
  expect(loadWith({ PORT: '', TRUST_PROXY: ' ', APP_STORE_KEY_ID: '' })).toMatchObject({
    port: 3000,
    trustProxy: 0,
    appStore: undefined,
    googlePlay: undefined,
    storeTesterEmails: [],
  });
});

it.each(Object.keys(REQUIRED_VARIABLES))('requires %s', (name) => {
  expect(() => loadWith({ [name]: undefined })).toThrow(`${name} is required`);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/doorsill'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Doorsill'],
  ['PUBLIC_URL', 'api.example.com'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['APP_STORE_PRIVATE_KEY', 'AuthKey.p8'],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT', 'account.json'],
])('rejects %s=%s', (name, value) => {
  expect(() => loadWith({ [name]: value })).toThrow(`${name} must`);
});

it('omits the invalid value, which can contain a password, from the error', () => {
  expect(() => loadWith({ SMTP_URL: 'sam:secret@localhost' })).toThrow(
    new Error('Invalid configuration: SMTP_URL must be a URL such as smtps://user:password@host')
  );
});

it.each([
  ['APP_STORE_BUNDLE_ID', 'APP_STORE_PRIVATE_KEY'],
  ['GOOGLE_PLAY_PACKAGE_NAME', 'GOOGLE_PLAY_SERVICE_ACCOUNT'],
])('rejects %s without %s', (name, missingName) => {
  expect(() => loadWith({ [name]: 'com.example.doorsill' })).toThrow(`${missingName} is required`);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  const { publicUrl } = loadWith({ PUBLIC_URL: 'https://example.com/api/' });

  expect(publicUrl).toBe('https://example.com/api');
});

it('splits and normalises STORE_TESTER_EMAILS', () => {
  const { storeTesterEmails } = loadWith({ STORE_TESTER_EMAILS: 'A@Example.com, b@example.com,' });

  expect(storeTesterEmails).toEqual(['a@example.com', 'b@example.com']);
});

it('reads an App Store key whose line breaks are escaped', () => {
  const { appStore } = loadWith({
    APP_STORE_BUNDLE_ID: 'bundle',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_PRIVATE_KEY: PRIVATE_KEY.replaceAll('\n', '\\n'),
  });

  expect(appStore).toEqual({
    bundleId: 'bundle',
    issuerId: 'issuer',
    keyId: 'key',
    privateKey: PRIVATE_KEY,
  });
});

it('reads the Google Play service account from JSON', () => {
  const serviceAccount = {
    client_email: 'server@example.com',
    private_key: PRIVATE_KEY,
    token_uri: 'https://example.com/token',
  };

  const { googlePlay } = loadWith({
    GOOGLE_PLAY_PACKAGE_NAME: 'package',
    GOOGLE_PLAY_SERVICE_ACCOUNT: JSON.stringify(serviceAccount),
  });

  expect(googlePlay).toEqual({ packageName: 'package', serviceAccount });
});
