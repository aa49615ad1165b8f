import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {LoadingBoundary} from '~components';
import {TranslationProvider} from '~providers/TranslationProvider';

const LOADING = {isLoading: true, hasData: false};
const LOADED = {isLoading: false, hasData: true};
const FAILED = {isLoading: false, hasData: false, error: {code: 'offline'}};

const buildBoundary = requests => (
  <LoadingBoundary requests={requests}>
    <Text>Details</Text>
  </LoadingBoundary>
);

const renderBoundary = requests =>
  render(buildBoundary(requests), {wrapper: TranslationProvider});

beforeEach(() => jest.useFakeTimers());

test('hides its children while any request is loading without data', () => {
  renderBoundary([LOADED, LOADING]);

  expect(screen.queryByText('Details')).toBeNull();
});

test('shows its children at once while cached data is refreshed', () => {
  renderBoundary([{isLoading: true, hasData: true}]);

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

test('shows its children after a timeout of 2 seconds', () => {
  renderBoundary([LOADING]);
  act(() => jest.advanceTimersByTime(2000));

  expect(screen.getByText('Details')).toBeVisible();
});

test('keeps its children when a request starts later', () => {
  renderBoundary([false]);
  screen.rerender(buildBoundary([LOADING]));

  expect(screen.getByText('Details')).toBeVisible();
});
