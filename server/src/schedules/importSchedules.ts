import { isDeepStrictEqual } from 'node:util';
import type { Location } from '@fairlead/domain/locations/location';
import type { Queryable } from '../db/database';
import { splitIntoBatches } from '../imports/batches';
import type { Importer } from '../imports/importer';
import { parseJsonPayload } from '../imports/payload';
import { findLocations } from '../locations/queries';
import { mergeCall } from './feed/mergeCall';
import { parseSchedules, type CallValues, type ParsedCall } from './feed/parseSchedules';
import { findCallsByReference, lockTimetable, replaceCalls } from './feed/queries';
import { resolveCallTimes } from './timetable/callTimes';

const BATCH_SIZE = 1000;
const MAX_WARNINGS = 100;

interface ImportState {
  counts: { stored: number; unchanged: number; skipped: number };
  warnings: string[];
  /** The calls that the payload has named so far. It cannot substitute one of its own. */
  namedCallKeys: Set<string>;
}

function getCallKey({ reference, vesselId }: CallValues): string {
  return `${vesselId}\n${reference}`;
}

function reportSkippedCall(state: ImportState, path: string, problem: string): void {
  state.counts.skipped++;
  if (state.warnings.length < MAX_WARNINGS) state.warnings.push(`Skipped ${path}: ${problem}`);
}

function findCallProblem(call: CallValues, ports: Map<string, Location>): string | undefined {
  if (!call.portCode) return 'it has no UNLocationCode';
  if (!ports.has(call.portCode)) return `${call.portCode} is not a known location`;
  const { arrivalMs, departureMs } = resolveCallTimes(call);
  return arrivalMs || departureMs ? undefined : 'it has no arrival or departure time';
}

/** The stored call that `call`'s vessel takes over, as when a real vessel replaces a dummy. */
function findSubstitutedCall(
  { namedCallKeys }: ImportState,
  sameReferenceCalls: CallValues[],
  call: CallValues,
): CallValues | undefined {
  return sameReferenceCalls.find(
    (stored) =>
      stored.serviceCode === call.serviceCode &&
      stored.portCode === call.portCode &&
      stored.importVoyage === (call.importVoyage ?? null) &&
      !namedCallKeys.has(getCallKey(stored)),
  );
}

async function importBatch(db: Queryable, batch: ParsedCall[], state: ImportState): Promise<void> {
  const updates = batch.flatMap(({ values }) => values ?? []);
  const storedCalls = await findCallsByReference(
    db,
    updates.map((call) => call.reference),
  );
  const relatedCalls = [updates, ...storedCalls.values()].flat();
  const ports = await findLocations(
    db,
    new Set(relatedCalls.flatMap((call) => call.portCode ?? [])),
  );
  const oldCalls: CallValues[] = [];
  const newCalls = new Map<string, CallValues>();

  for (const update of updates) state.namedCallKeys.add(getCallKey(update));
  for (const { path, values, problem: parseProblem } of batch) {
    if (!values) {
      reportSkippedCall(state, path, parseProblem);
      continue;
    }
    const sameReferenceCalls = storedCalls.get(values.reference) ?? [];
    const previousCall =
      newCalls.get(getCallKey(values)) ??
      sameReferenceCalls.find(({ vesselId }) => vesselId === values.vesselId);
    const call = mergeCall(previousCall, values);
    const problem = findCallProblem(call, ports);
    if (problem) {
      reportSkippedCall(state, path, problem);
    } else if (isDeepStrictEqual(call, previousCall)) {
      state.counts.unchanged++;
    } else {
      state.counts.stored++;
      const oldCall = previousCall ?? findSubstitutedCall(state, sameReferenceCalls, call);
      if (oldCall) oldCalls.push(oldCall);
      newCalls.set(getCallKey(call), call);
    }
  }
  // Any write makes the servers rebuild their timetable, even one that affects no row.
  if (newCalls.size > 0) await replaceCalls(db, oldCalls, [...newCalls.values()]);
}

/** Applies DCSA OVS 3.0 vessel schedules: the calls that they name change, and the rest stay. */
export const importSchedules: Importer = async (db, text) => {
  const payload = parseJsonPayload(text);
  const state: ImportState = {
    counts: { stored: 0, unchanged: 0, skipped: 0 },
    warnings: [],
    namedCallKeys: new Set(),
  };
  await db.transaction(async (transaction) => {
    await lockTimetable(transaction);
    for (const batch of splitIntoBatches(parseSchedules(payload), BATCH_SIZE)) {
      await importBatch(transaction, batch, state);
    }
  });
  return { counts: state.counts, warnings: state.warnings };
};
