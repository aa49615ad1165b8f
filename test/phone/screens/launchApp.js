import {readFile} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import {fireEvent, render, screen} from '@testing-library/react-native/pure';
import _ from 'lodash';
import {App} from '../../../src/App';
import {device} from '../../../src/native/device';

const IDLE_INTERVAL_MS = 40;
const TIMEOUT = {timeout: 30_000};
const LAYOUT_EVENT = {
  nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 844}},
  persist: _.noop,
};

function createEmptyStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  };
}

/** A newly installed app that is online, with assets read from the repository. */
const createDevice = apiUrl => ({
  ...device,
  apiUrl,
  name: 'Test phone',
  storage: createEmptyStorage(),
  connectivity: {subscribe: listener => listener(true)},
  files: {
    ...device.files,
    readFont: async fileName =>
      new Uint8Array(await readFile(`assets/fonts/${fileName}`)),
  },
});

// Without XMLHttpRequest, axios uses fetch.
const fetchSpy = jest.spyOn(global, 'fetch');

async function waitUntilIdle() {
  let requestCount;
  do {
    requestCount = fetchSpy.mock.calls.length;
    await Promise.allSettled(_.map(fetchSpy.mock.results, 'value'));
    await sleep(IDLE_INTERVAL_MS);
    // A long render can use up the first interval before its effects send requests.
    await sleep(IDLE_INTERVAL_MS);
  } while (fetchSpy.mock.calls.length > requestCount);
}

const getScreenProps = () =>
  screen.UNSAFE_root.findAll(({props}) => props.navigation && props.route)[0]
    .props;

/** The test renderer has no layout pass, and the board draws nothing without one. */
function emitLayoutEvents() {
  screen.UNSAFE_root.findAll(
    ({type, props}) => type === 'View' && props.onLayout,
  ).forEach(view => view.props.onLayout(LAYOUT_EVENT));
}

export async function launchApp(apiUrl) {
  render(<App device={createDevice(apiUrl)} />);
  await screen.findByRole('button', {name: 'Sign in'}, TIMEOUT);

  return {
    waitUntilIdle,

    async signIn({email, password}) {
      fireEvent.changeText(screen.getByLabelText('E-mail'), email);
      fireEvent.changeText(screen.getByLabelText('Password'), password);
      fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));
      await screen.findByLabelText(/^(Open menu|Legal name)$/, {}, TIMEOUT);
      await waitUntilIdle();
    },

    async openScreen(name, params) {
      getScreenProps().navigation.reset({routes: [{name, params}]});
      await waitUntilIdle();
      emitLayoutEvents();
      await waitUntilIdle();
      expect(getScreenProps().route).toMatchObject({name, params});
    },

    async close() {
      await waitUntilIdle();
      screen.unmount();
    },
  };
}
