import {act, fireEvent, screen} from '@testing-library/react-native';
import _ from 'lodash';
import {DeviceEventEmitter, Keyboard, Platform} from 'react-native';
import {KeyboardSafeView} from '~components';
import {renderScreen} from './renderScreen';

// The window is 844 points tall, and its bottom inset is 34.
const KEYBOARD_EVENT = {endCoordinates: {screenY: 510, height: 300}};
const LAYOUT_EVENT = {
  nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 844}},
  persist: _.noop,
};

const emitKeyboardEvents = (...names) =>
  act(async () =>
    names.forEach(name => DeviceEventEmitter.emit(name, KEYBOARD_EVENT)),
  );
const showKeyboard = () =>
  emitKeyboardEvents('keyboardWillShow', 'keyboardDidShow');
const hideKeyboard = () =>
  emitKeyboardEvents('keyboardWillHide', 'keyboardDidHide');

async function renderView() {
  await renderScreen(<KeyboardSafeView testID="view" />);
  const view = screen.getByTestId('view');
  await act(async () => fireEvent(view, 'layout', LAYOUT_EVENT));
  return view;
}

// React Native loads Keyboard lazily, and it tracks events only from then on.
beforeAll(() => {
  Keyboard.isVisible();
});

afterEach(hideKeyboard);

test('ends above a keyboard that opens', async () => {
  const view = await renderView();
  await showKeyboard();
  expect(view).toHaveStyle({paddingBottom: 300});
});

test('fills the window again when the keyboard closes', async () => {
  const view = await renderView();
  await showKeyboard();
  await hideKeyboard();
  expect(view).toHaveStyle({paddingBottom: 0});
});

// iOS repeats keyboardWillShow when another field takes the focus.
if (Platform.OS === 'android') {
  test('ends above a keyboard that was open before it mounted', async () => {
    await showKeyboard();
    expect(await renderView()).toHaveStyle({paddingBottom: 300});
  });
}
