export interface TaskQueue {
  /** Runs `task` after all earlier tasks have settled. */
  runTask: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Like `runTask`, but returns the promise of an unsettled task with the same `key`, if there is one. */
  runSharedTask: (key: string, task: () => Promise<void>) => Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  const unsettledTasks = new Map<string, Promise<void>>();
  let lastTask: Promise<unknown> = Promise.resolve();

  function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  function runSharedTask(
    key: string,
    task: () => Promise<void>,
  ): Promise<void> {
    const result =
      unsettledTasks.get(key) ??
      runTask(task).finally(() => unsettledTasks.delete(key));
    unsettledTasks.set(key, result);
    return result;
  }

  return { runTask, runSharedTask };
}
