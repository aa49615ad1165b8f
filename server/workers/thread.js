import {Refusal} from '@kaambahi/domain/refusals/index';

/** A worker thread's entry. A Refusal is returned, because cloning an error drops its own fields. */
export default async function runTask({moduleUrl, name, input}) {
  const tasks = await import(moduleUrl);
  try {
    return {result: await tasks[name](input)};
  } catch (error) {
    if (error instanceof Refusal) {
      return {refusal: error.toProblem()};
    }
    throw error;
  }
}
