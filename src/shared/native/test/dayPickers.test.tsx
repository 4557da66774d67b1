import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {AndroidDayPicker} from '../AndroidDayPicker';
import {IosDayPicker} from '../IosDayPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const props = {
  value: '2027-01-08',
  min: '2027-01-07',
  max: '2027-01-10',
  language: 'es',
  onPick: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test.each([
  ['Android', AndroidDayPicker, () => DateTimePickerAndroid.open.mock.lastCall[0]],
  ['iOS', IosDayPicker, () => screen.UNSAFE_getByType('DateTimePicker').props],
])("%s's picker takes and gives days of the phone's calendar", (_name, Picker, optionsOf) => {
  render(<Picker {...props} />);
  const {value, minimumDate, maximumDate, onValueChange} = optionsOf();
  expect([minimumDate, value, maximumDate].map(date => date.getDate())).toEqual([7, 8, 10]);
  onValueChange({}, new Date(2027, 0, 9, 0, 0));
  onValueChange({}, new Date(2027, 0, 9, 23, 59));
  expect(props.onPick.mock.calls).toEqual([['2027-01-09'], ['2027-01-09']]);
});

test("Android's dialog opens once, calls the newest handler and closes with its screen", () => {
  const onDismiss = jest.fn();
  render(<AndroidDayPicker {...props} />);
  screen.rerender(<AndroidDayPicker {...props} onDismiss={onDismiss} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();
  expect(onDismiss).toHaveBeenCalledTimes(1);
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test("iOS's calendar can be closed without choosing", () => {
  render(<IosDayPicker {...props} />);
  fireEvent.press(screen.getByText(/cerrar/i));
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onPick).not.toHaveBeenCalled();
});
