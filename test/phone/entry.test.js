import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import BootSplash from 'react-native-bootsplash';

const mockLoadPdfKit = jest.fn();
jest.mock('pdfkit', () => mockLoadPdfKit());
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.useFakeTimers();

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [appName, getRootComponent] = registerComponent.mock.lastCall;
const pdfKitLoadCount = mockLoadPdfKit.mock.calls.length;

async function launchApp() {
  const PhoneApp = getRootComponent();
  render(<PhoneApp />);
  await screen.findByRole('button', {name: 'Sign in'});
}

test('registers the component that the native projects start', () => {
  expect(appName).toBe('Kaambahi');
});

test('does not load the PDF library at start-up', () => {
  expect(pdfKitLoadCount).toBe(0);
});

test('opens on the sign-in form', async () => {
  await launchApp();
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

test('hides the splash once the first screen is ready', async () => {
  await launchApp();
  expect(BootSplash.hide).toHaveBeenCalledTimes(1);
});

test('writes the cache to device storage', async () => {
  await launchApp();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(await AsyncStorage.getAllKeys()).toContain('persist:clients');
});
