import { matchesSearchQuery } from '@fairlead/domain/common/searchText';
import type { Attention } from '@fairlead/domain/shipments/attention';
import type { Shipment } from '@fairlead/domain/shipments/shipment';
import type { Watch } from '../shipments/shipmentsSlice';
import type { DashboardSort } from './dashboardSlice';

/** Each field is a primitive or keeps its identity, so a memoised row can compare shallowly. */
export interface DashboardItem {
  watch: Watch;
  /** Undefined when the stored copy is missing and no refresh has succeeded yet. */
  shipment?: Shipment;
  attentionKind?: Attention['kind'];
  attentionMessage?: string;
  isDue: boolean;
  hasUnseenChanges: boolean;
}

export type DashboardFilter = 'all' | 'due' | 'attention';

const FILTER_PREDICATES: Record<DashboardFilter, (item: DashboardItem) => boolean> = {
  all: () => true,
  due: ({ isDue }) => isDue,
  attention: ({ attentionKind }) => attentionKind !== undefined,
};

const NO_DATE_SORT_KEY = Number.MAX_SAFE_INTEGER - 1;
const DELIVERED_SORT_KEY = Number.MAX_SAFE_INTEGER;

function getSortKey({ watch, shipment }: DashboardItem, sort: DashboardSort): number {
  switch (sort) {
    case 'ETA':
      if (shipment?.status === 'DELIVERED') return DELIVERED_SORT_KEY;
      return shipment?.eta ? Date.parse(shipment.eta) : NO_DATE_SORT_KEY;
    case 'UPDATED':
      return shipment?.lastEvent ? -Date.parse(shipment.lastEvent.time) : NO_DATE_SORT_KEY;
    case 'MANUAL':
      return watch.sortIndex;
  }
}

export function sortItems(items: DashboardItem[], sort: DashboardSort): DashboardItem[] {
  return [...items].sort(
    (a, b) => getSortKey(a, sort) - getSortKey(b, sort) || a.watch.sortIndex - b.watch.sortIndex,
  );
}

export function filterItems(items: DashboardItem[], filter: DashboardFilter): DashboardItem[] {
  return items.filter(FILTER_PREDICATES[filter]);
}

function listSearchFields(shipment: Shipment): (string | undefined)[] {
  const { origin, destination, vessel, containers } = shipment;
  const eventFields = [shipment, ...containers]
    .flatMap(({ events }) => events)
    .flatMap((event) => [event.location, event.locode, event.vessel]);
  return [
    vessel,
    ...[origin, destination].flatMap((location) => [location?.name, location?.locode]),
    ...containers.map(({ number }) => number),
    ...new Set(eventFields),
  ];
}

export function searchItems(items: DashboardItem[], query: string): DashboardItem[] {
  if (query === '') return items;
  return items.filter(({ watch, shipment }) => {
    const shipmentFields = shipment ? listSearchFields(shipment) : [];
    return matchesSearchQuery(query, [watch.label, watch.reference, ...shipmentFields]);
  });
}

/** The ids of `items` after `source` moves to the index of `target`. */
export function moveItem(
  items: DashboardItem[],
  source: DashboardItem,
  target: DashboardItem,
): string[] {
  const reorderedItems = items.filter((item) => item !== source);
  reorderedItems.splice(items.indexOf(target), 0, source);
  return reorderedItems.map(({ watch }) => watch.shipmentId);
}
