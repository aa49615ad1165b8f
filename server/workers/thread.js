import {Refusal} from '@kaambahi/domain/refusals/index';
import {decodeMessage, encodeMessage} from './messages.js';

/** A worker thread's entry. A Refusal is returned, because cloning an error drops its own fields. */
export default async function runTask({moduleUrl, name, message}) {
  const tasks = await import(moduleUrl);
  try {
    const result = await tasks[name](await decodeMessage(message));
    return {message: await encodeMessage(result)};
  } catch (error) {
    if (error instanceof Refusal) {
      return {refusal: error.toProblem()};
    }
    throw error;
  }
}
