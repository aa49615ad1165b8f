/** A stand-in for pg-boss that runs jobs on timers. */
export function createInProcessRunner(logger) {
  const definitionsByName = new Map();
  const timers = new Set();

  function scheduleJob(definition, data, retryCount = 0) {
    const {name, run, retryLimit, retryDelaySeconds} = definition;
    const isLastAttempt = retryCount === retryLimit;
    const delayMs =
      retryCount === 0 ? 0 : retryDelaySeconds * 1000 * 2 ** (retryCount - 1);
    const timer = setTimeout(async () => {
      timers.delete(timer);
      try {
        await run(data, {isLastAttempt});
      } catch (error) {
        logger.error({err: error}, `Job name=${name} failed`);
        if (!isLastAttempt) {
          scheduleJob(definition, data, retryCount + 1);
        }
      }
    }, delayMs).unref();
    timers.add(timer);
  }

  return {
    createQueues: definitions =>
      definitions.forEach(definition =>
        definitionsByName.set(definition.name, definition),
      ),
    startWorkers: definitions =>
      definitions
        .filter(({cron}) => cron)
        .forEach(definition => scheduleJob(definition, {})),
    enqueueJob: ({afterCommit}, name, data) =>
      afterCommit(() => scheduleJob(definitionsByName.get(name), data)),
    stopWorkers: () => timers.forEach(clearTimeout),
  };
}
