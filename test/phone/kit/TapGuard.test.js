import {fireEvent, screen} from '@testing-library/react-native';
import {Button, SwitchControl, Touchable} from '~components';
import {renderScreen} from './renderScreen';

const FIRST_TOUCH = {pageX: 100, pageY: 300, timestamp: 5000};
const SECOND_TOUCH = {pageX: 106, pageY: 295, timestamp: 5250};

const onPress = jest.fn();

function startTouch(label, nativeEvent) {
  const control = screen.getByLabelText(label);
  fireEvent(control, 'startShouldSetResponderCapture', {nativeEvent});
  return control;
}

const tapControl = (label, touch) => fireEvent.press(startTouch(label, touch));

beforeEach(async () => {
  jest.useFakeTimers();
  await renderScreen(
    <>
      <Button label="Stop" onPress={onPress} />
      <Button label="Play" onPress={onPress} />
      <Touchable isRepeatable aria-label="Next" onPress={onPress} />
      <SwitchControl label="Billable" onChange={onPress} />
    </>,
  );
});

test('a double tap presses a button once', () => {
  tapControl('Stop', FIRST_TOUCH);
  tapControl('Stop', SECOND_TOUCH);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a double tap does not press the button that replaced the first', () => {
  tapControl('Stop', FIRST_TOUCH);
  tapControl('Play', SECOND_TOUCH);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a double tap acts once when a long render delays its second event', () => {
  tapControl('Stop', FIRST_TOUCH);
  jest.setSystemTime(Date.now() + 2000);
  tapControl('Play', SECOND_TOUCH);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a double tap toggles a switch once', () => {
  fireEvent(startTouch('Billable', FIRST_TOUCH), 'valueChange', true);
  fireEvent(startTouch('Billable', SECOND_TOUCH), 'valueChange', false);

  expect(onPress.mock.calls).toEqual([[true]]);
});

test('a quick tap on a neighbouring button acts', () => {
  tapControl('Stop', FIRST_TOUCH);
  tapControl('Play', {...SECOND_TOUCH, pageY: FIRST_TOUCH.pageY + 44});

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a tap half a second later acts', () => {
  tapControl('Stop', FIRST_TOUCH);
  tapControl('Play', {...FIRST_TOUCH, timestamp: FIRST_TOUCH.timestamp + 500});

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a repeatable button acts on both taps', () => {
  tapControl('Next', FIRST_TOUCH);
  tapControl('Next', SECOND_TOUCH);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a press without a touch, as by a screen reader, acts', () => {
  tapControl('Stop', FIRST_TOUCH);
  fireEvent.press(screen.getByLabelText('Play'));

  expect(onPress).toHaveBeenCalledTimes(2);
});
