import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

import { createDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { createLogger } from '../logger';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function getAdminUrl(): string {
  const username = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${username}@localhost/postgres`;
}

export function getDatabaseUrl(name: string): string {
  const url = new URL(getAdminUrl());
  url.pathname = name;
  return url.href;
}

/** Runs `statement` on a connection to the PostgreSQL server that is outside any test database. */
export async function runAdminQuery(statement: string, values: unknown[] = []) {
  const client = new pg.Client(getAdminUrl());
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message || error.code}): install and start it, or set DATABASE_URL to a role that can create databases.`
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

async function cloneDatabase(templateName: string): Promise<TestDatabase> {
  // The run's teardown finds its databases by this prefix.
  const prefix = process.env.TEST_DATABASE_TEMPLATE ?? 'doorsill_test';
  const name = `${prefix}_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`
  );
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

export function createEmptyDatabase(): Promise<TestDatabase> {
  return cloneDatabase('template0');
}

/** Returns a migrated database: a clone of the run's template, if the run has one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  if (process.env.TEST_DATABASE_TEMPLATE) return cloneDatabase(process.env.TEST_DATABASE_TEMPLATE);
  const testDatabase = await createEmptyDatabase();
  const database = createDatabase(testDatabase.url, 2, createLogger());
  await migrateDatabase(database);
  await database.$client.end();
  return testDatabase;
}
