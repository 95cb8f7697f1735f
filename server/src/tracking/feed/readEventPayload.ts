import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isActual, MOVEMENT_CODES } from '@fairlead/domain/tracking/trackingEvent';
import { z } from 'zod';
import { InvalidPayloadError } from '../../imports/importer';
import { parseJsonPayload } from '../../imports/payload';
import {
  createTolerantObjectSchema,
  parseTimestamp,
  TIMESTAMP_MESSAGE,
} from '../../imports/tolerantSchemas';
import { parseDcsaEvent } from './dcsaEventSchema';
import { readEventDetails, type EventDetails } from './eventDetails';
import { readEventLinks, type EventLink } from './eventLinks';
import { readLocalEventTime, type TimeZoneFinder } from './localEventTime';

const MAX_EVENTS_PER_PAYLOAD = 200_000;
const MAX_DOCUMENTS_PER_CONTAINER = 200;
const EVENTS_PER_YIELD = 100;
const EQUIPMENT_AND_TRANSPORT_CODES = [...MOVEMENT_CODES, 'INSP', 'RSEA', 'RMVD'];

const envelopeSchema = createTolerantObjectSchema({
  events: z.unknown(),
  eventDateTime: z.unknown(),
});

export interface FeedEvent {
  /** The position in the payload, from 1. */
  position: number;
  details: EventDetails;
  links: EventLink[];
  createdAt?: string;
}

export interface SkippedEvent {
  position: number;
  outcome: 'invalid' | 'unsupported' | 'unplaced';
  reason: string;
}

function parseEventList(text: string): unknown[] {
  const payload = parseJsonPayload(text);
  if (Array.isArray(payload)) return payload;
  const envelope = envelopeSchema.safeParse(payload).data;
  if (Array.isArray(envelope?.events)) return envelope.events;
  if (envelope?.eventDateTime) return [payload];
  throw new InvalidPayloadError(
    'Expected an array of DCSA events, or an object with an "events" array.',
  );
}

async function readEvent(
  item: unknown,
  position: number,
  findTimeZone: TimeZoneFinder,
): Promise<FeedEvent | SkippedEvent> {
  const { data: event, error } = parseDcsaEvent(item);
  if (error) {
    const [reason = ''] = error.issues.map(
      ({ path, message }) => `${path.join('.') || 'event'}: ${message}`,
    );
    return { position, outcome: 'invalid', reason };
  }
  const time =
    parseTimestamp(event.eventDateTime) ?? (await readLocalEventTime(event, findTimeZone));
  if (!time) return { position, outcome: 'invalid', reason: `eventDateTime: ${TIMESTAMP_MESSAGE}` };
  const code =
    event.equipmentEventTypeCode ?? event.transportEventTypeCode ?? event.shipmentEventTypeCode;
  if (!code) {
    const reason =
      'Expected equipmentEventTypeCode, transportEventTypeCode or shipmentEventTypeCode';
    return { position, outcome: 'invalid', reason };
  }
  if (code !== event.shipmentEventTypeCode && !EQUIPMENT_AND_TRANSPORT_CODES.includes(code)) {
    return {
      position,
      outcome: 'unsupported',
      reason: `Track & Trace 2.2 has no event type ${code}`,
    };
  }
  const details = readEventDetails(event, code, time);
  const links = readEventLinks(event);
  if (links.some(({ documents }) => documents.length > MAX_DOCUMENTS_PER_CONTAINER)) {
    const reason = `documentReferences: Expected at most ${MAX_DOCUMENTS_PER_CONTAINER} for one container`;
    return { position, outcome: 'invalid', reason };
  }
  // Linked by document, one container's gate-out would deliver all of its siblings.
  if (event.equipmentEventTypeCode && isActual(details) && !links[0]?.containerNumber) {
    const reason = 'equipmentReference: Expected a container number of 4 letters and 7 digits';
    return { position, outcome: 'unplaced', reason };
  }
  return { position, details, links, createdAt: parseTimestamp(event.eventCreatedDateTime ?? '') };
}

/** The link for events without references: the payload's container, if it names exactly one. */
function findFallbackLink(events: FeedEvent[]): EventLink | undefined {
  const [containerNumber, ...otherNumbers] = new Set(
    events.flatMap(({ links }) => links.flatMap((link) => link.containerNumber ?? [])),
  );
  return containerNumber && otherNumbers.length === 0
    ? { containerNumber, documents: [] }
    : undefined;
}

/** One bad event does not refuse the payload, unless the payload has no valid event at all. */
export async function readEventPayload(
  text: string,
  findTimeZone: TimeZoneFinder,
): Promise<{ events: FeedEvent[]; skippedEvents: SkippedEvent[] }> {
  const items = parseEventList(text);
  if (items.length > MAX_EVENTS_PER_PAYLOAD) {
    throw new InvalidPayloadError(
      `The payload has ${items.length} events and the limit is ${MAX_EVENTS_PER_PAYLOAD}.`,
    );
  }
  const events: FeedEvent[] = [];
  const skippedEvents: SkippedEvent[] = [];
  for (const [index, item] of items.entries()) {
    if (index % EVENTS_PER_YIELD === 0) await yieldToEventLoop();
    const result = await readEvent(item, index + 1, findTimeZone);
    if ('outcome' in result) skippedEvents.push(result);
    else events.push(result);
  }
  const [firstSkipped] = skippedEvents;
  if (
    firstSkipped &&
    events.length === 0 &&
    skippedEvents.every(({ outcome }) => outcome === 'invalid')
  ) {
    throw new InvalidPayloadError(
      `The payload has no valid event. Event 1: ${firstSkipped.reason}.`,
    );
  }

  const fallbackLink = findFallbackLink(events);
  for (const { position, links } of events.filter((event) => event.links.length === 0)) {
    if (fallbackLink) links.push(fallbackLink);
    else {
      skippedEvents.push({
        position,
        outcome: 'unplaced',
        reason: 'It names no container, booking or B/L',
      });
    }
  }
  return { events: events.filter(({ links }) => links.length > 0), skippedEvents };
}
