import { readFile } from 'node:fs/promises';
import moment from 'moment';
import { getTimeFromToday } from '../support/dcsaEvents';
import { deleteAllLocalData, getButton, openArea } from './actions/common';
import {
  feedEvents,
  feedShipment,
  getShipmentRow,
  getSummaryCount,
  pasteIntoTrace,
  watchReferences,
} from './actions/shipments';
import { expect, test } from './fixtures';

/** Dakar is on UTC all year, so its local dates are the UTC dates used here. */
const PORT = 'SNDKR';
const INSERT_PORT_TARIFF = `
  INSERT INTO tariffs (kind, country, port, container_type, name, direction, amount, currency,
    unit, valid_from, clock, free_days, day_counting)
  VALUES ('DND', 'SN', '${PORT}', '40HC', 'Dakar demurrage', 'IMPORT', 45, 'EUR',
    'DAY', '2000-01-01', 'DEMURRAGE', 7, 'CALENDAR')`;

function createMessage(shipments) {
  const [first, second, third, fourth] = shipments.map(({ container }) => container);
  const bookings = shipments.slice(4).map(({ booking }) => booking);
  return [
    'Hello,',
    `please follow ${first.replace(/(\d{6})/, ' $1-')} and ${second.replace(/(\d)$/, '/$1').toLowerCase()}.`,
    `${third}/40HC/SEAL9`,
    fourth.replace(/(\d{6})/, '\u00a0$1\u00a0'),
    `Bookings: ${bookings.join(', ')}`,
    'Not sure about ABCU1234561. Our PO 4500123456, tel. +49 40 36149900',
  ].join('\n');
}

test('pasted shipments show a delay and a charge under "Need attention", until data is deleted', async ({
  page,
  context,
  server,
  database,
}) => {
  await database.db.execute(INSERT_PORT_TARIFF);
  const shipments = await Promise.all(
    Array.from({ length: 10 }, () => feedShipment(server, { etaDay: 20, port: PORT })),
  );
  const [delayed, discharged] = shipments;

  await pasteIntoTrace(page, createMessage(shipments));
  await expect(page.getByText('Check the container number.')).toBeVisible();
  await getButton(page, 'Watch 10 shipments').click();
  await expect(getSummaryCount(page, '10 Watched')).toBeVisible();
  await expect(getSummaryCount(page, '0 Need attention')).toBeVisible();

  await feedEvents(server, [
    delayed.events.arrive(PORT, getTimeFromToday(24), { classifier: 'EST' }),
    discharged.events.arrive(PORT, getTimeFromToday(-11)),
    discharged.events.discharge(PORT, getTimeFromToday(-10)),
  ]);
  await getSummaryCount(page, '2 Need attention').click();

  // Today is day 11: seven free days, then four at EUR 45.
  const lastFreeDay = moment.utc().subtract(4, 'days').format('D MMM');
  await expect(getButton(page, /^Reorder /)).toHaveCount(2);
  await expect(getShipmentRow(page, delayed.container)).toContainText(
    'ETA 4 days later than first seen',
  );
  await expect(getShipmentRow(page, discharged.container)).toContainText(
    `Last free day was ${lastFreeDay} · EUR 180.00 so far`,
  );

  await deleteAllLocalData(page);
  await openArea(page, 'Dashboard');
  await expect(page.getByText('No shipments yet. Trace a container and tap Watch.')).toBeVisible();
  const storedText = JSON.stringify(await context.storageState({ indexedDB: true }));
  expect(storedText).not.toMatch(/TSTU|SNDKR|Dakar/);
});

test('the filtered Dashboard downloads as CSV', async ({ page, server }) => {
  const due = await feedShipment(server, { etaDay: 3 });
  const later = await feedShipment(server, { etaDay: 30 });
  await watchReferences(page, [due.booking, later.booking]);
  await getSummaryCount(page, '1 Due this week').click();

  await getButton(page, 'Share this list').click();
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, /^CSV file/).click();

  const csvText = await readFile(await (await pendingDownload).path(), 'utf8');
  expect(csvText.split('\r\n').slice(1)).toEqual([
    expect.stringContaining(`"${due.booking}","Booking","In transit","Shanghai","Rotterdam"`),
  ]);
});
