import * as returnTasks from '../../workers/returnTasks.js';

// A smaller return takes less time than starting a thread.
const MAX_INLINE_RECORD_COUNT = 250;

/** Calls the function `name` of workers/returnTasks.js with a period's `records`. */
export const runReturnTask = async ({workers}, name, records) =>
  records.documents.length + records.advances.length <= MAX_INLINE_RECORD_COUNT
    ? returnTasks[name](records)
    : workers.returns.runTask(name, records);
