import {fireEvent, screen} from '@testing-library/react-native/pure';
import axios from 'axios';
import {Provider} from 'react-redux';
import {resourcesChanged} from '~redux/slices/syncSlice';
import {setUpDemoServer} from './demoServer';
import {launchApp} from './launchApp';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const server = setUpDemoServer();
let app, colleague, records;

async function createApiClient({email, password}) {
  const api = axios.create({baseURL: server.url});
  api.interceptors.response.use(response => response.data);
  const {accessToken} = await api.post('/auth/login', {email, password});
  api.defaults.headers.Authorization = `Bearer ${accessToken}`;
  return api;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
  await app.waitUntilIdle();
}

/** Does what a socket event does, since a test cannot wait for one. */
async function dispatchChange(resourceName) {
  const {store} = screen.UNSAFE_getByType(Provider).props;
  store.dispatch(resourcesChanged([resourceName]));
  await app.waitUntilIdle();
}

beforeAll(async () => {
  const {admin} = server.accounts;
  records = admin.records;
  colleague = await createApiClient(admin);
  app = await launchApp(server.url);
  await app.signIn(admin);
});

afterEach(async () => {
  if (screen.queryByRole('button', {name: 'OK'})) {
    await pressButton('OK');
  }
});

afterAll(() => app.close());

const DELETABLE_RECORDS = [
  {
    screenName: 'Invoice',
    resourcePath: '/documents',
    buildFields: description => ({
      type: 'invoice',
      clientId: records.draftInvoice.clientId,
      date: records.today,
      lines: [{description, qty: 1, unitPrice: 1000, gstRate: 18}],
    }),
    buttonNames: ['More actions', 'Delete draft'],
  },
  {
    screenName: 'Expense',
    resourcePath: '/expenses',
    buildFields: description => ({
      projectId: records.expense.projectId,
      date: records.today,
      amount: 1000,
      description,
    }),
    buttonNames: ['Delete expense'],
  },
];

describe.each(DELETABLE_RECORDS)(
  'Delete on $screenName, confirmed after an unseen edit,',
  ({screenName, resourcePath, buildFields, buttonNames}) => {
    let recordPath;

    async function openConfirmation() {
      for (const name of buttonNames) {
        await pressButton(name);
      }
    }

    beforeEach(async () => {
      const {id} = await colleague.post(resourcePath, buildFields('Taxi'));
      recordPath = `${resourcePath}/${id}`;
      await app.openScreen('Items');
      await app.pushScreen(screenName, {id});
      await openConfirmation();
      await colleague.patch(recordPath, buildFields('Flight to Pune'));
      await pressButton('Delete');
    });

    test('says that nothing was deleted', async () => {
      expect(await screen.findByText('Not deleted')).toBeTruthy();
    });

    test('leaves the edited record on screen', async () => {
      await pressButton('OK');

      expect(await screen.findByText('Flight to Pune')).toBeTruthy();
    });

    test('deletes on the second attempt', async () => {
      await pressButton('OK');

      await openConfirmation();
      await pressButton('Delete');

      await expect(colleague.get(recordPath)).rejects.toMatchObject({
        status: 404,
      });
    });
  },
);

// The demo company has filed October and November monthly.
test('Home keeps a quarter monthly after a change to quarterly filing', async () => {
  await colleague.patch('/organisation', {filingFrequency: 'quarterly'});
  await dispatchChange('organisation');

  await app.openScreen('Home');

  expect(await screen.findByText('GSTR-1 for December 2026')).toBeTruthy();
});

// Last, because its unsaved form blocks navigation.
test("the editor warns when its client's currency changes under unsaved prices", async () => {
  const {id: clientId} = await colleague.post('/clients', {
    name: 'Harbour Analytics',
    gstCategory: 'overseas',
    country: 'US',
    currency: 'INR',
  });
  await app.openScreen('DocumentEditor', {type: 'invoice', clientId});
  await pressButton('New line');
  fireEvent.changeText(screen.getByLabelText('Price'), '50000');
  await app.waitUntilIdle();

  await colleague.patch(`/clients/${clientId}`, {currency: 'USD'});
  await dispatchChange('clients');

  expect(await screen.findByText('These prices are now in USD')).toBeTruthy();
});
