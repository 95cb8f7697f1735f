import type { Router } from 'express';
import type { Logger } from 'pino';
import type { ChangeListener } from './db/changeListener';
import type { Database } from './db/database';
import type { Settings } from './settings';

/** What every feature router receives. */
export interface ServerContext {
  db: Database;
  changes: ChangeListener;
  settings: Settings;
  logger: Logger;
  /** Aborts when shutdown begins: features stop their timers and end their streams. */
  shutdownSignal: AbortSignal;
}

export type RouterFactory = (context: ServerContext) => Router | Promise<Router>;
