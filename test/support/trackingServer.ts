import { importEvents } from '../../server/src/tracking/importer';
import { createTraceRouter } from '../../server/src/tracking/router';
import { createBookingNumber, createContainerNumber, createEventBuilder } from './dcsaEvents';
import { createTestDatabase } from './testDatabase';
import { startTestServer } from './testServer';

export type TrackingServer = Awaited<ReturnType<typeof startTrackingServer>>;

/** The event feed and the trace endpoints, on a database of their own. */
export async function startTrackingServer() {
  const database = await createTestDatabase();
  const server = await startTestServer(database.url, [createTraceRouter]);
  return {
    ...server,
    database,
    importPayload: (payload: unknown, receivedAt = new Date()) =>
      importEvents(database.db, JSON.stringify(payload), { receivedAt }),
    traceReference: async (reference: string) =>
      (await server.getJson(`/trace?ref=${reference}`)).body,
    traceId: async (id: string) =>
      (await server.sendJson('POST', '/trace/batch', { lookups: [{ id }] })).body[0],
    close: async () => {
      await server.close();
      await database.drop();
    },
  };
}

let shipmentCount = 0;

/** Unused references, and a builder of events for them. */
export function createTestShipment() {
  const booking = createBookingNumber();
  const references = {
    booking,
    bl: `TSTBL${createBookingNumber()}`,
    container: createContainerNumber(shipmentCount++),
  };
  return { ...references, events: createEventBuilder(references) };
}
