import { calculateRetryDelayMs } from './backoff';

export interface RetryingTask {
  /** Runs the task now or, if it is running, once more when it ends. */
  trigger: () => void;
  stop: () => void;
}

/** Never runs two calls of run at once, and repeats a call that rejects after a growing delay. */
export function createRetryingTask(run: () => Promise<void>): RetryingTask {
  let isRunning = false;
  let isRerunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function finishRun(hasFailed: boolean): void {
    isRunning = false;
    failureCount = hasFailed ? failureCount + 1 : 0;
    if (isRerunRequested) {
      trigger();
    } else if (hasFailed && !isStopped) {
      retryTimer = setTimeout(trigger, calculateRetryDelayMs(failureCount));
    }
  }

  function trigger(): void {
    isRerunRequested = isRunning;
    if (isRunning || isStopped) {
      return;
    }
    clearTimeout(retryTimer);
    isRunning = true;
    run().then(
      () => finishRun(false),
      () => finishRun(true),
    );
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { trigger, stop };
}
