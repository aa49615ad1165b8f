/** Calls `task` once the next frame is on screen. Returns a function that cancels it. */
export function runAfterNextFrame(task) {
  let timeout;
  const frameId = requestAnimationFrame(() => {
    timeout = setTimeout(task);
  });

  return function cancelTask() {
    cancelAnimationFrame(frameId);
    clearTimeout(timeout);
  };
}
