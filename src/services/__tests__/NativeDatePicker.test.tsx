import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { NativeDatePicker } from '../NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const PROPS = {
  mode: 'date',
  value: '1990-03-25',
  language: 'en',
  isDark: false,
  onChange() {},
  onDismiss() {},
};

function getPickerProps() {
  return DateTimePicker.mock.lastCall[0];
}

test('the date and its limits reach the picker in UTC', () => {
  render(
    <NativeDatePicker
      {...PROPS}
      minimumDate="1901-01-01"
      maximumDate="2027-01-11"
    />,
  );

  expect(getPickerProps()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('1990-03-25T12:00Z'),
    minimumDate: new Date('1901-01-01T12:00Z'),
    maximumDate: new Date('2027-01-11T12:00Z'),
  });
});

test.each([
  ['date', '1990-03-25', '2027-03-14'],
  ['time', '06:00', '02:30'],
])('a chosen %s has the format of the value', (mode, value, expected) => {
  const onChange = jest.fn();
  render(
    <NativeDatePicker
      {...PROPS}
      mode={mode}
      value={value}
      onChange={onChange}
    />,
  );

  getPickerProps().onValueChange({}, new Date('2027-03-14T02:30Z'));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('new callbacks are used without changing the callbacks of the picker', () => {
  const onDismiss = jest.fn();
  const { rerender } = render(<NativeDatePicker {...PROPS} />);
  const firstProps = getPickerProps();

  rerender(
    <NativeDatePicker {...PROPS} onChange={() => {}} onDismiss={onDismiss} />,
  );
  firstProps.onDismiss();

  expect(getPickerProps().onValueChange).toBe(firstProps.onValueChange);
  expect(getPickerProps().onDismiss).toBe(firstProps.onDismiss);
  expect(onDismiss).toHaveBeenCalled();
});
