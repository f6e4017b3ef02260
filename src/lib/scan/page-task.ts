/** The options of an import or a recognition, which works through pages one at a time. */
export interface PageTaskOptions<Progress> {
  /** An abort takes effect after the page in progress. */
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}
