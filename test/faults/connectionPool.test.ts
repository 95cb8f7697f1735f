import { sql } from 'drizzle-orm';
import { closeDatabase, openDatabase } from '../../server/src/db/database';
import { createFaultEnvironment, type FaultEnvironment } from './faultEnvironment';

let environment: FaultEnvironment;
beforeEach(async () => {
  environment = await createFaultEnvironment();
});
afterEach(() => environment.dispose());

test('a transaction whose BEGIN fails releases its connection', async () => {
  const proxy = await environment.startProxy();
  const db = await openDatabase(proxy.url);
  await db.execute(sql`select 1`);
  proxy.disconnect();

  await expect(db.transaction(async () => {})).rejects.toThrow('begin');

  expect(db.$client.totalCount).toBe(0);
  await closeDatabase(db);
});

test('PostgreSQL is told to end a transaction that its client has abandoned', async () => {
  expect(await environment.database.query('show idle_in_transaction_session_timeout')).toEqual([
    { idle_in_transaction_session_timeout: '1min' },
  ]);
});
