import {Refusal} from '@kaambahi/domain/refusals/index';
import createLimiter from 'p-limit';
import {Piscina} from 'piscina';
import {decodeMessage, encodeMessage, listTransferables} from './messages.js';

const THREAD_ENTRY = new URL('thread.js', import.meta.url).href;
// Half of Node's default, to keep a busy thread small.
const YOUNG_HEAP_MB = 24;

function throwTranslated(cause) {
  if (cause.code === 'ERR_WORKER_OUT_OF_MEMORY') {
    throw new Refusal('too_large_to_process', {}, {cause});
  }
  if (cause.name === 'AbortError') {
    throw new Refusal('processing_timed_out', {}, {cause});
  }
  throw cause;
}

/**
 * Runs the functions that the module at `moduleUrl` exports, one at a time, in a thread
 * that starts on first use. An idle thread does not keep the process alive.
 */
export function createWorkerPool(
  {moduleUrl, maxWaitingCount, timeoutSeconds, heapMb, idleSeconds},
  logger,
) {
  const piscina = new Piscina({
    filename: THREAD_ENTRY,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: idleSeconds * 1000,
    // Node's --max-old-space-size would override these.
    resourceLimits: {
      maxOldGenerationSizeMb: heapMb,
      maxYoungGenerationSizeMb: YOUNG_HEAP_MB,
    },
  });
  piscina.on('error', error =>
    logger.error({err: error}, 'Idle worker failed'),
  );
  // Tasks wait here, so that a timeout counts from its task's start.
  const queueTask = createLimiter(1);

  async function runInThread(name, input) {
    const task = {moduleUrl, name, message: await encodeMessage(input)};
    const {message, refusal} = await piscina
      .run(task, {
        transferList: listTransferables(task.message),
        signal: AbortSignal.timeout(timeoutSeconds * 1000),
      })
      .catch(throwTranslated);
    if (refusal) {
      throw new Refusal(refusal.code, refusal.params, {fields: refusal.fields});
    }
    return decodeMessage(message);
  }

  return {
    /** `input` and the result are objects that can be cloned. Rejects with a 503 Refusal if the queue is full. */
    async runTask(name, input) {
      if (queueTask.pendingCount >= maxWaitingCount) {
        const cause = new Error(
          `Task name=${name} refused: maxWaitingCount=${maxWaitingCount}`,
        );
        throw new Refusal('server_busy', {}, {cause});
      }
      return queueTask(() => runInThread(name, input));
    },
  };
}
