import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {waitUntil} from '../../support/waitUntil.js';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
const NODE_COMMAND = [process.execPath, 'server/main.js'];
const START_TIMEOUT_MS = 120_000;

/** Runs the production server with `settings` as its environment, and resolves once it listens. */
export async function startServerProcess(settings, command = NODE_COMMAND) {
  const [executable, ...args] = command;
  const child = spawn(executable, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {...process.env, ...settings, HOST: '127.0.0.1', PORT: '0'},
  });
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', chunk => {
    output += chunk;
  });
  /** Resolves with the first line that contains `text`. */
  const waitForLog = text =>
    waitUntil(() => output.split('\n').find(line => line.includes(text)));
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;

  async function killProcess() {
    // Under npm, the server is another process, which holds the output open.
    const serverPid = Number(output.match(/"pid":(\d+)/)?.[1] ?? child.pid);
    if (serverPid !== child.pid && child.stdout.readable) {
      process.kill(serverPid, 'SIGKILL');
    }
    child.kill('SIGKILL');
    await closed;
  }

  function readUrl() {
    if (hasExited()) {
      throw new Error(`Server exited with code=${child.exitCode}: ${output}`);
    }
    return output.match(/Listening on ([^"]+)"/)?.[1];
  }

  const url = await waitUntil(readUrl, START_TIMEOUT_MS).catch(async error => {
    await killProcess();
    throw error;
  });

  return {
    url,
    killProcess,
    waitForLog,
    async requestShutdown() {
      child.kill('SIGTERM');
      await waitForLog('Stopping');
    },
    async waitForExitCode() {
      await waitUntil(hasExited);
      return child.exitCode;
    },
  };
}
