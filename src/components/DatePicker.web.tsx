import type { ReactElement } from 'react';
import type { DatePickerProps } from './DatePicker';
import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';

/** The browser's own date input ignores the app's date format and theme. */
export function DatePicker({
  title,
  isOpen,
  onCancel,
  onConfirm,
  ...calendarProps
}: DatePickerProps): ReactElement {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onCancel}>
      <MonthCalendar {...calendarProps} onSelect={onConfirm} />
    </Sheet>
  );
}
