import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Text} from 'react-native';
import {Page} from '~components';
import {FrameContext} from '~context/FrameContext';
import {renderScreen} from './renderScreen';

const emitKeyboardEvent = name =>
  act(async () =>
    DeviceEventEmitter.emit(name, {endCoordinates: {screenY: 500}}),
  );

test('hides the shared footer only while the keyboard is open', async () => {
  await renderScreen(
    <FrameContext value={{footer: <Text>Timer</Text>}}>
      <Page title="Client" />
    </FrameContext>,
  );
  const footer = screen.getByText('Timer');

  await emitKeyboardEvent('keyboardDidShow');
  expect(footer).not.toBeVisible();

  await emitKeyboardEvent('keyboardDidHide');
  expect(footer).toBeVisible();
});
