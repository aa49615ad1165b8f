import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {DeviceEventEmitter, PixelRatio, Platform} from 'react-native';
import {CellBar} from '~screens/timesheet/gridEditor/CellBar';
import {renderScreen} from './kit/renderScreen';

const finishEditing = jest.fn();

const TwoCellBar = () => {
  const [date, setDate] = useState('2027-01-04');
  const editor = {
    cell: {activity: {taskTitle: 'Logo'}, date, minutes: 0},
    text: '',
    dayMinutes: 0,
    finishEditing,
    selectNext: () => setDate('2027-01-05'),
  };
  return <CellBar editor={editor} />;
};

const getInput = () => screen.getByLabelText(/^Hours for/);

beforeEach(() => renderScreen(<TwoCellBar />));

// React Native blurs a focused input when it unmounts, which closes the keyboard.
test('Next keeps the same native input', () => {
  const input = getInput();
  fireEvent.press(screen.getByLabelText('Next cell'));
  expect(screen.getByLabelText(/Tuesday/) === input).toBe(true);
});

test('the number pad has a return key on Android only, which does not blur', () => {
  const {enterKeyHint, submitBehavior} = getInput().props;
  expect(enterKeyHint).toBe(Platform.select({android: 'next'}));
  expect(submitBehavior).toBe('submit');
});

test.each([
  [1, 1],
  [1.5, 0],
])('at font scale %d, %d hint shares the input', (scale, hintCount) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(scale);
  fireEvent.press(screen.getByLabelText('Next cell'));
  expect(screen.queryAllByText('Day 0:00').length).toBe(hintCount);
});

test('closing the keyboard saves the cell', () => {
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(finishEditing).toHaveBeenCalledTimes(1);
});
