import {configureStore} from '@reduxjs/toolkit';
import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {Provider} from 'react-redux';
import {LoadingBoundary} from '~components';
import {TranslationProvider} from '~providers/TranslationProvider';
import {connectivityChanged, syncSlice} from '~redux/slices/syncSlice';

const LOADING = {isLoading: true, hasData: false};
const LOADED = {isLoading: false, hasData: true};
const FAILED = {isLoading: false, hasData: false, error: {code: 'offline'}};

const buildBoundary = requests => (
  <LoadingBoundary requests={requests}>
    <Text>Details</Text>
  </LoadingBoundary>
);

function renderBoundary(requests, {isOnline = true} = {}) {
  const store = configureStore({reducer: {sync: syncSlice.reducer}});
  store.dispatch(connectivityChanged(isOnline));
  const wrapper = ({children}) => (
    <Provider store={store}>
      <TranslationProvider>{children}</TranslationProvider>
    </Provider>
  );
  render(buildBoundary(requests), {wrapper});
}

beforeEach(() => jest.useFakeTimers());

test('hides its children while any request is loading without data', () => {
  renderBoundary([LOADED, LOADING]);

  expect(screen.queryByText('Details')).toBeNull();
});

test('shows its children at once while cached data is refreshed', () => {
  renderBoundary([{isLoading: true, hasData: true}]);

  expect(screen.getByText('Details')).toBeVisible();
});

test('shows its children at once while offline', () => {
  renderBoundary([LOADING], {isOnline: false});

  expect(screen.getByText('Details')).toBeVisible();
});

test.each([
  ['succeeds', LOADED],
  ['fails', FAILED],
])('shows its children when the request %s', (outcome, request) => {
  renderBoundary([LOADING]);
  screen.rerender(buildBoundary([request]));

  expect(screen.getByText('Details')).toBeVisible();
});

test('shows its children after a timeout of 1 second', () => {
  renderBoundary([LOADING]);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('Details')).toBeVisible();
});

test('keeps its children when a request starts later', () => {
  renderBoundary([false]);
  screen.rerender(buildBoundary([LOADING]));

  expect(screen.getByText('Details')).toBeVisible();
});
