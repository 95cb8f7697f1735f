import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connectClient } from '../../server/src/db/database';
import {
  createSourceServerArguments,
  IMPORT_COMMAND_ARGUMENTS,
  spawnNode,
  startServerProcess,
} from '../support/childProcesses';
import { createTestDatabase } from '../support/testDatabase';
import { waitUntil } from '../support/waitUntil';
import { startDatabaseProxy } from './databaseProxy';

const SERVER_ARGUMENTS = createSourceServerArguments('server/src/main.ts');
const WRITE_LOCK_NAME = 'blocked_write';

export type FaultEnvironment = Awaited<ReturnType<typeof createFaultEnvironment>>;

/** A database for one test, with the processes and locks on it. `dispose` removes them all. */
export async function createFaultEnvironment() {
  const database = await createTestDatabase();
  const cleanupTasks: (() => Promise<unknown>)[] = [database.drop];

  async function startServer(databaseUrl = database.url) {
    const server = await startServerProcess(SERVER_ARGUMENTS, { DATABASE_URL: databaseUrl });
    cleanupTasks.push(() => server.kill('SIGKILL'));
    return server;
  }

  async function startImporter(kind: string, content: string, databaseUrl = database.url) {
    const directory = await mkdtemp(path.join(tmpdir(), 'fairlead-test-'));
    cleanupTasks.push(() => rm(directory, { recursive: true }));
    const filePath = path.join(directory, kind);
    await writeFile(filePath, content);
    const importer = spawnNode([...IMPORT_COMMAND_ARGUMENTS, kind, filePath], {
      DATABASE_URL: databaseUrl,
    });
    cleanupTasks.push(() => importer.kill('SIGKILL'));
    return importer;
  }

  async function startProxy() {
    const proxy = await startDatabaseProxy(database.url);
    cleanupTasks.push(proxy.close);
    return proxy;
  }

  async function holdAdvisoryLock(lockName: string) {
    const client = await connectClient(database.url);
    cleanupTasks.push(() => client.end());
    await client.query('select pg_advisory_lock(hashtext($1))', [lockName]);
    return { release: () => client.query('select pg_advisory_unlock_all()') };
  }

  /** Until `release`, a transaction stops right after it has inserted into `tableName`. */
  async function blockAfterInsert(tableName: string) {
    await database.query(`
      create function wait_for_release() returns trigger language plpgsql as $$
      begin
        perform pg_advisory_xact_lock_shared(hashtext('${WRITE_LOCK_NAME}'));
        return null;
      end $$;
      create trigger wait_for_release after insert on ${tableName}
        execute function wait_for_release()`);
    return holdAdvisoryLock(WRITE_LOCK_NAME);
  }

  function waitForSessionCount(condition: string, expectedCount: number) {
    return waitUntil(async () => {
      const sessions = await database.query(`
        select from pg_stat_activity
        where datname = current_database() and backend_type = 'client backend' and ${condition}`);
      expect(sessions).toHaveLength(expectedCount);
    }, 45_000);
  }

  return {
    database,
    startServer,
    startImporter,
    startProxy,
    holdAdvisoryLock,
    blockAfterInsert,
    waitForBlockedSessions: (count: number) =>
      waitForSessionCount(`wait_event_type = 'Lock'`, count),
    waitForWritesToEnd: () => waitForSessionCount('backend_xid is not null', 0),
    dispose: async () => {
      for (const task of cleanupTasks.reverse()) await task();
    },
  };
}
