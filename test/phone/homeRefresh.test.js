import {NavigationContext} from '@react-navigation/native';
import {configureStore} from '@reduxjs/toolkit';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {useRequest} from '~hooks/data/useRequest';
import {useHomeRefresh} from '~hooks/home/useHomeRefresh';
import {sessionSlice} from '~redux/slices/sessionSlice';
import {syncSlice} from '~redux/slices/syncSlice';

const RESOURCE_NAMES = ['documents'];
const SESSION_ERROR = new Error('The server did not answer');
const navigation = {isFocused: () => true, addListener: () => () => {}};

async function renderHomeRefresh(loadSection) {
  const services = {auth: {getSession: () => Promise.reject(SESSION_ERROR)}};
  const store = configureStore({
    reducer: {session: sessionSlice.reducer, sync: syncSlice.reducer},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: services}}),
  });
  const wrapper = ({children}) => (
    <Provider store={store}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </Provider>
  );

  const {result} = renderHook(
    () => ({
      section: useRequest(loadSection, RESOURCE_NAMES),
      home: useHomeRefresh(),
    }),
    {wrapper},
  );
  await waitFor(() => expect(result.current.section.isLoading).toBe(false));
  return result;
}

test("reloading Home repeats a section's request", async () => {
  const loadSection = jest.fn().mockResolvedValue();
  const result = await renderHomeRefresh(loadSection);

  await act(result.current.home.reload);

  expect(loadSection).toHaveBeenCalledTimes(2);
});

test('a failed reload is reported', async () => {
  const result = await renderHomeRefresh(jest.fn().mockResolvedValue());

  await act(result.current.home.reload);

  expect(result.current.home.error).toBe(SESSION_ERROR);
});
