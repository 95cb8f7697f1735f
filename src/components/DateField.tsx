import type { LocalDate } from '@fairlead/domain/common/primitives';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getDeviceToday, useDateFormatter } from '../utils/dateFormat';
import { DatePicker } from './DatePicker';
import { PickerField } from './PickerField';

interface DateFieldProps {
  label: string;
  value?: LocalDate;
  onChange: (date: LocalDate) => void;
  /** The limits apply to the picker only, so the caller still validates `value`. */
  minDate?: LocalDate;
  maxDate?: LocalDate;
  error?: string;
}

/** Without this, the iOS picker would show the nearest allowed date but confirm `date`. */
function clampDate(date: LocalDate, minDate = date, maxDate = date): LocalDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

/** Keep it out of sheets: iOS does not show the picker's modal beside another. */
export function DateField({
  label,
  value,
  onChange,
  error,
  ...limits
}: DateFieldProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <PickerField
        label={label}
        icon="calendar-outline"
        valueText={value && formatDate(value)}
        placeholder="Choose a date"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        {...limits}
        title={label}
        isOpen={isOpen}
        date={clampDate(value ?? getDeviceToday(), limits.minDate, limits.maxDate)}
        onCancel={() => setIsOpen(false)}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(date);
        }}
      />
    </View>
  );
}
