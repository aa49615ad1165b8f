import {io} from 'socket.io-client';

const RECONNECT_DELAY_MS = 1000;

export const createLiveUpdateService = (http, {apiUrl}) => ({
  /**
   * `onRejected` runs when the server ends or refuses the connection, and
   * should renew the access token. Returns a function that disconnects.
   */
  connect({onConnected, onChanged, onFailed, onRejected}) {
    // socket.io would read a path in the URL as a namespace.
    const [, origin, basePath] = apiUrl.match(/^(\w+:\/\/[^/]+)(.*?)\/*$/);
    const socket = io(origin, {
      path: `${basePath}/socket.io`,
      transports: ['websocket'],
      forceNew: true,
      auth: sendAuth => sendAuth({token: http.credentials.getAccessToken()}),
    });
    let isClosed = false;

    // socket.io reconnects by itself only while the socket is `active`.
    async function reconnectIfRejected() {
      if (socket.active || isClosed) {
        return;
      }
      await onRejected();
      setTimeout(() => !isClosed && socket.connect(), RECONNECT_DELAY_MS);
    }

    socket.on('connect', onConnected);
    socket.on('changed', ({resources}) => onChanged(resources));
    socket.on('connect_error', onFailed);
    socket.on('connect_error', reconnectIfRejected);
    socket.on('disconnect', reconnectIfRejected);

    return () => {
      isClosed = true;
      socket.disconnect();
    };
  },
});
