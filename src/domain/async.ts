export type SerialExecutor = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A failed task does not stop later ones. */
export function createSerialExecutor(): SerialExecutor {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

export function waitForMs(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Settles as `promise` does, or resolves to `timeoutResult` after `timeoutMs`. */
export function resolveWithin<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  timeoutResult: Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(timeoutResult), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
