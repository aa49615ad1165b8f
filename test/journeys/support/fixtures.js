import {test as base, expect} from '@playwright/test';
import {servePreviewBuild} from '../../../dev/preview/server.js';
import {START_TIME, startTestServer} from '../../support/server.js';
import {createAppDriver} from './appDriver.js';
import {watchForHang} from './hangReport.js';
import {collectPageProblems} from './pageProblems.js';
import {collectRequestProblems} from './requestProblems.js';

export {expect};

export const test = base.extend({
  storeKind: ['postgres', {scope: 'worker', option: true}],

  server: [
    async ({storeKind}, provide) => {
      const server = await startTestServer({storeKind});
      const preview = await servePreviewBuild({port: 0, apiUrl: server.url});
      await provide({...server, previewUrl: preview.url});
      await preview.close();
      await server.stop();
    },
    {scope: 'worker'},
  ],

  // Runs before `beforeEach` hooks, whose tokens would otherwise carry the previous test's time.
  serverClockReset: [
    async ({server}, provide) => {
      server.clock.setTime(START_TIME);
      await provide();
    },
    {auto: true},
  ],

  app: async ({page, server}, provide, testInfo) => {
    const pageProblems = await collectPageProblems(page);
    const requestProblems = collectRequestProblems(page);
    const assertResponsive = await watchForHang(page);
    const app = createAppDriver(page, server);
    await app.setTime(START_TIME);
    await provide(app);
    if (testInfo.errors.length > 0) {
      await assertResponsive();
    }
    expect([...pageProblems, ...requestProblems]).toEqual([]);
  },
});
