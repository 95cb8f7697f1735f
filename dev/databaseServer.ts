import type { QueryResult } from 'pg';
import { connectClient } from '../server/src/db/database';

const DEFAULT_DEV_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/fairlead_dev';

export const DEV_DATABASE_URL = String(process.env.DATABASE_URL || DEFAULT_DEV_DATABASE_URL);

/** The URL of another database on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs a statement, such as CREATE DATABASE, in the server's maintenance database. */
export async function queryDatabaseServer(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<QueryResult> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}
