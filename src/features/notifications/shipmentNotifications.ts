import type { LastFreeDay } from '@fairlead/domain/freeTime/urgentClock';
import type { Shipment } from '@fairlead/domain/shipments/shipment';
import moment from 'moment';
import type { LocalNotification, ScheduledNotification } from '../../services/notifier';
import type { RootState } from '../../store/types';
import { createDateFormatter, type DateFormatter } from '../../utils/dateFormat';
import { selectPreferences } from '../preferences/preferencesSlice';
import { selectShipment } from '../shipments/shipmentSelectors';
import { selectWatch } from '../shipments/shipmentsSlice';
import { formatContainerNumber, getShipmentPath, joinDetails } from '../shipments/shipmentText';

/** iOS keeps this many scheduled notifications and discards the rest. */
const MAX_REMINDERS = 64;
const REMINDER_HOUR = 9;
/** A reminder is scheduled for the first of these that is still ahead. */
const REMINDER_DAYS = [
  { daysBefore: 1, dayName: 'tomorrow' },
  { daysBefore: 0, dayName: 'today' },
];

interface ContainerGroup extends LastFreeDay {
  containerCount: number;
}

export function selectDateFormatter(state: RootState): DateFormatter {
  return createDateFormatter(selectPreferences(state).dateFormat);
}

/** The id derives from the text, so that every tab gives the same change the same id. */
export function createShipmentNotification(
  state: RootState,
  shipment: Shipment,
  { title, detail }: { title: string; detail: string },
): LocalNotification {
  const name = joinDetails(shipment.reference, selectWatch(state, shipment.id)?.label);
  return {
    id: encodeURI(`${shipment.id}/${title}/${detail}`),
    channel: 'shipments',
    title,
    body: `${name}\n${detail}`,
    linkPath: getShipmentPath(shipment),
  };
}

/** The containers of a shipment that share a last free day share a reminder. */
function groupContainers(lastFreeDays: LastFreeDay[]): ContainerGroup[] {
  const groups = new Map<string, ContainerGroup>();
  for (const item of lastFreeDays) {
    const key = [item.shipmentId, item.terminalName, item.kind, item.lastFreeDay].join('/');
    groups.set(key, { ...item, containerCount: (groups.get(key)?.containerCount ?? 0) + 1 });
  }
  return [...groups.values()];
}

function describeDeadline(group: ContainerGroup, { formatShortDate }: DateFormatter): string {
  const { kind, containerCount, containerNumber, terminalName, lastFreeDay } = group;
  const containers =
    containerCount > 1 ? `${containerCount} containers` : formatContainerNumber(containerNumber);
  const action =
    kind === 'DEMURRAGE'
      ? `Pick up ${containers} at ${terminalName}`
      : `Return ${containers} empty`;
  return `${action} by ${formatShortDate(lastFreeDay)}.`;
}

function createReminder(
  state: RootState,
  group: ContainerGroup,
  now: Date,
): ScheduledNotification | undefined {
  const shipment = selectShipment(state, group.shipmentId);
  const nextReminder = REMINDER_DAYS.map(({ daysBefore, dayName }) => ({
    dayName,
    date: moment(group.lastFreeDay).subtract(daysBefore, 'days').hour(REMINDER_HOUR).toDate(),
  })).find(({ date }) => date > now);
  if (!shipment || !nextReminder) return undefined;

  const { dayName, date } = nextReminder;
  const title = `Last free day ${group.isForecast ? 'expected' : 'is'} ${dayName}`;
  const detail = describeDeadline(group, selectDateFormatter(state));
  return { ...createShipmentNotification(state, shipment, { title, detail }), date };
}

/** Soonest first, at `REMINDER_HOUR` in the phone's time zone. */
export function createReminders(
  state: RootState,
  lastFreeDays: LastFreeDay[],
  now: Date,
): ScheduledNotification[] {
  return groupContainers(lastFreeDays)
    .flatMap((group) => createReminder(state, group, now) ?? [])
    .sort((a, b) => a.date.getTime() - b.date.getTime())
    .slice(0, MAX_REMINDERS);
}
