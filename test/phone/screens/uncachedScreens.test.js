import {fireEvent, screen} from '@testing-library/react-native/pure';
import _ from 'lodash';
import {Provider} from 'react-redux';
import {EmptyState, Page} from '~components';
import {syncCache} from '~redux/actions/syncActions';
import {cacheCleared} from '~redux/cache/actions';
import {RESOURCES} from '~redux/resources';
import {connectivityChanged} from '~redux/slices/syncSlice';
import {getAvailableScreens} from '~routes/screens';
import {i18n} from '~translations';
import {listScreenParams} from '../../support/screenParams';
import {setUpDemoServer} from './demoServer';
import {launchApp} from './launchApp';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** All that a screen may say offline and not online. */
const OFFLINE_TEXTS = [
  'bankLines.subtitle',
  'common.notCached',
  'common.partlyCached',
  'common.refreshFailed',
  'common.retry',
  'common.unavailable',
  'home.money.unavailable',
  'time.totalOnly',
  'unsent.banner.offline',
].map(key => i18n.t(key));

/** The empty states that depend on no list of the server's. */
const LOCAL_EMPTY_MESSAGES = [
  'search.prompt',
  'search.prompt_finance',
  'unsent.empty',
].map(key => i18n.t(key));

const MISSING_FIGURE = '–';

const server = setUpDemoServer();
const realFetch = global.fetch;

const getStore = () => screen.UNSAFE_getByType(Provider).props.store;

const listTexts = node =>
  _.isString(node)
    ? [node]
    : _.flatMap(_.isArray(node) ? node : node.children, listTexts);

const getTabLabel = tab => listTexts(tab)[0];

const readVisibleState = () => ({
  texts: listTexts(screen.toJSON()),
  emptyMessages: _.map(
    screen.UNSAFE_queryAllByType(EmptyState),
    'props.message',
  ),
});

/** Returns the `texts` and `emptyMessages` of the screen, on all of its tabs. */
async function readScreen(app, name, params) {
  await app.openScreen(name, params);
  const states = [readVisibleState()];
  for (const label of screen.queryAllByRole('tab').map(getTabLabel).slice(1)) {
    const tab = screen
      .queryAllByRole('tab')
      .find(node => getTabLabel(node) === label);
    // A nested tab leaves with its parent.
    if (tab) {
      fireEvent.press(tab);
      await app.waitUntilIdle();
      states.push(readVisibleState());
    }
  }
  return {
    texts: _.flatMap(states, 'texts'),
    emptyMessages: _.flatMap(states, 'emptyMessages'),
  };
}

function setOnline(isOnline) {
  global.fetch = isOnline
    ? realFetch
    : () => Promise.reject(new TypeError('Network request failed'));
  getStore().dispatch(connectivityChanged(isOnline));
}

/**
 * Leaves the cache as in a company too large for any list to fit: with the members,
 * and the records of `ids`. Returns the records that it keeps.
 */
function shrinkCache(ids) {
  const {dispatch, getState} = getStore();
  const state = getState();
  dispatch(cacheCleared());
  return RESOURCES.flatMap(({name, actions, selectEntities}) => {
    const records = _.filter(
      selectEntities(state),
      ({id}) => name === 'members' || ids.includes(id),
    );
    dispatch(
      actions.workingSetReceived({records, removedIds: [], syncedLists: []}),
    );
    return records;
  });
}

/** Returns what the screen says offline, with no list cached, that the phone cannot know. */
async function findUnfoundedTexts(app, name, params) {
  setOnline(true);
  const online = await readScreen(app, name, params);

  setOnline(false);
  await app.waitUntilIdle();
  const records = shrinkCache(_.values(params));
  const offline = await readScreen(app, name, params);

  const knownTexts = [
    ...online.texts,
    ..._.flatMap(records, _.values),
    ..._.map(screen.UNSAFE_queryAllByType(Page), 'props.title'),
    MISSING_FIGURE,
  ];
  return _.difference(
    _.union(
      _.difference(offline.texts, knownTexts),
      // Also when the demo company has none of that kind.
      _.difference(offline.emptyMessages, LOCAL_EMPTY_MESSAGES),
    ),
    OFFLINE_TEXTS,
  );
}

describe.each(['admin', 'member'])('with no list cached, as %s', role => {
  const screens = getAvailableScreens({isSignedIn: true, member: {role}});
  let app;

  beforeAll(async () => {
    app = await launchApp(server.url);
    await app.signIn(server.accounts[role]);
    await getStore().dispatch(syncCache());
  });

  afterAll(() => {
    setOnline(true);
    return app.close();
  });

  test.each(_.map(screens, 'name'))('%s claims nothing unknown', async name => {
    for (const params of listScreenParams(server.accounts[role].records)[
      name
    ]) {
      expect(await findUnfoundedTexts(app, name, params)).toEqual([]);
    }
  });
});
