import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Picks `date` in the native date picker, which must be open. */
export async function confirmPickerDate(date: Date) {
  const { onChange } = screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => onChange({ type: 'set' }, date));
  if (Platform.OS === 'ios') await act(async () => fireEvent.press(screen.getByText('Confirm')));
}
