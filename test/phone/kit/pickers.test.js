import {act, screen} from '@testing-library/react-native';
import {
  Button,
  DateControl,
  MultiSelectControl,
  SelectControl,
} from '~components';
import {DeviceContext} from '~context/DeviceContext';
import {
  fillField,
  pressButton,
  pressByRole,
  renderScreen,
} from './renderScreen';

const CLIENT = {id: '1', name: 'Nimbus Labs'};
const CLIENT_LIST = {records: [CLIENT], request: {hasData: true}};
const MEMBERS = [
  {value: 'asha', label: 'Asha'},
  {value: 'ravi', label: 'Ravi'},
];

const DatePicker = ({onChange}) => (
  <Button label="9 January" onPress={() => onChange('2027-01-09')} />
);

async function pickDate({isDatePickerInline}) {
  const onChange = jest.fn();
  await renderScreen(
    <DeviceContext value={{DatePicker, isDatePickerInline}}>
      <DateControl label="Due" value="2027-01-07" onChange={onChange} />
    </DeviceContext>,
  );
  await pressButton('Due: 7 Jan 2027');
  await pressButton('9 January');
  return onChange;
}

beforeEach(() => jest.useFakeTimers());

test('a remote select reports the id and the record', async () => {
  const onChange = jest.fn();
  await renderScreen(
    <SelectControl label="Client" list={CLIENT_LIST} onChange={onChange} />,
  );
  await pressButton('Client: Choose');
  await pressByRole('radio', 'Nimbus Labs');

  expect(onChange).toHaveBeenCalledWith('1', CLIENT);
});

test('the create action receives the search text', async () => {
  const createAction = {label: 'New client', onPress: jest.fn()};
  await renderScreen(
    <SelectControl
      label="Client"
      list={CLIENT_LIST}
      onSearch={jest.fn()}
      createAction={createAction}
    />,
  );
  await pressButton('Client: Choose');
  fillField('Search', 'Kaveri');
  await act(async () => jest.advanceTimersByTime(1000));
  await pressButton('New client');

  expect(createAction.onPress).toHaveBeenCalledWith('Kaveri');
});

test('a multiple select adds a value and stays open', async () => {
  const onChange = jest.fn();
  await renderScreen(
    <MultiSelectControl
      label="Team"
      options={MEMBERS}
      value={['asha']}
      onChange={onChange}
    />,
  );
  await pressButton('Team: Asha');
  await pressByRole('checkbox', 'Ravi');

  expect(onChange).toHaveBeenCalledWith(['asha', 'ravi']);
  expect(screen.getByRole('checkbox', {name: 'Asha'})).toBeChecked();
});

test('a date dialog commits its date at once', async () => {
  const onChange = await pickDate({isDatePickerInline: false});

  expect(onChange).toHaveBeenCalledWith('2027-01-09');
});

test('an inline calendar commits its date on Done', async () => {
  const onChange = await pickDate({isDatePickerInline: true});

  expect(onChange).not.toHaveBeenCalled();
  await pressButton('Done');
  expect(onChange).toHaveBeenCalledWith('2027-01-09');
});
