import type { Library } from '@/lib/library';
import { runOrganiseJob } from '@/lib/organise/organise-item';
import { downloadEmbedder, embedNextChunks } from '@/lib/search/embed-chunks';
import { getErrorCode } from '@/services/coded-error';

import { completeJob, readNextJob, type Job } from './job-rows';

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface JobQueueListener {
  onJobComplete(job: Job): void;
  /** No job is left that can run now. */
  onIdle?(): void;
  /** The generator reported that it is no longer available. */
  onModelUnavailable(): void;
}

/** Runs the rows of `jobs`, newest first and one at a time. It begins paused. */
export class JobQueue {
  private isPaused = true;
  private hasWakeRequest = false;
  private activeRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private readonly requestedLanguages = new Set<string>();

  constructor(
    private readonly library: Library,
    private readonly listener: JobQueueListener,
  ) {}

  resume(): void {
    this.isPaused = false;
    this.requestedLanguages.clear();
    this.cancelRetry();
    this.wake();
  }

  /** The running job finishes, and no other starts. */
  pause(): void {
    this.isPaused = true;
    this.cancelRetry();
  }

  /** Starts on jobs that have been added. */
  wake(): void {
    this.hasWakeRequest = true;
    this.activeRun ??= this.runWhileRequested();
  }

  async waitUntilIdle(): Promise<void> {
    await this.activeRun;
  }

  private async runWhileRequested(): Promise<void> {
    do {
      this.hasWakeRequest = false;
      // A database error, such as a full disk, leaves the job in place for the retry.
      await this.runJobs().catch(() => this.scheduleRetry());
    } while (this.hasWakeRequest);
    this.activeRun = null;
    this.listener.onIdle?.();
  }

  private async runJobs(): Promise<void> {
    while (!this.isPaused) {
      // Embedding goes on while the generator's retry delay runs.
      const kinds = this.retryTimer ? (['embed'] as const) : (['organise', 'embed'] as const);
      const job = await readNextJob(this.library.database, kinds);
      if (!job) return;
      await this.library.modelMutex.runExclusive(() =>
        job.kind === 'organise' ? this.organiseItem(job) : this.embedItem(job),
      );
    }
  }

  private async organiseItem(job: Job): Promise<void> {
    try {
      await runOrganiseJob(this.library, job);
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      this.listener.onJobComplete(job);
    } catch (error) {
      if (getErrorCode(error) === 'modelUnavailable') this.listener.onModelUnavailable();
      this.scheduleRetry();
    }
  }

  private async embedItem(job: Job): Promise<void> {
    // A failed item stays findable by its words, and `enqueueStaleEmbeddings` queues it again.
    const hasMoreChunks = await embedNextChunks(this.library, job.itemId, (language) =>
      this.requestEmbedder(language),
    ).catch(() => false);
    if (hasMoreChunks) return;
    await completeJob(this.library.database, job);
    this.listener.onJobComplete(job);
  }

  /** Other jobs go on during the download. One that fails is not repeated until `resume`. */
  private requestEmbedder(language: string): void {
    if (this.requestedLanguages.has(language)) return;
    this.requestedLanguages.add(language);
    downloadEmbedder(this.library, language).then(
      () => this.wake(),
      () => undefined,
    );
  }

  private scheduleRetry(): void {
    if (this.isPaused || this.retryTimer) return;
    this.retryTimer = setTimeout(() => this.resume(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private cancelRetry(): void {
    if (this.retryTimer) clearTimeout(this.retryTimer);
    this.retryTimer = null;
  }
}
