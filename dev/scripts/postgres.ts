import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { readEnvironment } from './environment';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE_CODE = '3D000';

/** Returns `DATABASE_URL`, or else a local server's address, by its socket if there is one. */
export function getDevDatabaseUrl(): string {
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  const localUrl = `postgres://${encodeURIComponent(userInfo().username)}@localhost/guidetally_dev`;
  return (
    readEnvironment().DATABASE_URL ||
    (socketDirectory ? `${localUrl}?host=${socketDirectory}` : localUrl)
  );
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

export async function runSql<Row extends object>(
  databaseUrl: string,
  sql: string,
  params: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, params)).rows;
  } finally {
    await client.end();
  }
}

function describeConnectionFailure(databaseUrl: string, error: NodeJS.ErrnoException): Error {
  const url = new URL(databaseUrl);
  url.password &&= '***';
  return new Error(
    `Cannot use PostgreSQL at ${url.href} (${error.message || error.code}).\n` +
      'Start PostgreSQL, or set DATABASE_URL in the environment or in .env, for a role that may create databases:\n' +
      '  DATABASE_URL=postgres://user:password@localhost:5432/guidetally_dev',
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await runSql(databaseUrl, 'SELECT 1')
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      return runSql(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    })
    .catch((error: NodeJS.ErrnoException) => {
      throw describeConnectionFailure(databaseUrl, error);
    });
}

/** Creates an empty database on the development server, for a test or a benchmark. */
export async function createTemporaryDatabase() {
  const name = `guidetally_tmp_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () => runSql(replaceDatabaseName(url, 'postgres'), `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
