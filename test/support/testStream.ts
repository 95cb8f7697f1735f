import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import type { PushMessage } from '@fairlead/domain/push/pushMessage';
import { STREAM_PATH, streamEventSchema } from '@fairlead/domain/push/streamProtocol';
import { createParser } from 'eventsource-parser';

export type TestStream = Awaited<ReturnType<typeof openTestStream>>;

/** Connects as a new device unless `query` names one. Resolves after the first event. */
export async function openTestStream({ origin }: { origin: string }, query = {}) {
  const parameters = new URLSearchParams({ deviceId: randomUUID(), ...query });
  const request = get(`${origin}/api${STREAM_PATH}?${parameters}`, {
    agent: false,
    headers: { 'Accept-Encoding': 'gzip, br' },
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const messages: PushMessage[] = [];
  const changedShipmentIds: string[] = [];
  const parser = createParser({
    onEvent({ data }) {
      const event = streamEventSchema.parse(JSON.parse(data));
      if (event.type === 'news') messages.push(event.message);
      else changedShipmentIds.push(...event.shipmentIds);
    },
  });
  response.setEncoding('utf8').on('data', (text: string) => parser.feed(text));
  await once(response, 'data');

  return {
    response,
    changedShipmentIds,
    getTitles: () => messages.flatMap(({ articles }) => articles.map(({ title }) => title)),
    getCursor: () => messages.at(-1)?.cursor,
    close: () => response.destroy(),
  };
}
