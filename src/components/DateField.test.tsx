import { render, screen, userEvent } from '@testing-library/react-native';
import { toDeviceDate } from '../utils/dateFormat';
import { DateField } from './DateField';

test.each([
  ['2027-01-01', '2027-01-08'],
  ['2027-02-01', '2027-01-28'],
])('with the out-of-range value %s, the picker opens on %s', async (value, expectedDate) => {
  render(
    <DateField
      label="Ready"
      value={value}
      minDate="2027-01-08"
      maxDate="2027-01-28"
      onChange={jest.fn()}
    />,
  );

  await userEvent.press(screen.getByRole('button', { name: /^Ready: / }));

  expect(toDeviceDate(screen.UNSAFE_getByType('DateTimePicker').props.value)).toBe(expectedDate);
});
