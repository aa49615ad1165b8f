import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {threadId} from 'node:worker_threads';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import pino from 'pino';
import {createWorkerPool} from '../../server/workers/pool.js';

const createSamplePool = overrides =>
  createWorkerPool(
    {
      moduleUrl: new URL('../support/sampleTasks.js', import.meta.url).href,
      maxWaitingCount: 2,
      timeoutSeconds: 60,
      heapMb: 32,
      idleSeconds: 1,
      ...overrides,
    },
    pino({level: 'error'}),
  );

const createGate = () => new Int32Array(new SharedArrayBuffer(4));

function openGate(gate) {
  Atomics.store(gate, 0, 1);
  Atomics.notify(gate, 0);
}

describe('a worker pool', () => {
  it('runs a task in another thread', async () => {
    const result = await createSamplePool().runTask('getThreadId');

    assert.ok(result.threadId > threadId);
  });

  it('passes long arrays and other fields unchanged', async () => {
    const input = {
      records: _.times(2500, index => ({index, name: null})),
      emptyList: [],
      options: {isPreview: true},
    };

    assert.deepEqual(
      await createSamplePool().runTask('echoInput', input),
      input,
    );
  });

  it("rejects with a task's Refusal", async () => {
    await assert.rejects(
      createSamplePool().runTask('throwRefusal'),
      new Refusal('too_many_rows', {maxCount: '50,000'}),
    );
  });

  it("rejects with a task's unexpected error", async () => {
    await assert.rejects(createSamplePool().runTask('throwError'), {
      name: 'TypeError',
      stack: /sampleTasks/,
    });
  });

  it('refuses a task at once while its queue is full', async () => {
    const pool = createSamplePool();
    const gate = createGate();
    const acceptedTasks = _.times(3, () => pool.runTask('waitForGate', {gate}));

    await assert.rejects(pool.runTask('getThreadId'), {
      status: 503,
      code: 'server_busy',
    });

    openGate(gate);
    await Promise.all(acceptedTasks);
  });

  it('stops a task at its timeout', async () => {
    const pool = createSamplePool({timeoutSeconds: 1});

    await assert.rejects(pool.runTask('waitForGate', {gate: createGate()}), {
      status: 503,
      code: 'processing_timed_out',
    });
  });

  it('refuses only the task that exhausts its heap', async () => {
    const pool = createSamplePool();

    const [exhausting, following] = await Promise.allSettled([
      pool.runTask('exhaustHeap'),
      pool.runTask('getThreadId'),
    ]);

    assert.equal(exhausting.reason.code, 'too_large_to_process');
    assert.equal(following.status, 'fulfilled');
  });
});
