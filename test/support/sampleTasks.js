import {threadId} from 'node:worker_threads';
import {Refusal} from '@kaambahi/domain/refusals/index';

export const getThreadId = () => ({threadId});

export const echoInput = input => input;

/** Blocks the thread until the shared Int32Array `gate` is no longer zero. */
export function waitForGate({gate}) {
  Atomics.wait(gate, 0, 0);
}

export function throwRefusal() {
  throw new Refusal('too_many_rows', {maxCount: '50,000'});
}

export function throwError() {
  throw new TypeError('Sample defect');
}

export function exhaustHeap() {
  const arrays = [];
  while (true) {
    arrays.push(new Array(1000).fill(0));
  }
}
