import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {waitUntil} from '../../support/waitUntil.js';

const ENTRY_PATH = fileURLToPath(
  new URL('../../../server/main.js', import.meta.url),
);
const START_TIMEOUT_MS = 120_000;

/** Runs the production server with `settings` as its environment, and resolves once it listens. */
export async function startServerProcess(settings) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {...process.env, ...settings, HOST: '127.0.0.1', PORT: '0'},
  });
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', chunk => {
    output += chunk;
  });
  const waitForLog = text => waitUntil(() => output.includes(text));
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;

  async function killProcess() {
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
