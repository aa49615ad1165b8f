import _ from 'lodash';

/** Returns `runExclusively(task)`, which runs tasks one at a time, in call order. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return function runExclusively(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(_.noop);
    return result;
  };
}
