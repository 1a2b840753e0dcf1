export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A task that rejects does not stop the later ones. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const pendingTask = lastTask.then(task, task);
    lastTask = pendingTask;
    return pendingTask;
  };
}
