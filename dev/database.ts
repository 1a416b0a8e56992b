import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@localhost/kitwarden_dev`;

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

/** The URL of another database on the server that `DATABASE_URL` names. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAdminQuery(
  text: string,
  values: string[] = [],
): Promise<unknown[]> {
  const client = new Client(getSiblingDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}): start it, or set DATABASE_URL.`,
    );
  }
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const existing = await runAdminQuery(
    'select from pg_database where datname = $1',
    [name],
  );
  if (existing.length === 0) {
    await runAdminQuery(
      `create database ${escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    `drop database ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
