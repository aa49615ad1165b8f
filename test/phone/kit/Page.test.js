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

const renderOfflinePage = requestFields =>
  renderScreen(
    <Page
      title="Clients"
      request={{
        hasData: true,
        error: {code: 'offline'},
        reload: jest.fn(),
        ...requestFields,
      }}
    />,
  );

test('says offline that a partial list may have more', async () => {
  await renderOfflinePage({isPartial: true});

  expect(screen.getByText(/There may be more/)).toBeVisible();
});

test('says offline that an earlier total may be out of date', async () => {
  await renderOfflinePage({isSnapshot: true});

  expect(screen.getByText(/may be out of date/)).toBeVisible();
});

test('adds no notice offline to data that is synced and complete', async () => {
  await renderOfflinePage({});

  expect(screen.queryByText(/may be/)).toBeNull();
});
