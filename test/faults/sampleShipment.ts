import type { ServerProcess } from '../support/childProcesses';
import { createContainerNumber, createEventBuilder, getTimeFromToday } from '../support/dcsaEvents';

const BOOKING = '70000001';
const events = createEventBuilder({ booking: BOOKING, container: createContainerNumber(1) });

export const TRACE_PATH = `/trace?ref=${BOOKING}`;

export const GATE_IN_EVENT = events.gateIn('CNSHA', getTimeFromToday(-5));
export const LOAD_EVENT = events.load('CNSHA', getTimeFromToday(-3));
export const DEPARTURE_EVENT = events.depart('CNSHA', getTimeFromToday(-2));

/** The event codes of the shipment's container, oldest first. */
export async function traceEventCodes(server: ServerProcess) {
  const { status, body } = await server.getJson(TRACE_PATH);
  expect(status).toBe(200);
  return body.containers[0].events.map(({ code }) => code).reverse();
}
