import { MINUTE_MS } from '@nordet/core/time/durations';
import { Piscina } from 'piscina';

/**
 * A function that runs off the request event loop. Declare it in the module that exports
 * `runTask`, as `{ moduleUrl: import.meta.url, runTask }`. Input and output are structured clones.
 */
export interface WorkerTask<Input, Output> {
  moduleUrl: string;
  runTask: (input: Input) => Output | Promise<Output>;
}

export interface WorkerPool {
  runTask<Input, Output>(task: WorkerTask<Input, Output>, input: Input): Promise<Output>;
  destroyWorkers(): Promise<void>;
}

// More threads than long-running tasks, so that alert parsing never waits behind radar work.
const MAX_THREAD_COUNT = 6;
/** Terminates the thread of a task that never ends, which would hold its feed's lock. */
const TASK_TIMEOUT_MS = 5 * MINUTE_MS;

export function createWorkerPool(): WorkerPool {
  const pool = new Piscina({
    filename: new URL('./workerEntry.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: 2 * MINUTE_MS,
  });
  return {
    runTask: ({ moduleUrl, runTask }, input) =>
      pool.run(
        { moduleUrl, exportName: runTask.name, input },
        { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) },
      ),
    destroyWorkers: () => pool.destroy(),
  };
}
