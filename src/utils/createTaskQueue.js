// Returns a function that runs asynchronous tasks one at a time, in call order.
// A rejected task rejects its own promise and does not block later tasks.
export const createTaskQueue = () => {
  let lastResult = Promise.resolve();
  return task => {
    const runTask = () => task();
    lastResult = lastResult.then(runTask, runTask);
    return lastResult;
  };
};
