import type { ObservedTraits } from '@lapidex/domain';
import { promise as createQueue } from 'fastq';
import { InvalidPhotoError } from '../analysis/invalidPhotoError.ts';
import type { PhotoAnalyzer } from '../analysis/photoAnalyzer.ts';
import { rejectOnAbort } from '../utils/abort.ts';
import { ApiError } from '../utils/apiError.ts';

export const ANALYSIS_CONCURRENCY = 2;
export const MAX_WAITING_SCANS = 16;
const BUSY_RETRY_AFTER_SECONDS = 2;

interface AnalysisTask {
  photos: readonly Buffer[];
  signal: AbortSignal;
}

export interface AnalysisQueue {
  /** Throws a 503 when the queue is full. */
  assertCapacity(): void;
  /** Asserts the capacity, then queues `task`. A task that is aborted while it waits is never analyzed. */
  analyzePhotos(task: AnalysisTask): Promise<ObservedTraits>;
}

export function createAnalysisQueue(analyzer: PhotoAnalyzer): AnalysisQueue {
  async function runTask({ photos, signal }: AnalysisTask): Promise<ObservedTraits> {
    signal.throwIfAborted();
    try {
      return await analyzer.analyzePhotos(photos);
    } catch (error) {
      throw error instanceof InvalidPhotoError ? new ApiError('invalid_photo', error.message) : error;
    }
  }
  const queue = createQueue(runTask, ANALYSIS_CONCURRENCY);

  function assertCapacity(): void {
    if (queue.length() < MAX_WAITING_SCANS) return;
    throw new ApiError('server_busy', `The analysis queue is full (${MAX_WAITING_SCANS} waiting scans).`, {
      retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS,
    });
  }

  return {
    assertCapacity,
    async analyzePhotos(task) {
      assertCapacity();
      return rejectOnAbort(queue.push(task), task.signal);
    },
  };
}
