import { randomBytes } from 'node:crypto';
import { OperatorError } from '../server/src/command';
import { connectClient } from '../server/src/db/database';
import { startDatabaseProxy } from '../test/faults/databaseProxy';
import { DEV_DATABASE_URL, queryDatabaseServer, replaceDatabaseName } from './databaseServer';
import { prepareDevDatabase } from './devDatabase';

let databaseName: string;
let databaseUrl: string;

async function runStatement(statement: string) {
  const client = await connectClient(databaseUrl);
  const { rows } = await client.query(statement).finally(() => client.end());
  return rows;
}

beforeEach(() => {
  databaseName = `fairlead_test_${randomBytes(6).toString('hex')}`;
  databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, databaseName);
});

afterEach(() => queryDatabaseServer(DEV_DATABASE_URL, `drop database if exists ${databaseName}`));

test('creates a missing database and accepts it again once it has rows', async () => {
  await prepareDevDatabase(databaseUrl);
  await runStatement('create table notes as select 1 as id');

  await prepareDevDatabase(databaseUrl);

  expect(await runStatement('select id from notes')).toEqual([{ id: 1 }]);
});

test('marks an empty database that already exists', async () => {
  await queryDatabaseServer(DEV_DATABASE_URL, `create database ${databaseName}`);
  await prepareDevDatabase(databaseUrl);
  await runStatement('create table notes (id int)');

  await expect(prepareDevDatabase(databaseUrl)).resolves.toBeUndefined();
});

test('refuses a non-empty database that it has not marked', async () => {
  await queryDatabaseServer(DEV_DATABASE_URL, `create database ${databaseName}`);
  await runStatement('create schema billing create table invoices (id int)');

  await expect(prepareDevDatabase(databaseUrl)).rejects.toThrow(
    `Database "${databaseName}" is not empty and was not created by "npm run dev"`,
  );
});

test('reports an unreachable server with one plain message', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  proxy.disconnect();

  const error = await prepareDevDatabase(proxy.url).catch((reason) => reason);
  await proxy.close();

  expect(error).toBeInstanceOf(OperatorError);
  expect(error.message).toMatch(/^Cannot connect to PostgreSQL .* set DATABASE_URL [^\n]*$/);
});
