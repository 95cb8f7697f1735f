import moment from 'moment';
import { z } from 'zod';
import { LOCAL_DATE_FORMAT } from '../common/calendar';
import { offsetTimeSchema, type LocalDate } from '../common/primitives';

/** Replaces a time zone name, because Hermes rejects some valid ones. */
export const offsetScheduleSchema = z
  .array(offsetTimeSchema)
  .nonempty()
  .describe('A recent local time, then the first local time after each coming clock change');
export type OffsetSchedule = z.infer<typeof offsetScheduleSchema>;

export function getLocalToday(schedule: OffsetSchedule, nowMs: number): LocalDate {
  const latestChange = schedule.findLast((time) => Date.parse(time) <= nowMs) ?? schedule[0];
  const offsetMinutes = moment.parseZone(latestChange).utcOffset();
  return moment.utc(nowMs).add(offsetMinutes, 'minutes').format(LOCAL_DATE_FORMAT);
}
