import { limitAsync } from 'es-toolkit/promise';

/**
 * Returns a function that runs `runTask`, never twice at a time. The calls made during a run share one further
 * run, so each call resolves after a run that started after it.
 */
export function coalesceRuns(runTask: () => Promise<void>): () => Promise<void> {
  let queuedRun: Promise<void> | null = null;
  const enqueueRun = limitAsync((): Promise<void> => {
    queuedRun = null;
    return runTask();
  }, 1);
  return () => (queuedRun ??= enqueueRun());
}
