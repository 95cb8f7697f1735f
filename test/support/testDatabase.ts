import { randomBytes } from 'node:crypto';
import {
  DEV_DATABASE_URL,
  queryDatabaseServer,
  replaceDatabaseName,
} from '../../dev/databaseServer';
import { closeDatabase, openDatabase } from '../../server/src/db/database';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** A new, migrated database on the development server. The development database is not touched. */
export async function createTestDatabase() {
  const name = `fairlead_test_${randomBytes(6).toString('hex')}`;
  await queryDatabaseServer(DEV_DATABASE_URL, `create database ${name}`);
  const url = replaceDatabaseName(DEV_DATABASE_URL, name);
  const db = await openDatabase(url);
  return {
    url,
    db,
    /** Runs SQL as staff do in their console, and returns the rows. */
    query: async (statement: string, values?: unknown[]) =>
      (await db.$client.query(statement, values)).rows,
    drop: async () => {
      await closeDatabase(db);
      await queryDatabaseServer(DEV_DATABASE_URL, `drop database ${name} with (force)`);
    },
  };
}
