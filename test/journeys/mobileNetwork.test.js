import {expect, test} from '@playwright/test';
import {measureNetwork} from '../../bench/network/index.js';
import {seedDatabase} from '../../bench/seed/index.js';
import {startTestServer} from '../support/server.js';

test('the usual company stays within its budgets of requests and bytes', async ({
  browser,
}) => {
  // The company is seeded up to the real date.
  const server = await startTestServer({clock: {getTime: () => new Date()}});
  try {
    const {url: apiUrl, databaseUrl} = server;
    const company = await seedDatabase(databaseUrl, 1);

    const rows = await measureNetwork({browser, company, apiUrl, databaseUrl});

    expect(rows.filter(({result}) => result !== 'ok')).toEqual([]);
  } finally {
    await server.stop();
  }
});
