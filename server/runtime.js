import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {createFontLibrary} from '@kaambahi/domain/print/fonts';
import {createApp} from './app.js';
import {createLiveUpdates} from './http/liveUpdates.js';
import {defineJobs} from './jobs/definitions.js';
import {ROUTES} from './routes/index.js';

const FONT_DIRECTORY = new URL('../assets/fonts/', import.meta.url);

/**
 * Assembles a server from the parts that an entry point hands in: `store`,
 * `jobs`, `rateLimiters`, `socketAdapter`, `mailer`, `clock`, `logger`, `settings`
 * and, for single sign-on, `identityProvider`.
 */
export async function createRuntime(handedInParts, routes = ROUTES) {
  const parts = {
    ...handedInParts,
    fonts: createFontLibrary(fileName =>
      readFile(new URL(fileName, FONT_DIRECTORY)),
    ),
    liveUpdates: createLiveUpdates(handedInParts),
  };
  const httpServer = createServer(createApp(parts, routes));
  parts.liveUpdates.attachServer(httpServer);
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
      await parts.liveUpdates.closeServer();
      await parts.jobs.stopWorkers();
      await parts.store.close();
    },
  };
}
