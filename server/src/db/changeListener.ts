import { EventEmitter } from 'node:events';
import { Client, escapeIdentifier } from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS } from './connectionPool';

const RECONNECT_DELAY_MS = 250;
const HEARTBEAT_INTERVAL_MS = 2000;
const HEARTBEAT_TIMEOUT_MS = 8000;

/** PostgreSQL LISTEN on a dedicated connection that reconnects by itself. */
export class ChangeListener {
  private readonly notifications = new EventEmitter().setMaxListeners(0);
  private readonly reconnectHandlers: (() => void)[] = [];
  private client?: Client;
  private timer?: NodeJS.Timeout;
  private isListening = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
    private readonly handleConnectionLoss: () => void,
  ) {}

  /** While false, notifications are being missed and in-memory data may be stale. */
  get isConnected(): boolean {
    return this.isListening;
  }

  async subscribe(channel: string, handlePayload: (payload: string) => void): Promise<void> {
    this.notifications.on(channel, handlePayload);
    if (this.isListening) await this.client?.query(`listen ${escapeIdentifier(channel)}`);
  }

  /** `catchUp` runs after each reconnection, to read what changed in between. */
  onReconnect(catchUp: () => void): void {
    this.reconnectHandlers.push(catchUp);
  }

  async connect(): Promise<void> {
    const client = new Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: HEARTBEAT_TIMEOUT_MS,
    });
    const handleError = (error: unknown): void => this.scheduleReconnect(client, error);
    this.client = client;
    client.on('error', handleError);
    client.on('notification', ({ channel, payload }) => this.notifications.emit(channel, payload));
    try {
      await client.connect();
      for (const channel of this.notifications.eventNames()) {
        await client.query(`listen ${escapeIdentifier(String(channel))}`);
      }
    } catch (error) {
      handleError(error);
    }
    if (this.client !== client) return;

    this.isListening = true;
    // A connection that a firewall dropped stays silent until something is sent on it.
    this.timer = setInterval(() => {
      client.query('select 1').catch(handleError);
    }, HEARTBEAT_INTERVAL_MS);
    for (const catchUp of this.reconnectHandlers) catchUp();
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    this.isListening = false;
    clearTimeout(this.timer);
    await client?.end();
  }

  private scheduleReconnect(failedClient: Client, error: unknown): void {
    if (this.client !== failedClient) return;
    if (this.isListening) {
      this.logger.warn({ err: error }, 'Database connection lost');
      this.handleConnectionLoss();
    }
    void this.close();
    this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
