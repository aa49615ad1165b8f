import {describe, it} from 'node:test';
import _ from 'lodash';
import {startTestServer} from '../support/server.js';
import {runSimulation} from './simulation/runSimulation.js';

// SEEDS=1-1000 runs a longer range on the in-memory store, and SEEDS=17 one seed.
const [firstSeed, lastSeed = firstSeed] = (process.env.SEEDS ?? '1-10')
  .split('-')
  .map(Number);

const SEEDS_BY_STORE = {
  memory: _.range(firstSeed, lastSeed + 1),
  postgres: _.uniq([firstSeed, lastSeed]),
};

for (const [storeKind, seeds] of Object.entries(SEEDS_BY_STORE)) {
  describe(`offline simulation (${storeKind})`, () => {
    for (const seed of seeds) {
      it(`applies each edit once or keeps it, with seed ${seed}`, async test => {
        // redux-persist logs every failed write.
        test.mock.method(console, 'error', _.noop);
        const server = await startTestServer({storeKind});
        test.after(() => server.stop());

        test.diagnostic(JSON.stringify(await runSimulation(server, seed)));
      });
    }
  });
}
