import assert from 'node:assert/strict';
import {it, mock} from 'node:test';
import {addMinutes} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {createHttpClient} from '~services/http';
import {assertFields} from '../support/apiClient.js';
import {START_TIME} from '../support/server.js';
import {createStatusFault, FAULTS} from './support/faultyProxy.js';
import {describeOffline} from './support/offlineSuite.js';
import {createKeychain} from './support/testDevice.js';

const CLIENT = {name: 'Asha Traders', stateCode: '29'};

describeOffline('the HTTP client', fixture => {
  async function createAdminClient({isOnline = true} = {}) {
    const {proxy} = fixture.device;
    const onSessionExpired = mock.fn(() => http.credentials.clearTokens());
    const tokens = _.pick(fixture.admin, ['accessToken', 'refreshToken']);
    const http = createHttpClient({
      device: {apiUrl: proxy.url, keychain: createKeychain(tokens)},
      isOnline: () => isOnline,
      onOnline() {
        isOnline = true;
      },
      onSessionExpired,
    });
    await http.credentials.restoreTokens();
    return {http, proxy, onSessionExpired};
  }

  const expireAccessTokens = () =>
    fixture.server.clock.setTime(addMinutes(START_TIME, 16));

  const countClients = async () =>
    (await fixture.admin.get('/clients')).items.length;

  it('shares one refresh between parallel 401s', async () => {
    const {http, proxy} = await createAdminClient();
    expireAccessTokens();

    await Promise.all(_.times(8, () => http.post('/notifications/read')));

    assert.equal(_.filter(proxy.deliveries, {url: '/auth/refresh'}).length, 1);
  });

  for (const faultName of ['lostRequest', 'lostResponse', 'captivePortal']) {
    it(`keeps the session after ${faultName} during a refresh`, async () => {
      const {http, proxy, onSessionExpired} = await createAdminClient();
      expireAccessTokens();
      proxy.injectFaults('/auth/refresh', FAULTS[faultName]);

      await assert.rejects(http.get('/clients'), {code: 'unreachable'});
      await http.get('/clients');

      assert.equal(onSessionExpired.mock.callCount(), 0);
    });
  }

  it('ends the session once when the refresh is refused', async () => {
    const {http, onSessionExpired} = await createAdminClient();
    await fixture.admin.post('/auth/logout');

    await Promise.allSettled(_.times(3, () => http.get('/clients')));

    assert.equal(onSessionExpired.mock.callCount(), 1);
  });

  it('reuses the key until a write with a lost response succeeds', async () => {
    const {http, proxy} = await createAdminClient();
    proxy.injectFaults('/clients', FAULTS.lostResponse, createStatusFault(429));

    await assert.rejects(http.post('/clients', CLIENT), {code: 'unreachable'});
    await assert.rejects(http.post('/clients', CLIENT), {status: 429});
    await http.post('/clients', CLIENT);

    assert.equal(await countClients(), 1);
  });

  it('uses a new key for an equal write after a success', async () => {
    const {http} = await createAdminClient();

    await http.post('/clients', CLIENT);
    await http.post('/clients', CLIENT);

    assert.equal(await countClients(), 2);
  });

  it('sends nothing while offline', async () => {
    const {http} = await createAdminClient({isOnline: false});

    await assert.rejects(http.post('/clients', CLIENT), {code: 'offline'});

    assert.equal(await countClients(), 0);
  });

  it('sends a request if the server answers, although the device reports no link', async () => {
    const {http, proxy} = await createAdminClient({isOnline: false});
    proxy.isReachableOffline = true;

    await http.post('/clients', CLIENT);

    assert.equal(await countClients(), 1);
  });

  it('sends parallel reads as one request, and identical ones once', async () => {
    const {http, proxy} = await createAdminClient();

    await Promise.all(
      ['/clients', '/items', '/clients'].map(path => http.get(path)),
    );

    assert.deepEqual(JSON.parse(_.last(proxy.deliveries).body).reads, [
      {path: '/clients'},
      {path: '/items'},
    ]);
  });

  it('reuses the body of a read that has not changed', async () => {
    const {http} = await createAdminClient();

    assert.equal(await http.get('/projects'), await http.get('/projects'));
  });

  it('rejects only the refused read of a batch', async () => {
    const {http} = await createAdminClient();

    const [refused, answered] = await Promise.allSettled([
      http.get(`/clients/${fixture.project.id}`),
      http.get('/clients'),
    ]);

    assertFields(refused.reason, {status: 404, code: 'not_found'});
    assert.deepEqual(answered.value.items, []);
  });

  it("reports the server's reason for a refused download", async () => {
    const {http} = await createAdminClient();

    await assert.rejects(
      http.getBytes(`/documents/${fixture.project.id}/pdf`),
      {
        code: 'not_found',
      },
    );
  });
});
