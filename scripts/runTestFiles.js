// Runs node:test files in one process for each core. `node --test` would start one for
// each file, and loading and compiling the server takes longer than most files' tests.
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import _ from 'lodash';

// Each has a server with its own pool, and PostgreSQL allows 100 connections by default.
const PROCESS_COUNT = Math.min(availableParallelism(), 6);
const PROCESS_SCRIPT = path.join(import.meta.dirname, 'testProcess.js');

const pendingFiles = process.argv.slice(2);

async function runTestProcess() {
  const child = fork(PROCESS_SCRIPT, {
    execArgv: ['--test-reporter=spec'],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });

  function sendNextFile() {
    const file = pendingFiles.shift();
    if (file) {
      console.log(file);
      child.send(file);
    } else {
      child.disconnect();
    }
  }

  child.on('message', sendNextFile);
  sendNextFile();
  const [report, [exitCode]] = await Promise.all([
    text(child.stdout),
    once(child, 'exit'),
  ]);
  return {report, hasFailed: exitCode !== 0};
}

const results = await Promise.all(_.times(PROCESS_COUNT, runTestProcess));
for (const {report} of _.sortBy(results, 'hasFailed')) {
  process.stdout.write(report);
}
if (_.some(results, 'hasFailed') || pendingFiles.length > 0) {
  process.exitCode = 1;
}
