import type { OffsetTime } from '../common/primitives';
import type { JourneySummary, ShipmentStatus } from '../shipments/shipment';

/** Transit and transshipment alternate, so they share a rank and the legs decide between them. */
const STATUS_RANKS: Record<ShipmentStatus, number> = {
  BOOKED: 0,
  GATE_IN: 1,
  LOADED: 2,
  IN_TRANSIT: 3,
  TRANSSHIPMENT: 3,
  DISCHARGED: 4,
  DELIVERED: 5,
  // A container that was returned unused does not hold the others back.
  UNKNOWN: 6,
};

/** With equal legs done: arrived at the hub, then discharged there, then departed from it. */
function getHubRank({ status, lastEvent }: JourneySummary): number {
  if (status === 'TRANSSHIPMENT') return 1;
  return lastEvent?.code === 'ARRI' ? 0 : 2;
}

function compareByProgress(left: JourneySummary, right: JourneySummary): number {
  return (
    STATUS_RANKS[left.status] - STATUS_RANKS[right.status] ||
    left.legsDone - right.legsDone ||
    getHubRank(left) - getHubRank(right)
  );
}

function findLatest(
  journeys: JourneySummary[],
  getTime: (journey: JourneySummary) => OffsetTime | undefined,
): JourneySummary | undefined {
  const getTimeMs = (journey: JourneySummary): number => Date.parse(getTime(journey) ?? '');
  return journeys.filter(getTime).sort((left, right) => getTimeMs(right) - getTimeMs(left))[0];
}

/** The least advanced status and the latest ETA. `journeys` must not be empty. */
export function summarizeJourneys(journeys: JourneySummary[]): JourneySummary {
  const slowest = journeys.reduce((left, right) =>
    compareByProgress(left, right) <= 0 ? left : right,
  );
  const lastToArrive = findLatest(journeys, ({ eta }) => eta);
  const lastDelivered = findLatest(journeys, ({ deliveredAt }) => deliveredAt);
  return {
    status: slowest.status,
    origin: slowest.origin ?? journeys.find(({ origin }) => origin)?.origin,
    destination:
      lastToArrive?.destination ?? journeys.find(({ destination }) => destination)?.destination,
    eta: lastToArrive?.eta,
    etaLocation: lastToArrive?.etaLocation,
    vessel: slowest.vessel,
    voyage: slowest.voyage,
    lastEvent: findLatest(journeys, ({ lastEvent }) => lastEvent?.time)?.lastEvent,
    legsDone: slowest.legsDone,
    legsTotal: slowest.legsTotal || (lastToArrive?.legsTotal ?? 0),
    deliveredAt: slowest.status === 'DELIVERED' ? lastDelivered?.deliveredAt : undefined,
  };
}
