import {
  DateTimePickerAndroid,
  showPicker,
} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DatePicker} from '~native/DatePicker';

const createPicker = props => (
  <DatePicker
    value="2027-01-07"
    onChange={jest.fn()}
    onDismiss={jest.fn()}
    {...props}
  />
);

const getPickerProps = () => showPicker.mock.lastCall[0];

test('opens at local midnight of the value', () => {
  render(createPicker());
  expect(getPickerProps().value).toEqual(new Date(2027, 0, 7));
});

test('allows the whole of the last day', () => {
  render(createPicker({maximumDate: '2027-01-31'}));
  expect(getPickerProps().maximumDate).toEqual(
    new Date(2027, 0, 31, 23, 59, 59, 999),
  );
});

test.each([0, 23])('reports the local date of a selection at hour %d', hour => {
  const onChange = jest.fn();
  render(createPicker({onChange}));
  getPickerProps().onValueChange({}, new Date(2027, 3, 1, hour));
  expect(onChange).toHaveBeenCalledWith('2027-04-01');
});

test('calls the onChange of the latest render', () => {
  const onChange = jest.fn();
  render(createPicker());
  screen.rerender(createPicker({onChange}));
  getPickerProps().onValueChange({}, new Date(2027, 3, 1));
  expect(onChange).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('does not reopen the dialog when the parent renders', () => {
    render(createPicker());
    screen.rerender(createPicker());
    expect(showPicker).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(createPicker());
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
