import {fireEvent, screen} from '@testing-library/react-native/pure';
import _ from 'lodash';
import {ToastSlot} from '~components';
import {getAvailableScreens} from '~routes/screens';
import {i18n} from '~translations';
import {listScreenParams} from '../../support/screenParams';
import {setUpDemoServer} from './demoServer';
import {findTreeProblems} from './findTreeProblems';
import {launchApp} from './launchApp';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const SESSIONS = {
  visitor: {isSignedIn: false},
  newOwner: {isSignedIn: true},
  admin: {isSignedIn: true, member: {role: 'admin'}},
  manager: {isSignedIn: true, member: {role: 'manager'}},
  member: {isSignedIn: true, member: {role: 'member'}},
};

const listScreenNames = session => _.map(getAvailableScreens(session), 'name');

const consoleSpies = ['error', 'warn'].map(level => jest.spyOn(console, level));

const listTabs = () => screen.queryAllByRole('tab');

function expectCleanScreen() {
  expect(findTreeProblems(screen.toJSON())).toEqual([]);
  expect(screen.queryAllByText(i18n.t('common.retry')).length).toBe(0);
  expect(screen.UNSAFE_queryAllByType(ToastSlot).length).toBeGreaterThan(0);
}

const server = setUpDemoServer();

test('the table of params lists exactly the registered screens', () => {
  const registeredNames = _.uniq(_.flatMap(SESSIONS, listScreenNames));
  expect(Object.keys(listScreenParams({})).sort()).toEqual(
    registeredNames.sort(),
  );
});

describe.each(Object.entries(SESSIONS))('%s', (accountName, session) => {
  let app;
  let paramsByScreen;

  beforeAll(async () => {
    const account = server.accounts[accountName];
    app = await launchApp(server.url);
    if (account) {
      await app.signIn(account);
    }
    paramsByScreen = listScreenParams(
      account?.records ?? {email: 'visitor@firm.example'},
    );
  });

  afterAll(() => app.close());

  test.each(listScreenNames(session))('%s renders cleanly', async name => {
    for (const params of paramsByScreen[name]) {
      await app.openScreen(name, params);
      expectCleanScreen();

      for (let index = 1; index < listTabs().length; index++) {
        fireEvent.press(listTabs()[index]);
        await app.waitUntilIdle();
        expectCleanScreen();
      }
    }
    consoleSpies.forEach(spy => expect(spy).not.toHaveBeenCalled());
  });
});

test('Month end tells a manager that it checks only their projects', async () => {
  const app = await launchApp(server.url);
  await app.signIn(server.accounts.manager);
  await app.openScreen('MonthEnd');
  const noteCount = screen.queryAllByText(/only on your projects/).length;
  await app.close();
  expect(noteCount).toBe(1);
});
