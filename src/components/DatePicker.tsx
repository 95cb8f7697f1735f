import type { LocalDate } from '@fairlead/domain/common/primitives';
import moment from 'moment';
import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { toDeviceDate } from '../utils/dateFormat';

export interface DatePickerProps {
  title: string;
  isOpen: boolean;
  date: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onConfirm: (date: LocalDate) => void;
  onCancel: () => void;
}

/** The native picker takes instants in the phone's zone. Noon exists on every day of the year. */
function toDeviceNoon(date: LocalDate): Date {
  return moment(date).hour(12).toDate();
}

export function DatePicker({
  isOpen,
  date,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      mode="date"
      isVisible={isOpen}
      date={toDeviceNoon(date)}
      minimumDate={minDate ? toDeviceNoon(minDate) : undefined}
      maximumDate={maxDate ? toDeviceNoon(maxDate) : undefined}
      onConfirm={(pickedDate) => onConfirm(toDeviceDate(pickedDate))}
      onCancel={onCancel}
    />
  );
}
