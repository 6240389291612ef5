import noop from 'lodash/noop';

export interface SerialQueue {
  /** Runs task after every earlier task has settled, and returns its result. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Resolves when the tasks enqueued so far have settled. */
  waitForTasks(): Promise<void>;
}

export function createSerialQueue(): SerialQueue {
  let lastSettlement = Promise.resolve();
  return {
    enqueueTask(task) {
      const result = lastSettlement.then(task);
      lastSettlement = result.then(noop, noop);
      return result;
    },
    waitForTasks: () => lastSettlement,
  };
}
