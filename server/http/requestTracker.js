import {once} from 'node:events';

function disableKeepAlive(response) {
  if (!response.headersSent) {
    response.setHeader('Connection', 'close');
  }
}

/** Tracks running requests, because `httpServer.close` alone leaves busy keep-alive connections open. */
export function createRequestTracker(httpServer) {
  const openResponses = new Set();
  httpServer.prependListener('request', (request, response) => {
    openResponses.add(response);
    response.once('close', () => openResponses.delete(response));
    if (!httpServer.listening) {
      disableKeepAlive(response);
    }
  });

  return {
    /** Stops listening, waits for running requests, then closes every HTTP connection. */
    async drainRequests() {
      httpServer.close();
      openResponses.forEach(disableKeepAlive);
      // A Set's iterator skips deleted entries and visits added ones.
      for (const response of openResponses) {
        await once(response, 'close');
      }
      httpServer.closeAllConnections();
    },
  };
}
