import { Client, DatabaseError, escapeIdentifier, escapeLiteral } from 'pg';
import { OperatorError } from '../server/src/command';
import { connectClient } from '../server/src/db/database';
import { queryDatabaseServer } from './databaseServer';

/** A comment on the database, so that restoring a dump into another one does not copy it. */
const DEV_DATABASE_MARKER = 'Fairlead development database';
const UNDEFINED_DATABASE_CODE = '3D000';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

const DATABASE_STATE_QUERY = `
  select
    shobj_description(oid, 'pg_database') as comment,
    not exists (
      select from pg_class join pg_namespace on pg_namespace.oid = relnamespace
      where nspname <> 'information_schema' and nspname !~ '^pg_'
    ) as "isEmpty"
  from pg_database
  where datname = current_database()`;

function hasErrorCode(error: unknown, code: string): error is DatabaseError {
  return error instanceof DatabaseError && error.code === code;
}

async function connectOrCreateDatabase(databaseUrl: string, quotedName: string): Promise<Client> {
  try {
    return await connectClient(databaseUrl);
  } catch (error) {
    if (!hasErrorCode((error as Error).cause, UNDEFINED_DATABASE_CODE)) throw error;
    await queryDatabaseServer(databaseUrl, `create database ${quotedName}`);
    return connectClient(databaseUrl);
  }
}

async function markDatabase(client: Client, quotedName: string): Promise<void> {
  const { rows } = await client.query<{ comment: string | null; isEmpty: boolean }>(
    DATABASE_STATE_QUERY,
  );
  const { comment, isEmpty } = rows[0]!;
  if (comment === DEV_DATABASE_MARKER) return;
  if (!isEmpty) {
    throw new OperatorError(
      `Database ${quotedName} is not empty and was not created by "npm run dev", so nothing was ` +
        'written to it. Set DATABASE_URL to a new or empty database.',
    );
  }
  await client.query(`comment on database ${quotedName} is ${escapeLiteral(DEV_DATABASE_MARKER)}`);
}

/** Creates and marks the database if it is missing or empty. Throws if it may hold real data. */
export async function prepareDevDatabase(databaseUrl: string): Promise<void> {
  const quotedName = escapeIdentifier(new Client(databaseUrl).database ?? '');
  try {
    const client = await connectOrCreateDatabase(databaseUrl, quotedName);
    await markDatabase(client, quotedName).finally(() => client.end());
  } catch (error) {
    if (!hasErrorCode(error, INSUFFICIENT_PRIVILEGE_CODE)) throw error;
    throw new OperatorError(
      `Cannot prepare database ${quotedName} (${error.message}). ` +
        'Set DATABASE_URL to a user who owns it or may create databases.',
    );
  }
}
