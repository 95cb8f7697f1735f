import { LOCAL_DATE_FORMAT } from '@fairlead/domain/common/calendar';
import { generateIcsCalendar, type IcsEvent } from 'ts-ics';

const TIMED_EVENT_MINUTES = 30;

export interface CalendarEvent {
  /** Stable, so that adding the event again replaces the earlier entry. */
  id: string;
  title: string;
  /** An `OffsetTime`, or a `LocalDate` for an all-day event. */
  start: string;
  location?: string;
  description?: string;
}

function toIcsEvent(
  { id, title, start, location, description }: CalendarEvent,
  now: Date,
): IcsEvent {
  const isAllDay = start.length === LOCAL_DATE_FORMAT.length;
  return {
    uid: `${encodeURIComponent(id)}@fairlead`,
    stamp: { date: now },
    summary: title,
    location,
    description,
    start: { date: new Date(start), type: isAllDay ? 'DATE' : 'DATE-TIME' },
    duration: isAllDay ? { days: 1 } : { minutes: TIMED_EVENT_MINUTES },
  };
}

export function createCalendarFile(events: CalendarEvent[], now: Date): string {
  return generateIcsCalendar({
    version: '2.0',
    prodId: '-//Fairlead//EN',
    events: events.map((event) => toIcsEvent(event, now)),
  });
}
