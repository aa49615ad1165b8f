import {fork} from 'node:child_process';
import {once} from 'node:events';

/** Runs a server with the demo company for a file's tests. The result is filled in before the first. */
export function setUpDemoServer() {
  const server = {};
  let serverProcess;

  beforeAll(async () => {
    serverProcess = fork(require.resolve('./demoServerProcess'));
    Object.assign(server, ...(await once(serverProcess, 'message')));
    jest.useFakeTimers({
      now: new Date(server.time),
      advanceTimers: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    // Responses and socket events update the app at any time, as they do on a phone.
    global.IS_REACT_ACT_ENVIRONMENT = false;
  });

  afterAll(() => serverProcess.disconnect());
  return server;
}
