import { Socket } from 'node:net';
import { Pool } from 'pg';

export const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
/** PostgreSQL then releases the locks of a process that froze or lost its network mid-import. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** A lost connection also rejects its query. Without a listener the event would end the process. */
export function ignoreConnectionError(): void {}

export class ConnectionPool extends Pool {
  private readonly sockets = new Set<Socket>();

  constructor(databaseUrl: string) {
    super({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      stream: () => this.createSocket(),
    });
    this.on('error', ignoreConnectionError);
    this.on('connect', (client) => client.on('error', ignoreConnectionError));
  }

  /** Rejects the queries in progress, which would otherwise fill the pool after a silent outage. */
  destroyConnections(): void {
    for (const socket of this.sockets) socket.destroy();
  }

  private createSocket(): Socket {
    const socket = new Socket();
    this.sockets.add(socket);
    return socket.once('close', () => this.sockets.delete(socket));
  }
}
