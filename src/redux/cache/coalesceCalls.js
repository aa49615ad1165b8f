/** Wraps an async `task`, so that all calls during one run cause a single further run. */
export function coalesceCalls(task) {
  let isRunning = false;
  let isRequested = false;

  return async function requestRun() {
    isRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (isRequested) {
        isRequested = false;
        await task();
      }
    } finally {
      isRunning = false;
    }
  };
}
