import path from 'node:path';
import {build, createServer, preview} from 'vite';
import {buildWebPages} from '../../scripts/webPages.js';
import {hasSwitchCookie} from './switches.js';

const configFile = path.join(import.meta.dirname, 'vite.config.js');

/** Makes API calls fail as they do without a signal while the offline switch is on. */
function dropOfflineRequests({middlewares}) {
  middlewares.use('/api/', (request, response, next) => {
    if (hasSwitchCookie(request.headers.cookie ?? '', 'offline')) {
      response.destroy();
    } else {
      next();
    }
  });
}

const offlinePlugin = {
  name: 'offline-switch',
  configureServer: dropOfflineRequests,
  configurePreviewServer: dropOfflineRequests,
};

function createServerOptions({port, apiUrl}) {
  return {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      '/api/': {
        target: apiUrl,
        ws: true,
        rewrite: url => url.slice('/api'.length),
      },
      '/dev/': {target: apiUrl},
    },
  };
}

function toServerHandle(server) {
  return {
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    close: () => server.close(),
  };
}

/** Serves the preview from source. Port 0 picks a free port. */
export async function startPreview({port, apiUrl}) {
  await buildWebPages();
  const server = await createServer({
    configFile,
    plugins: [offlinePlugin],
    server: createServerOptions({port, apiUrl}),
  });
  return toServerHandle(await server.listen());
}

/** Writes a production build of the preview to build/preview. */
export async function buildPreview() {
  await buildWebPages();
  await build({configFile});
}

/** Serves the output of `buildPreview`. Port 0 picks a free port. */
export async function servePreviewBuild({port, apiUrl}) {
  return toServerHandle(
    await preview({
      configFile,
      plugins: [offlinePlugin],
      preview: createServerOptions({port, apiUrl}),
    }),
  );
}
