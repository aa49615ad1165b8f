import {once} from 'node:events';
import argon2 from '@node-rs/argon2';
import {createApp} from './app.js';
import {createHttpServer} from './http/httpServer.js';
import {createLiveUpdates} from './http/liveUpdates.js';
import {createRequestTracker} from './http/requestTracker.js';
import {defineJobs} from './jobs/definitions.js';
import {ROUTES} from './routes/index.js';
import {createWorkerPools} from './workers/index.js';

/**
 * Assembles a server from the parts that an entry point hands in: `store`,
 * `jobs`, `rateLimiters`, `socketAdapter`, `mailer`, `clock`, `logger`, `settings`
 * and, for single sign-on, `identityProvider`. Servers in one process may share `workers`.
 */
export async function createRuntime(handedInParts, routes = ROUTES) {
  const parts = {
    passwordHasher: argon2,
    workers: createWorkerPools(handedInParts.logger),
    ...handedInParts,
    routes,
    liveUpdates: createLiveUpdates(handedInParts),
  };
  const httpServer = createHttpServer(createApp(parts, routes));
  parts.liveUpdates.attachServer(httpServer);
  const requestTracker = createRequestTracker(httpServer);
  const jobDefinitions = defineJobs(parts);
  await parts.jobs.createQueues(jobDefinitions);

  return {
    parts,

    /** Starts serving and running jobs. Returns the server's URL. */
    async start({host, port}) {
      await once(httpServer.listen(port, host), 'listening');
      await parts.jobs.startWorkers(jobDefinitions);
      return `http://${host}:${httpServer.address().port}`;
    },

    /** Lets running requests and jobs finish first. */
    async stop() {
      await requestTracker.drainRequests();
      await parts.liveUpdates.closeServer();
      await parts.jobs.stopWorkers();
      await parts.store.close();
    },
  };
}
