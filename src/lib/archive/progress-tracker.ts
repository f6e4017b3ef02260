import { CodedError } from '@/services/coded-error';

const REPORT_INTERVAL_MS = 100;

/** Reading or writing an item's rows takes about as long as copying this many bytes of media. */
export const ITEM_WORK_BYTES = 50_000;

export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives a value in 0..1, about ten times a second. */
  onProgress?(progress: number): void;
}

export class ProgressTracker {
  private completedWork = 0;
  private reportedAt = Date.now();

  constructor(
    private readonly totalWork: number,
    private readonly options: TaskOptions,
  ) {}

  /** Counts `work` as done. Rejects with code `cancelled` once the signal is aborted. */
  async advance(work: number): Promise<void> {
    this.completedWork += work;
    if (Math.abs(Date.now() - this.reportedAt) >= REPORT_INTERVAL_MS) {
      this.options.onProgress?.(Math.min(1, this.completedWork / Math.max(1, this.totalWork)));
      // A phone's file calls are synchronous, so only a timer lets the UI draw and take a tap.
      await new Promise((resolve) => setTimeout(resolve, 0));
      this.reportedAt = Date.now();
    }
    if (this.options.signal?.aborted) throw new CodedError('cancelled', 'The signal was aborted');
  }
}
