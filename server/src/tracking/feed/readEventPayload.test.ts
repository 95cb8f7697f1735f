import { createEventBuilder } from '../../../../test/support/dcsaEvents';
import { CONTAINER, SIBLING } from '../../../../test/support/trackingEvents';
import { readEventPayload } from './readEventPayload';

const TIME = '2026-03-03T18:00:00+01:00';
const events = createEventBuilder({ container: CONTAINER });
const LOAD = events.load('CNSHA', TIME, { booking: '48120937' });
const DEPARTURE = events.depart('CNSHA', TIME);

async function findTimeZone(locode: string) {
  return locode === 'DEHAM' ? 'Europe/Berlin' : undefined;
}

function readPayload(payload: unknown) {
  return readEventPayload(JSON.stringify(payload), findTimeZone);
}

async function readEvent(event: unknown) {
  return (await readPayload([event])).events[0];
}

describe('the same event is read', () => {
  test.each([
    ['from an envelope', { Events: [LOAD] }],
    ['on its own', LOAD],
    [
      'in lower case',
      JSON.parse(
        JSON.stringify([LOAD])
          .toLowerCase()
          .replace('northern petrel', 'Northern Petrel')
          .replace('612w', '612W'),
      ),
    ],
    [
      'with nulls and blanks',
      [{ ...LOAD, eventLocation: null, references: [null], description: ' ' }],
    ],
    [
      'with an unreadable creation time',
      [{ ...LOAD, eventCreatedDateTime: '0001-01-01T00:00:00' }],
    ],
    ['with a spaced container number', [{ ...LOAD, equipmentReference: 'tstu 000001-1' }]],
    ['with an old size code as a number', [{ ...LOAD, ISOEquipmentCode: 4510 }]],
    [
      'with a time from a database export',
      [{ ...LOAD, eventDateTime: '2026-03-03 18:00:00.000+01' }],
    ],
    [
      'with one reference in place of a list',
      [{ ...LOAD, documentReferences: LOAD.documentReferences[0] }],
    ],
  ])('%s', async (_title, payload) => {
    expect(await readPayload(payload)).toEqual(await readPayload([LOAD]));
  });
});

describe('a bad event is skipped with its cause', () => {
  test.each([
    [{ eventDateTime: '2026-03-03T18:00:00' }, 'invalid', 'UTC offset'],
    [{ eventDateTime: '2026-02-30T18:00:00Z' }, 'invalid', 'eventDateTime'],
    [{ eventDateTime: '9999-12-31T00:00:00Z' }, 'invalid', 'eventDateTime'],
    [{ eventClassifierCode: 'REQ' }, 'invalid', 'ACT, EST or PLN'],
    [{ equipmentEventTypeCode: 'CUSR' }, 'unsupported', 'CUSR'],
    [{ equipmentReference: 'TBA' }, 'unplaced', 'equipmentReference'],
    [{ equipmentReference: 'XXXX0000000' }, 'unplaced', 'equipmentReference'],
  ])('%j', async (fields, outcome, cause) => {
    const { skippedEvents } = await readPayload([LOAD, { ...LOAD, ...fields }]);

    expect(skippedEvents).toEqual([
      { position: 2, outcome, reason: expect.stringContaining(cause) },
    ]);
  });
});

test.each([
  ['[{"eventType": ', 'not valid JSON'],
  ['{"vesselSchedules": []}', 'Expected an array of DCSA events'],
  ['[{"carrierServiceCode": "FE1"}]', 'no valid event'],
])('the payload %s is refused', async (text, cause) => {
  await expect(readEventPayload(text, findTimeZone)).rejects.toThrow(cause);
});

test.each([
  ['2026-01-15T18:00:00', '2026-01-15T18:00:00+01:00'],
  ['2026-07-15 18:00', '2026-07-15T18:00:00+02:00'],
])("the time %s without an offset is read in its location's time zone", async (time, expected) => {
  const { details } = await readEvent(events.discharge('DEHAM', time));

  expect(details.time).toBe(expected);
});

test.each(['TBN', 'To be nominated'])('"%s" is no vessel name', async (vessel) => {
  const { details } = await readEvent(events.load('CNSHA', TIME, { vessel }));

  expect(details.vesselName).toBeUndefined();
});

describe('a transport event', () => {
  test('is linked by its equipment references first', async () => {
    const references = [CONTAINER, SIBLING].map((referenceValue) => ({
      referenceType: 'EQ',
      referenceValue,
    }));

    const { links } = await readEvent({
      ...DEPARTURE,
      documentReferences: LOAD.documentReferences,
      references,
    });

    expect(links.map(({ containerNumber }) => containerNumber)).toEqual([CONTAINER, SIBLING]);
  });

  test("without references is linked to the payload's only container", async () => {
    expect((await readPayload([DEPARTURE, LOAD])).events[0].links).toEqual([
      { containerNumber: CONTAINER, documents: [] },
    ]);
  });

  test('without references is unplaced among several containers', async () => {
    const { skippedEvents } = await readPayload([
      DEPARTURE,
      LOAD,
      { ...LOAD, equipmentReference: SIBLING },
    ]);

    expect(skippedEvents).toMatchObject([{ position: 1, outcome: 'unplaced' }]);
  });

  test('that lists several bookings does not connect them', async () => {
    const documentReferences = ['11111111', '22222222'].map((documentReferenceValue) => ({
      documentReferenceType: 'BKG',
      documentReferenceValue,
    }));

    expect((await readEvent({ ...DEPARTURE, documentReferences })).links).toEqual([
      { documents: ['BOOKING:11111111'] },
      { documents: ['BOOKING:22222222'] },
    ]);
  });
});

test('a placeholder is no document number', async () => {
  const { links } = await readEvent(
    events.load('CNSHA', TIME, { booking: '00000000', bl: 'unknown' }),
  );

  expect(links[0].documents).toEqual([]);
});

test('a shipment event is linked by its document ID', async () => {
  const confirmation = createEventBuilder({ booking: '48120937' }).confirmBooking(TIME);

  expect((await readEvent({ ...confirmation, documentReferences: null })).links).toEqual([
    { documents: ['BOOKING:48120937'] },
  ]);
});

test.each(['Full Transshipment Discharged', 'TRANSHIPMENT', 'Discharged in T/S port'])(
  '"%s" says transshipment',
  async (description) => {
    const { details } = await readEvent(events.discharge('BEANR', TIME, { description }));

    expect(details.isTransshipment).toBe(true);
  },
);

test("a gate event does not take the booked vessel's mode", async () => {
  const { details } = await readEvent(events.gateOut('DEHAM', TIME, { mode: 'VESSEL' }));

  expect([details.mode, details.vesselName]).toEqual([undefined, undefined]);
});

test.each([
  ['PUERTO LIMÓN', 'Puerto Limón'],
  ['NEWARK, NJ', 'Newark, NJ'],
  ['Eurogate CT', 'Eurogate CT'],
])('the location name %s reads %s', async (locationName, expected) => {
  const { details } = await readEvent(events.load('CRLIO', TIME, { locationName }));

  expect(details.locationName).toBe(expected);
});
