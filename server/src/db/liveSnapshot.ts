import { setTimeout as sleep } from 'node:timers/promises';
import { getTableName, type Table } from 'drizzle-orm';
import type { ServerContext } from '../context';

/** The `notify_table_changed` trigger function sends the table's name on this channel. */
const TABLE_CHANGED_CHANNEL = 'table_changed';
const RETRY_DELAY_MS = 1000;

export interface LiveSnapshot<Value> {
  readonly current: Value;
}

/** Calls `handleChange` after each committed write to one of `tables`, and after a reconnection. */
export async function watchTables(
  { changes }: ServerContext,
  tables: Table[],
  handleChange: () => void,
): Promise<void> {
  const tableNames = new Set<string>(tables.map(getTableName));
  changes.onReconnect(handleChange);
  await changes.subscribe(TABLE_CHANGED_CHANNEL, (tableName) => {
    if (tableNames.has(tableName)) handleChange();
  });
}

/**
 * Holds the result of `loadValue` in memory and loads it again when one of `tables` changes.
 * Requests read the previous value until the next is complete, so a rebuild leaves no gap.
 */
export async function createLiveSnapshot<Value>(
  context: ServerContext,
  tables: Table[],
  loadValue: () => Promise<Value>,
): Promise<LiveSnapshot<Value>> {
  let isStale = false;
  let isLoading = true;

  async function reloadWhileStale(): Promise<void> {
    isLoading = true;
    while (isStale && !context.shutdownSignal.aborted) {
      isStale = false;
      try {
        snapshot.current = await loadValue();
      } catch (error) {
        context.logger.error({ err: error }, 'Snapshot reload failed');
        isStale = true;
        await sleep(RETRY_DELAY_MS, undefined, { ref: false });
      }
    }
    isLoading = false;
  }

  // Watching starts first, so that a write during the initial load is not missed.
  await watchTables(context, tables, () => {
    isStale = true;
    if (!isLoading) void reloadWhileStale();
  });
  const snapshot = { current: await loadValue() };
  void reloadWhileStale();
  return snapshot;
}
