/** Serializes asynchronous tasks. */

/** Returns a queue whose `runTask(task)` starts `task` once every earlier task has settled. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return {
    runTask(task) {
      const result = tail.then(task);
      // The caller receives the rejection through `result`; it must not stop later tasks.
      tail = result.then(
        () => {},
        () => {},
      );
      return result;
    },
  };
}
