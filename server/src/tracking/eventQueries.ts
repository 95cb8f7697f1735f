import { createReferenceKey, type ReferenceKey } from '@fairlead/domain/tracking/referenceKey';
import type { EventContent, TrackingEvent } from '@fairlead/domain/tracking/trackingEvent';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { splitIntoBatches } from '../imports/batches';
import { computeDigest } from './digest';
import type { FeedEvent } from './feed/readEventPayload';
import { documentContainers, eventImports, shipmentEvents } from './tables';

const ROWS_PER_INSERT = 1000;

type EventImport = typeof eventImports.$inferSelect;

interface EventRow {
  position: number;
  referenceKey: ReferenceKey;
  digest: string;
  content: EventContent;
  reportedAt: Date;
}

/** A payload that was imported before keeps its id and receipt time, so it changes nothing. */
export async function recordImport(
  db: Queryable,
  text: string,
  receivedAt: Date,
): Promise<EventImport> {
  const digest = computeDigest(text);
  const [eventImport] = await db
    .insert(eventImports)
    .values({ digest, receivedAt })
    .onConflictDoUpdate({ target: eventImports.digest, set: { digest } })
    .returning();
  if (!eventImport) throw new Error('The upsert into event_imports returned no row.');
  return eventImport;
}

function* generateEventRows(events: FeedEvent[], receivedAt: Date): Generator<EventRow> {
  for (const { position, details, links, createdAt } of events) {
    const reportedAt = new Date(
      Math.min(receivedAt.getTime(), createdAt ? Date.parse(createdAt) : Infinity),
    );
    for (const { containerNumber, documents } of links) {
      const content = { containerNumber, documents, ...details };
      const digest = computeDigest(JSON.stringify(content));
      const keys = containerNumber ? [createReferenceKey('CONTAINER', containerNumber)] : documents;
      for (const referenceKey of keys) {
        yield { position, referenceKey, digest, content, reportedAt };
      }
    }
  }
}

/** Returns the digests that were not stored before. A repeated event only becomes more recent. */
async function upsertEventRows(
  db: Queryable,
  rows: EventRow[],
  importId: number,
): Promise<Set<string>> {
  const result = await db.execute<{ digest: string }>(sql`
    with input as (
      select distinct on ("referenceKey", digest)
        "referenceKey" as reference_key, digest, content, "reportedAt" as reported_at
      from json_to_recordset(${JSON.stringify(rows)})
        as row("referenceKey" text collate "C", digest text collate "C", content json, "reportedAt" timestamptz)
      order by "referenceKey", digest, "reportedAt" desc
    ), linked as (
      insert into ${documentContainers} (document_key, container_key)
      select distinct json_array_elements_text(content -> 'documents'), reference_key
      from input where reference_key like 'CONTAINER:%'
      on conflict do nothing
    ), upserted as (
      insert into ${shipmentEvents} as stored
        (reference_key, digest, content, reported_at, first_import_id, last_import_id)
      select *, ${importId}, ${importId} from input
      on conflict (reference_key, digest) do update
        set reported_at = excluded.reported_at, last_import_id = excluded.last_import_id
        where (excluded.reported_at, excluded.last_import_id)
          > (stored.reported_at, stored.last_import_id)
      returning digest, xmax = 0 as is_inserted
    )
    select digest from upserted where is_inserted`);
  return new Set(result.rows.map(({ digest }) => digest));
}

/** Returns how many of `events` are new. */
export async function storeEvents(
  db: Queryable,
  events: FeedEvent[],
  { id, receivedAt }: EventImport,
): Promise<number> {
  const newPositions = new Set<number>();
  for (const rows of splitIntoBatches(generateEventRows(events, receivedAt), ROWS_PER_INSERT)) {
    const newDigests = await upsertEventRows(db, rows, id);
    for (const { digest, position } of rows) {
      if (newDigests.delete(digest)) newPositions.add(position);
    }
  }
  return newPositions.size;
}

/** Keys without events are absent from the result. */
export async function findEventsByKey(
  db: Queryable,
  keys: ReferenceKey[],
): Promise<Map<ReferenceKey, TrackingEvent[]>> {
  const rows = await db
    .select()
    .from(shipmentEvents)
    .where(sql`${shipmentEvents.referenceKey} = any(${sql.param(keys)})`);
  const eventsByKey = new Map<ReferenceKey, TrackingEvent[]>();
  for (const { referenceKey, content, digest, reportedAt, firstImportId, lastImportId } of rows) {
    const events = eventsByKey.get(referenceKey) ?? [];
    const timeMs = Date.parse(content.time);
    events.push({
      digest,
      timeMs,
      reportedAtMs: reportedAt.getTime(),
      firstImportId,
      lastImportId,
      ...content,
    });
    eventsByKey.set(referenceKey, events);
  }
  return eventsByKey;
}

export async function findContainerKeys(
  db: Queryable,
  documentKeys: ReferenceKey[],
): Promise<ReferenceKey[]> {
  const rows = await db
    .select({ containerKey: documentContainers.containerKey })
    .from(documentContainers)
    .where(sql`${documentContainers.documentKey} = any(${sql.param(documentKeys)})`);
  return rows.map(({ containerKey }) => containerKey);
}
