const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** Resolves true when it should run again after a delay. It does not reject. */
export type SyncTask = (signal: AbortSignal) => Promise<boolean>;

/** Runs one sync at a time, and repeats an incomplete one after a delay that doubles. */
export class SyncScheduler {
  private requestedTask: SyncTask | null = null;
  private activeRun: Promise<void> | null = null;
  private abortController = new AbortController();
  private retryTimer: ReturnType<typeof setTimeout> | null = null;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  /** Runs `task` now, or once after the running sync, however many requests arrive meanwhile. */
  request(task: SyncTask): Promise<void> {
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    return this.enqueueTask(task);
  }

  /** Resolves when the running sync has ended and none is scheduled. */
  async stop(): Promise<void> {
    this.requestedTask = null;
    this.abortController.abort();
    this.abortController = new AbortController();
    this.cancelRetry();
    await this.activeRun;
  }

  private enqueueTask(task: SyncTask): Promise<void> {
    this.cancelRetry();
    this.requestedTask = task;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  private async runWhileRequested(): Promise<void> {
    while (this.requestedTask) {
      const task = this.requestedTask;
      const { signal } = this.abortController;
      this.requestedTask = null;
      const needsRetry = await task(signal);
      if (needsRetry && !signal.aborted && !this.requestedTask) this.scheduleRetry(task);
    }
    this.activeRun = null;
  }

  private scheduleRetry(task: SyncTask): void {
    this.retryTimer = setTimeout(() => void this.enqueueTask(task), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private cancelRetry(): void {
    if (this.retryTimer) clearTimeout(this.retryTimer);
    this.retryTimer = null;
  }
}
