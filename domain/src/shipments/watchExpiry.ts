import moment from 'moment';
import type { Shipment } from './shipment';

const DELIVERED_RETENTION_DAYS = 30;

/** The retention period starts at the delivery or at `watchedAt`, whichever is later. */
export function isWatchExpired(shipment: Shipment, watchedAt: string, now: Date): boolean {
  if (shipment.status !== 'DELIVERED' || !shipment.deliveredAt) return false;
  const retentionStart = moment.max(moment.utc(shipment.deliveredAt), moment.utc(watchedAt));
  return moment.utc(now).diff(retentionStart, 'days') >= DELIVERED_RETENTION_DAYS;
}
