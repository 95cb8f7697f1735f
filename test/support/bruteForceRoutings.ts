import { HOUR_MS } from '@fairlead/domain/common/calendar';
import moment from 'moment-timezone';

const MAX_VESSEL_LEGS = 4;

const departuresByTime = new Map();

/** The given local time on each day from February to May 2027. */
function listDailyDepartures(localTime: string, timeZone: string) {
  const key = `${localTime} ${timeZone}`;
  if (!departuresByTime.has(key)) {
    const departures = Array.from({ length: 120 }, (_, dayCount) => {
      const time = moment.tz(`2027-02-01T${localTime}`, timeZone).add(dayCount, 'days');
      return { weekday: time.isoWeekday(), departureMs: time.valueOf() };
    });
    departuresByTime.set(key, departures);
  }
  return departuresByTime.get(key);
}

function listInlandTrips({ links, locations }, fromCode, toCode) {
  const { timeZone } = locations.find(({ code }) => code === fromCode);
  return links
    .filter((link) => link.fromCode === fromCode && link.toCode === toCode)
    .flatMap(({ weekdays, departureTime, durationHours }) =>
      listDailyDepartures(departureTime, timeZone)
        .filter(({ weekday }) => weekdays.includes(weekday))
        .map(({ departureMs }) => ({
          departureMs,
          arrivalMs: departureMs + durationHours * HOUR_MS,
        })),
    );
}

/**
 * Every routing between two locations, by enumeration. It reads `TimetableRows` with planned times
 * and shares no code with the search that it checks.
 */
export function listAllRoutings(rows, from: string, to: string) {
  const getRule = (code) => rows.portRules.find(({ portCode }) => portCode === code);
  const getConnectionHours = (code) => getRule(code)?.connectionHours ?? 24;
  const getReadyMs = (call) => +call.plannedArrival + getConnectionHours(call.portCode) * HOUR_MS;

  function getDepartureMs({ portCode, plannedDeparture }) {
    if (portCode === from) return +plannedDeparture;
    const cutOffHours = getRule(portCode)?.gateInCutOffHours ?? getConnectionHours(portCode);
    const cutOffMs = plannedDeparture - cutOffHours * HOUR_MS;
    const trips = listInlandTrips(rows, from, portCode);
    return Math.max(
      ...trips.filter((trip) => trip.arrivalMs <= cutOffMs).map((trip) => trip.departureMs),
    );
  }

  function getArrivalMs(call) {
    if (call.portCode === to) return +call.plannedArrival;
    const readyMs = getReadyMs(call);
    const trips = listInlandTrips(rows, call.portCode, to);
    return Math.min(
      ...trips.filter((trip) => trip.departureMs >= readyMs).map((trip) => trip.arrivalMs),
    );
  }

  const loadCalls = rows.calls.filter((call) => call.plannedDeparture);
  const dischargeCalls = rows.calls.filter((call) => call.plannedArrival);
  const arrivalMsByCall = new Map(dischargeCalls.map((call) => [call, getArrivalMs(call)]));
  const routings = [];

  function extendRouting(routing, loadCall) {
    for (const lastCall of dischargeCalls) {
      if (lastCall.vesselId !== loadCall.vesselId) continue;
      if (lastCall.plannedArrival <= loadCall.plannedDeparture) continue;
      routings.push({ ...routing, lastCall, arrivalMs: arrivalMsByCall.get(lastCall) });
      if (routing.transshipments + 1 === MAX_VESSEL_LEGS) continue;
      for (const nextCall of loadCalls) {
        if (nextCall.portCode !== lastCall.portCode) continue;
        if (nextCall.plannedDeparture < getReadyMs(lastCall)) continue;
        extendRouting({ ...routing, transshipments: routing.transshipments + 1 }, nextCall);
      }
    }
  }

  for (const firstCall of loadCalls) {
    const departureMs = getDepartureMs(firstCall);
    if (!Number.isFinite(departureMs) || firstCall.portCode === to) continue;
    extendRouting({ firstCall, departureMs, transshipments: 0 }, firstCall);
  }
  return routings.filter(
    ({ firstCall, lastCall, arrivalMs }) =>
      Number.isFinite(arrivalMs) && ![from, firstCall.portCode].includes(lastCall.portCode),
  );
}
