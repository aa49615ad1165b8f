import {once} from 'node:events';
import {createServer, request as createRequest} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import _ from 'lodash';

const API_HEADERS = {'Content-Type': 'application/json', 'Kaambahi-Api': '1'};

/** Each takes `forward()`, which calls the API. Returning nothing resets the connection. */
export const FAULTS = {
  none: forward => forward(),
  lostRequest: _.noop,
  async lostResponse(forward) {
    await forward();
  },
  async duplicateRequest(forward) {
    await forward();
    return forward();
  },
  async truncatedResponse(forward) {
    const response = await forward();
    return {...response, body: response.body.slice(0, 10)};
  },
  captivePortal: () => ({
    status: 200,
    headers: {'Content-Type': 'text/html'},
    body: '<h1>Sign in to Wi-Fi</h1>',
  }),
  firewallPage: () => ({
    status: 403,
    headers: {'Content-Type': 'text/html'},
    body: '<h1>Blocked</h1>',
  }),
};

export const createStatusFault = status => () => ({
  status,
  headers: API_HEADERS,
  body: JSON.stringify({status, code: `status_${status}`}),
});

/**
 * Starts a proxy to `apiUrl`. Tests assign `chooseFault(request)`. Every
 * request that reaches the API is appended to `deliveries`, with its status.
 */
export async function startFaultyProxy(apiUrl, deliveries = []) {
  async function forwardRequest(request) {
    const {method, url, headers, body} = request;
    const [response] = await once(
      createRequest(`${apiUrl}${url}`, {method, headers}).end(body),
      'response',
    );
    deliveries.push({...request, status: response.statusCode});
    return {
      status: response.statusCode,
      headers: _.pick(response.headers, ['content-type', 'kaambahi-api']),
      body: await readText(response),
    };
  }

  function findFault(request) {
    // The app asks for this only while its device reports no link.
    if (request.url === '/health') {
      return proxy.isReachableOffline ? FAULTS.none : FAULTS.lostRequest;
    }
    return proxy.chooseFault?.(request) ?? FAULTS.none;
  }

  const server = createServer(async (incoming, outgoing) => {
    const request = {
      method: incoming.method,
      url: incoming.url,
      key: incoming.headers['idempotency-key'],
      headers: _.pick(incoming.headers, [
        'authorization',
        'content-type',
        'idempotency-key',
      ]),
      body: (await readText(incoming)) || undefined,
    };
    const response = await findFault(request)(() => forwardRequest(request));
    if (response) {
      outgoing.writeHead(response.status, response.headers).end(response.body);
    } else {
      outgoing.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: `http://127.0.0.1:${server.address().port}`,
    deliveries,
    chooseFault: null,
    isReachableOffline: false,

    /** Applies one of `faults` to each of the next requests under `urlPrefix`. */
    injectFaults(urlPrefix, ...faults) {
      proxy.chooseFault = ({url}) =>
        url.startsWith(urlPrefix) ? faults.shift() : undefined;
    },

    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
  return proxy;
}
