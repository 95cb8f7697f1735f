import { render, screen } from '@testing-library/react-native';
import { confirmPickerDate } from '../../test/support/datePicker';
import { setUpDeviceTimeZone } from '../../test/support/deviceTimeZone';
import { DatePicker } from './DatePicker';

function renderPicker() {
  const onConfirm = jest.fn();
  render(
    <DatePicker
      isOpen
      title="Date"
      date="2027-01-18"
      minDate="2027-01-08"
      maxDate="2027-01-28"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  return { onConfirm };
}

describe.each([
  ['Pacific/Auckland', '+13:00'],
  ['America/Los_Angeles', '-08:00'],
])('with the device in %s', (timeZone, offset) => {
  setUpDeviceTimeZone(timeZone);

  test('the native picker receives the date and its limits as local noon', () => {
    renderPicker();

    expect(screen.UNSAFE_getByType('DateTimePicker').props).toMatchObject({
      value: new Date(`2027-01-18T12:00${offset}`),
      minimumDate: new Date(`2027-01-08T12:00${offset}`),
      maximumDate: new Date(`2027-01-28T12:00${offset}`),
    });
  });

  test.each(['00:00', '23:59'])('a date picked at %s keeps its local day', async (time) => {
    const { onConfirm } = renderPicker();

    await confirmPickerDate(new Date(`2027-01-20T${time}${offset}`));

    expect(onConfirm).toHaveBeenCalledWith('2027-01-20');
  });
});
