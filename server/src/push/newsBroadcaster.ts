import { HOUR_MS } from '@fairlead/domain/common/calendar';
import type { ServerContext } from '../context';
import { numberVisibleArticles, readPublicationPage } from '../news/publications';
import type { DeviceStream } from './deviceStream';
import { createPushMessage } from './pushMessages';
import { getMutedCategoriesByDevice } from './queries';
import type { StreamRegistry } from './streamRegistry';

const RETRY_DELAY_MS = 1000;
/** setTimeout overflows at 25 days, and an article can be scheduled further ahead. */
const MAX_TIMER_DELAY_MS = HOUR_MS;

/** Numbers articles as they become visible, and brings every stream up to the latest number. */
export class NewsBroadcaster {
  private latestNumber = 0;
  private lastRun = Promise.resolve();
  private isRunQueued = false;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly context: ServerContext,
    private readonly registry: StreamRegistry,
  ) {}

  isBehind(stream: DeviceStream): boolean {
    return stream.cursor < this.latestNumber;
  }

  /** Runs never overlap, and requests that arrive during one share the next. Never rejects. */
  requestBroadcast(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.runBroadcast());
    }
    return this.lastRun;
  }

  private async runBroadcast(): Promise<void> {
    const { db, logger, shutdownSignal } = this.context;
    this.isRunQueued = false;
    if (shutdownSignal.aborted) return;
    try {
      const { latestNumber, nextArticleDelayMs } = await numberVisibleArticles(db);
      this.latestNumber = latestNumber;
      this.scheduleBroadcast(Math.min(nextArticleDelayMs, MAX_TIMER_DELAY_MS));
      await this.sendPendingPages();
    } catch (error) {
      if (!shutdownSignal.aborted) logger.error({ err: error }, 'News broadcast failed');
      this.scheduleBroadcast(RETRY_DELAY_MS);
    }
  }

  private scheduleBroadcast(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.requestBroadcast(), delayMs).unref();
  }

  private async sendPendingPages(): Promise<void> {
    const { db } = this.context;
    const streams = this.registry.listStreams().filter((stream) => this.isBehind(stream));
    if (streams.length === 0) return;
    const oldestCursor = streams.reduce((oldest, { cursor }) => Math.min(oldest, cursor), Infinity);
    const page = await readPublicationPage(db, oldestCursor, this.latestNumber);
    // Read for each page, since a device may have muted a category through another server.
    const deviceIds = streams.map(({ deviceId }) => deviceId);
    const mutedByDevice = await getMutedCategoriesByDevice(db, deviceIds);
    for (const stream of streams.filter(({ cursor }) => cursor < page.lastNumber)) {
      const mutedCategories = mutedByDevice.get(stream.deviceId) ?? [];
      stream.sendNews(createPushMessage(page, stream.cursor, mutedCategories));
    }
    await this.sendPendingPages();
  }
}
