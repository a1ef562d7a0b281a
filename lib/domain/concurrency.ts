export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A failure affects only its caller. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task, task);
    tail = result;
    return result;
  };
}

/** Rejects with `createError()` if `promise` has not settled after `timeoutMs`. */
export async function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  createError: () => Error
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(createError()), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Lets pending renders and touches run. Awaiting a promise alone does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** How the caller of a long use case follows and cancels it. */
export type ProgressOptions = { onProgress?: (doneCount: number) => void; signal?: AbortSignal };
