import {after, before, beforeEach, describe} from 'node:test';
import {START_TIME, startTestServer} from './server.js';

function describeWithServer(title, storeKind, defineTests) {
  describe(`${title} (${storeKind})`, () => {
    // Filled in before the first test.
    const server = {};
    before(async () =>
      Object.assign(server, await startTestServer({storeKind})),
    );
    beforeEach(() => server.clock.setTime(START_TIME));
    after(() => server.stop());
    defineTests(server);
  });
}

/** Runs the tests against PostgreSQL and against the in-memory store. */
export function describeApi(title, defineTests) {
  describeWithServer(title, 'postgres', defineTests);
  describeWithServer(title, 'memory', defineTests);
}

/** For tests of locking, constraints and faults. */
export const describePostgres = (title, defineTests) =>
  describeWithServer(title, 'postgres', defineTests);
