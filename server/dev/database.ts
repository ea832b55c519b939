import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { databaseConfigSchema, parseConfigOrExit } from '../src/config.js';
import { createDataSource } from '../src/database/dataSource.js';

const DEFAULT_DATABASE_URL = 'postgres://floorsum:floorsum@127.0.0.1:5432/floorsum_dev';
const TEMPORARY_NAME_PREFIX = 'floorsum_tmp_';
const CONNECT_TIMEOUT_MS = 5000;

export const { DATABASE_URL } = parseConfigOrExit(databaseConfigSchema, {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  ...process.env,
});

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function runQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Runs one statement in the `postgres` database of the server that `databaseUrl` names. */
export function runMaintenanceQuery(databaseUrl: string, sql: string, parameters?: unknown[]) {
  return runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql, parameters);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceQuery(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rows.length > 0) return;

  // A cluster initialized under the C locale defaults to SQL_ASCII.
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

/** Returns the URL of a new, migrated database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase(): Promise<string> {
  const name = TEMPORARY_NAME_PREFIX + randomBytes(8).toString('hex');
  const databaseUrl = replaceDatabaseName(DATABASE_URL, name);
  await createDatabaseIfMissing(databaseUrl);
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    await dropTemporaryDatabase(databaseUrl);
    throw error;
  }
  return databaseUrl;
}

export async function dropTemporaryDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  if (!name.startsWith(TEMPORARY_NAME_PREFIX)) {
    throw new Error(`The database name must start with ${TEMPORARY_NAME_PREFIX}, received ${name}`);
  }
  await runMaintenanceQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`,
  );
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const dataSource = await createDataSource(databaseUrl).initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
}
