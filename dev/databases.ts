import { randomBytes } from 'node:crypto';

import { config } from 'dotenv';
import pg from 'pg';

config({ path: new URL('../.env', import.meta.url) });

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';
const ALREADY_EXISTS = '42P04';

export class DatabaseUnreachable extends Error {
  constructor(cause: unknown) {
    const { host, username } = new URL(SERVER_URL);
    const reason = (cause instanceof Error && cause.message) || 'nothing answered';
    super(
      `Rumfa could not create its database on PostgreSQL at ${host} as "${username}" (${reason}).\n` +
        'Start PostgreSQL, then set DATABASE_URL, in the environment or in .env, to the address of a ' +
        'role that may create databases, such as postgres://postgres:postgres@localhost:5432/postgres.',
    );
  }
}

async function onServer(statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: SERVER_URL, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the named database unless it exists, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  try {
    await onServer(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    const exists = error instanceof pg.DatabaseError && error.code === ALREADY_EXISTS;
    if (!exists) throw new DatabaseUnreachable(error);
  }
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

export function dropDatabase(name: string): Promise<void> {
  return onServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `rumfa_scratch_${randomBytes(6).toString('hex')}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}
