/** Returns `enqueueTask(task)`, which runs async tasks one at a time in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller handles a rejection through `result`; it must not block later tasks.
    lastTask = result.catch(() => {});
    return result;
  };
}
