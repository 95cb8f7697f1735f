import {
  createContainer,
  createEvent,
  createEventTime,
  createShipment,
} from '../../../test/support/shipmentFixtures';
import { moveItem, searchItems, sortItems } from './dashboardItems';

function createItem(shipmentId, shipmentOverrides = {}, watchOverrides = {}) {
  const shipment = createShipment(shipmentOverrides);
  const watch = { shipmentId, reference: shipment.reference, sortIndex: 0, ...watchOverrides };
  return { watch, shipment };
}

function listIds(items) {
  return items.map(({ watch }) => watch.shipmentId);
}

test('sorting by ETA puts unknown ETAs, then delivered shipments, last', () => {
  const items = [
    createItem('delivered', { status: 'DELIVERED', eta: createEventTime(-9) }),
    createItem('unknown', { eta: undefined }),
    createItem('later', { eta: createEventTime(9) }),
    createItem('sooner', { eta: createEventTime(2) }),
  ];
  expect(listIds(sortItems(items, 'ETA'))).toEqual(['sooner', 'later', 'unknown', 'delivered']);
});

test('sorting by last update puts the newest event first', () => {
  const items = [
    createItem('none', { lastEvent: undefined }),
    createItem('older', { lastEvent: createEvent({ time: createEventTime(-5) }) }),
    createItem('newer', { lastEvent: createEvent({ time: createEventTime(-1) }) }),
  ];
  expect(listIds(sortItems(items, 'UPDATED'))).toEqual(['newer', 'older', 'none']);
});

test.each(['po 7731', 'demosha26', 'gdansk', 'SGSIN', 'coral tern', 'MSCU 100034-1'])(
  'searching for %j finds the shipment',
  (query) => {
    const events = [createEvent({ locode: 'SGSIN', vessel: 'Coral Tern' })];
    const shipmentOverrides = {
      reference: 'DEMOSHA2611480',
      destination: { name: 'Gdańsk' },
      containers: [createContainer({ number: 'MSCU1000341', events })],
    };
    const items = [
      createItem('other'),
      createItem('match', shipmentOverrides, { label: 'PO 7731' }),
    ];
    expect(listIds(searchItems(items, query))).toEqual(['match']);
  },
);

test.each([
  [0, 2, ['b', 'c', 'a', 'd']],
  [3, 1, ['a', 'd', 'b', 'c']],
])('moving index %i to index %i gives %j', (fromIndex, toIndex, expectedIds) => {
  const items = ['a', 'b', 'c', 'd'].map((shipmentId) => createItem(shipmentId));
  expect(moveItem(items, items[fromIndex], items[toIndex])).toEqual(expectedIds);
});
