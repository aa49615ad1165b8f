import {NavigationContext} from '@react-navigation/native';
import {configureStore} from '@reduxjs/toolkit';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {useRequest} from '~hooks/data/useRequest';
import {useHomeRefresh} from '~hooks/home/useHomeRefresh';
import {syncSlice} from '~redux/slices/syncSlice';

const RESOURCE_NAMES = ['documents'];
const SESSION_ERROR = new Error('The server did not answer');
const navigation = {isFocused: () => true, addListener: () => () => {}};

function renderHomeRefresh(loadSection) {
  const services = {auth: {getSession: () => Promise.reject(SESSION_ERROR)}};
  const store = configureStore({
    reducer: {sync: syncSlice.reducer},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: services}}),
  });
  const wrapper = ({children}) => (
    <Provider store={store}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </Provider>
  );

  return renderHook(
    () => {
      useRequest(loadSection, RESOURCE_NAMES);
      return useHomeRefresh();
    },
    {wrapper},
  );
}

test("reloading Home repeats a section's request", async () => {
  const loadSection = jest.fn().mockResolvedValue();
  const {result} = renderHomeRefresh(loadSection);
  await waitFor(() => expect(loadSection).toHaveBeenCalledTimes(1));

  await act(result.current.reload);

  expect(loadSection).toHaveBeenCalledTimes(2);
});

test('a failed reload is reported', async () => {
  const {result} = renderHomeRefresh(jest.fn().mockResolvedValue());

  await act(result.current.reload);

  expect(result.current.error).toBe(SESSION_ERROR);
});
