import moment from 'moment';
import { countDaysBetween, getLocalDate, LOCAL_DATE_FORMAT } from '../common/calendar';
import type { Shipment } from './shipment';

const DAYS_PER_WEEK = 7;

export function hasArrived({ status, legsDone, legsTotal }: Shipment): boolean {
  return status === 'DELIVERED' || (legsTotal > 0 && legsDone === legsTotal);
}

/** True when the ETA is today or in the next six days, in local dates at the ETA's location. */
export function isDueThisWeek(shipment: Shipment, now: Date): boolean {
  const { eta } = shipment;
  if (!eta || hasArrived(shipment)) return false;
  const today = moment(now).utcOffset(eta).format(LOCAL_DATE_FORMAT);
  const dayCount = countDaysBetween(today, getLocalDate(eta));
  return dayCount >= 0 && dayCount < DAYS_PER_WEEK;
}
