import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client } from 'pg';
import { OperatorError } from '../command';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { CONNECTION_TIMEOUT_MS, ConnectionPool, ignoreConnectionError } from './connectionPool';

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: ConnectionPool };

/** The pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', ignoreConnectionError);
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        'Start the database server, or set DATABASE_URL to its address, user and password.',
      { cause: error },
    );
  }
}

async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // Drizzle takes no lock of its own. This one is released when the connection ends.
    await client.query(`select pg_advisory_lock(hashtext('fairlead_migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

/** Migrates the database and opens a connection pool to it. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  await applyMigrations(databaseUrl);
  const pool = new ConnectionPool(databaseUrl);
  const db = drizzle(pool, DRIZZLE_CONFIG);
  // Drizzle's own method never returns the connection to the pool when BEGIN fails.
  db.transaction = async (runQueries, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(runQueries, config);
    } finally {
      client.release();
    }
  };
  return db;
}

export async function closeDatabase(db: Database): Promise<void> {
  await db.$client.end();
}
