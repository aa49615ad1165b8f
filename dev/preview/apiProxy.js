import {createLogger} from 'vite';
import {hasSwitchCookie} from './switches.js';

const DISCONNECT_CODES = ['ECONNRESET', 'EPIPE'];

/** Vite calls this for HTTP requests and WebSocket upgrades. `false` skips the proxy. */
function dropOfflineRequest(request) {
  if (hasSwitchCookie(request.headers.cookie ?? '', 'offline')) {
    request.socket.destroy();
    return false;
  }
  return undefined;
}

export const createApiProxy = apiUrl => ({
  '/api/': {
    target: apiUrl,
    ws: true,
    bypass: dropOfflineRequest,
    rewrite: url => url.slice('/api'.length),
  },
  '/dev/': {target: apiUrl},
  // The styles of a server page that the app opens under /api.
  '/page-assets/': {target: apiUrl},
});

/** Omits the error that the proxy logs whenever a page with an open WebSocket unloads. */
export function createProxyLogger() {
  const logger = createLogger('warn');
  const logError = logger.error;
  logger.error = (message, options) => {
    const isDisconnect =
      message.includes('ws proxy') &&
      DISCONNECT_CODES.includes(options?.error?.code);
    if (!isDisconnect) {
      logError(message, options);
    }
  };
  return logger;
}
