/** Returns `runTask(task)`, which starts each task after the previous one has settled. */
export function createSerialRunner() {
  let lastTask = Promise.resolve();
  return function runTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}

/**
 * Returns a function that runs `task` once it is not running. Calls made before
 * that run starts share it.
 */
export function coalesceCalls(task) {
  const runTask = createSerialRunner();
  let nextRun = null;
  return function requestRun() {
    nextRun ??= runTask(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}

/** Resolves when `promise` has settled or `timeoutMs` has elapsed. Never rejects. */
export function waitUntilSettled(promise, timeoutMs) {
  return new Promise(resolve => {
    const timeoutId = setTimeout(resolve, timeoutMs);
    Promise.allSettled([promise]).then(() => {
      clearTimeout(timeoutId);
      resolve();
    });
  });
}
