// Runs node:test files in batches. `node --test` would start a process for each
// file, and loading the server's modules takes longer than most files' tests.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import _ from 'lodash';

const BATCH_SIZE = 10;
// Each has a server with its own pool, and PostgreSQL allows 100 connections by default.
const PROCESS_COUNT = Math.min(availableParallelism(), 6);
const IMPORT_SCRIPT = path.join(import.meta.dirname, 'importTestFiles.js');

async function runBatch(files) {
  const child = spawn(process.execPath, [IMPORT_SCRIPT, ...files], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [report, [exitCode]] = await Promise.all([
    text(child.stdout),
    once(child, 'close'),
  ]);
  process.stdout.write(report);
  return exitCode === 0;
}

const testFiles = process.argv.slice(2);
const batchCount = Math.ceil(testFiles.length / BATCH_SIZE);
// Round-robin, because the slowest files are neighbours.
const pendingBatches = _.times(batchCount, batchIndex =>
  testFiles.filter((file, index) => index % batchCount === batchIndex),
);
const failedBatches = [];

await Promise.all(
  _.times(PROCESS_COUNT, async () => {
    while (pendingBatches.length > 0) {
      const files = pendingBatches.shift();
      if (!(await runBatch(files))) {
        failedBatches.push(files);
      }
    }
  }),
);

for (const files of failedBatches) {
  console.error(`A test failed in one of: ${files.join(' ')}`);
  process.exitCode = 1;
}
