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
  /** The limits guide the picker. The caller still validates: iOS can confirm a date outside. */
  minDate?: LocalDate;
  maxDate?: LocalDate;
  error?: string;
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
        date={value ?? getDeviceToday()}
        onCancel={() => setIsOpen(false)}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(date);
        }}
      />
    </View>
  );
}
