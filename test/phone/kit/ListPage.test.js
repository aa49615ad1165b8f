import {act, fireEvent, screen} from '@testing-library/react-native';
import {ListPage, ListRow} from '~components';
import {fillField, pressButton, renderScreen} from './renderScreen';

const CLIENTS = [{id: '1', name: 'Nimbus Labs'}];

const renderList = ({records = CLIENTS, request, search, ...paging}) =>
  renderScreen(
    <ListPage
      title="Clients"
      list={{records, request: {hasData: true, ...request}, ...paging}}
      renderRow={client => <ListRow title={client.name} />}
      search={search}
      empty={{message: 'No clients yet.'}}
    />,
  );

beforeEach(() => jest.useFakeTimers());

test('an empty list shows its prompt', async () => {
  await renderList({records: []});

  expect(screen.getByText('No clients yet.')).toBeOnTheScreen();
});

test('a search without results says that nothing matches', async () => {
  await renderList({records: [], search: {value: 'zz', onChange: jest.fn()}});

  expect(screen.getByText(/Nothing matches/)).toBeOnTheScreen();
});

test('the search is reported once typing pauses', async () => {
  const onChange = jest.fn();
  await renderList({search: {value: '', onChange}});
  fillField('Search', 'n');
  fillField('Search', 'ni');
  await act(async () => jest.advanceTimersByTime(1000));

  expect(onChange.mock.calls).toEqual([['ni']]);
});

test('a failed first load can be retried', async () => {
  const reload = jest.fn();
  await renderList({
    request: {hasData: false, error: {code: 'unreachable'}, reload},
  });
  await pressButton('Try again');

  expect(reload).toHaveBeenCalledTimes(1);
});

test('a deleted record offers no retry', async () => {
  await renderList({request: {hasData: false, error: {code: 'not_found'}}});

  expect(screen.getByText(/This record was deleted/)).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('a failed refresh keeps the cached rows and says so', async () => {
  await renderList({request: {error: {code: 'unreachable'}}});

  expect(screen.getByText('Nimbus Labs')).toBeOnTheScreen();
  expect(screen.getByText(/Could not refresh/)).toBeOnTheScreen();
});

test('reaching the end loads the next page', async () => {
  const loadMore = jest.fn();
  await renderList({hasMore: true, loadMore});
  fireEvent(screen.getByText('Nimbus Labs'), 'endReached');

  expect(loadMore).toHaveBeenCalledTimes(1);
});
