import type { CalendarEvent } from '../utils/calendarFile';
import { useSharing } from './useSharing';

/** Shares events as `fileName.ics`. */
export function useCalendarExport(): (fileName: string, events: CalendarEvent[]) => Promise<void> {
  const { shareFile } = useSharing();
  return async (fileName, events) => {
    const { createCalendarFile } = await import('../utils/calendarFile');
    const content = createCalendarFile(events, new Date());
    await shareFile({ name: `${fileName}.ics`, mimeType: 'text/calendar', content });
  };
}
