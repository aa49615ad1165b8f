import path from 'node:path';
import {build, createServer, preview} from 'vite';
import {buildWebPages} from '../../scripts/webPages.js';
import {createApiProxy, createProxyLogger} from './apiProxy.js';

const configFile = path.join(import.meta.dirname, 'vite.config.js');

const createServerOptions = ({port, apiUrl}) => ({
  host: '127.0.0.1',
  port,
  strictPort: true,
  proxy: createApiProxy(apiUrl),
});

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
    customLogger: createProxyLogger(),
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
      customLogger: createProxyLogger(),
      preview: createServerOptions({port, apiUrl}),
    }),
  );
}
