import type { ServerResponse } from 'node:http';
import type { PushMessage } from '@fairlead/domain/push/pushMessage';
import type { StreamEvent } from '@fairlead/domain/push/streamProtocol';

/** Unsent bytes beyond the socket's own buffer. A dropped reader reconnects and catches up. */
const MAX_BUFFERED_BYTES = 64 * 1024;

/** One open response of server-sent events. Its shipment ids exist only here, in memory. */
export class DeviceStream {
  /** The last publication number that has been sent. */
  cursor = 0;

  constructor(
    private readonly response: ServerResponse,
    readonly deviceId: string,
    readonly shipmentIds: string[],
  ) {
    response.writeHead(200, {
      'Content-Type': 'text/event-stream',
      // These keep the compression middleware and nginx from buffering events.
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
    });
  }

  sendNews(message: PushMessage): void {
    this.cursor = message.cursor;
    this.sendEvent({ type: 'news', message });
  }

  sendShipmentChanges(shipmentIds: string[]): void {
    if (shipmentIds.length > 0) this.sendEvent({ type: 'shipments', shipmentIds });
  }

  sendHeartbeat(): void {
    this.write(':\n\n');
  }

  end(): void {
    this.response.end();
  }

  private sendEvent(event: StreamEvent): void {
    this.write(`data: ${JSON.stringify(event)}\n\n`);
  }

  private write(text: string): void {
    if (this.response.writableEnded) return;
    if (this.response.writableLength > MAX_BUFFERED_BYTES) this.response.destroy();
    else this.response.write(text);
  }
}
