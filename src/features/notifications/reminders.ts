import type { LastFreeDay } from '@fairlead/domain/freeTime/urgentClock';
import moment from 'moment';
import type { ScheduledNotification } from '../../services/notifier';
import type { AppThunk, RootState } from '../../store/types';
import type { DateFormatter } from '../../utils/dateFormat';
import { selectShipment } from '../shipments/shipmentSelectors';
import { formatContainerNumber } from '../shipments/shipmentText';
import { selectAreShipmentAlertsEnabled } from './notificationsSlice';
import { createShipmentNotification, selectDateFormatter } from './shipmentNotifications';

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
  return { ...createShipmentNotification(state, { shipment, title, detail }), date };
}

/** Replaces all reminders. Each is due at `REMINDER_HOUR` in the phone's time zone. */
export function scheduleReminders(lastFreeDays: LastFreeDay[]): AppThunk<Promise<void>> {
  return (_dispatch, getState, { notifier }) => {
    const state = getState();
    if (!selectAreShipmentAlertsEnabled(state)) return notifier.replaceScheduled([]);
    const reminders = groupContainers(lastFreeDays)
      .flatMap((group) => createReminder(state, group, new Date()) ?? [])
      .sort((a, b) => a.date.getTime() - b.date.getTime());
    return notifier.replaceScheduled(reminders.slice(0, MAX_REMINDERS));
  };
}
