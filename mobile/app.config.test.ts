import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import createAppConfig, { BASE_CONFIG } from './app.config';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

function createProjectRoot(...directoryNames) {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'doorsill-config-'));
  onTestFinished(() => rmSync(projectRoot, { recursive: true }));
  directoryNames.forEach((name) => mkdirSync(path.join(projectRoot, name)));
  return projectRoot;
}

describe('createAppConfig', () => {
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it('needs no API_URL where there is no native project', () => {
    vi.stubEnv('API_URL', undefined);

    expect(createAppConfig({ projectRoot: createProjectRoot() })).toBe(BASE_CONFIG);
  });

  it.each(['android', 'ios'])('requires API_URL beside an %s project', (directoryName) => {
    vi.stubEnv('API_URL', undefined);
    const projectRoot = createProjectRoot(directoryName);

    expect(() => createAppConfig({ projectRoot })).toThrow('API_URL must be an HTTPS base URL');
  });

  it('rejects an API_URL that is not HTTPS', () => {
    vi.stubEnv('API_URL', 'http://api.example.com');
    const projectRoot = createProjectRoot();

    expect(() => createAppConfig({ projectRoot })).toThrow('API_URL must be an HTTPS base URL');
  });

  it.each(['mobile', 'dev'])('has five images whose paths resolve from %s/', (workspace) => {
    const projectRoot = path.join(import.meta.dirname, '..', workspace);
    const imagePaths = JSON.stringify(BASE_CONFIG).match(/[^"]+\.png/g);

    const existingPaths = imagePaths.filter((image) => existsSync(path.join(projectRoot, image)));

    expect(existingPaths).toHaveLength(5);
  });
});

describe('the introspected native config', () => {
  let config, infoPlist, android, manifest;

  beforeAll(async () => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
      {
        cwd: import.meta.dirname,
        env: {
          ...process.env,
          API_URL: 'https://api.example.com/',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_NO_DOTENV: '1',
        },
      }
    );
    config = JSON.parse(stdout);
    ({
      android,
      ios: { infoPlist },
    } = config._internal.modResults);
    ({ manifest } = android.manifest);
  });

  it('carries the API URL for expo-constants', () => {
    expect(config.extra.apiUrl).toBe('https://api.example.com');
  });

  it('has the same application id on both platforms', () => {
    expect(config).toMatchObject({
      ios: { bundleIdentifier: 'com.doorsill.app' },
      android: { package: 'com.doorsill.app' },
    });
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'explains %s by its use',
    (key) => {
      expect(infoPlist[key]).toMatch(/^Doorsill .+ inspection\.$/);
    }
  );

  it('has no microphone permission on iOS', () => {
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it('removes the microphone permission on Android', () => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.RECORD_AUDIO', 'tools:node': 'remove' },
    });
  });

  it('declares the tel scheme on iOS', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['tel']);
  });

  it('declares the tel scheme on Android', () => {
    expect(manifest.queries.flatMap(({ intent }) => intent)).toContainEqual({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'tel' } }],
    });
  });

  it('enforces HTTPS on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('disables Android backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('raises the size limit of AsyncStorage on Android', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  it('follows the system colour scheme on iOS', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it.each([
    ['colors', '#F6F8FB'],
    ['colorsNight', '#0F172A'],
  ])('sets the splash background in Android’s %s to %s', (resourceName, expectedColor) => {
    expect(android[resourceName].resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: expectedColor,
    });
  });
});
