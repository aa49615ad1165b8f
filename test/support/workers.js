import {Refusal} from '@kaambahi/domain/refusals/index';

/** Makes the named pool refuse every task as a full one does, until the test ends or the returned mock is restored. */
export const simulateFullPool = (testContext, server, poolName) =>
  testContext.mock.method(server.parts.workers[poolName], 'runTask', () =>
    Promise.reject(
      new Refusal('server_busy', {}, {cause: new Error('Simulated full pool')}),
    ),
  ).mock;

/** Returns the mock that counts the named pool's tasks until the test ends. */
export const spyOnPool = (testContext, server, poolName) =>
  testContext.mock.method(server.parts.workers[poolName], 'runTask').mock;
