/** Databases on the PostgreSQL server of `DATABASE_URL`. The database that it names is not touched. */
import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = `/${databaseName}`;
  return url.toString();
}

export async function runSql<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its address. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const serverUrl = buildDatabaseUrl('postgres');
  const matches = await runSql(
    serverUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (matches.length === 0) {
    await runSql(
      serverUrl,
      `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
  return buildDatabaseUrl(databaseName);
}

export async function createTemporaryDatabase() {
  const databaseName = `porchnote_test_${randomUUID().replaceAll('-', '')}`;
  return {
    databaseUrl: await ensureDatabase(databaseName),
    dropDatabase: () =>
      runSql(
        buildDatabaseUrl('postgres'),
        `DROP DATABASE ${databaseName} WITH (FORCE)`,
      ),
  };
}
