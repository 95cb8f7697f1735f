import {
  HEARTBEAT_INTERVAL_MS,
  streamEventSchema,
  type StreamEvent,
} from '@fairlead/domain/push/streamProtocol';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

/** A connection that a network change has cut raises no error; it only misses heartbeats. */
const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

/** Reads one connection until it ends. Rejects when it fails, idles or `connection` is aborted. */
export async function readStreamEvents(
  url: string,
  connection: AbortController,
  handleEvent: (event: StreamEvent) => void,
): Promise<void> {
  const { signal } = connection;
  const startIdleTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => connection.abort(), IDLE_TIMEOUT_MS);
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent({ data }) {
      // An event type that a newer server has added fails to parse and is skipped.
      const event = streamEventSchema.safeParse(JSON.parse(data)).data;
      if (event && !signal.aborted) handleEvent(event);
    },
  });

  let idleTimer = startIdleTimer();
  try {
    const response = await fetch(url, { signal, headers: { Accept: 'text/event-stream' } });
    if (!response.ok || !response.body) throw new Error(`Stream status ${response.status}`);
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(idleTimer);
  }
}
