import { BYTES_PER_SECOND, readWavLayout } from '@/lib/recording/wav';
import type { AudioPlayer, PlaybackEndReason, PlaybackRequest } from '@/services/audio-player';
import type { FileStore } from '@/services/file-store';

const PROGRESS_INTERVAL_MS = 250;

/** Plays a WAV file on the clock. Like a real player, it fails on a file that it cannot parse. */
export class FakeAudioPlayer implements AudioPlayer {
  /** The requests that are playing now. */
  readonly activeRequests = new Set<PlaybackRequest>();
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  async playFile(request: PlaybackRequest): Promise<PlaybackEndReason> {
    const { filePath, startSec, rate, signal, onProgress } = request;
    const layout = await readWavLayout(this.fileStore, filePath);
    if (signal.aborted) return 'stopped';
    if (!layout?.isHeaderComplete) return 'failed';

    this.activeRequests.add(request);
    let positionSec = startSec;
    let timer: ReturnType<typeof setInterval> | undefined;
    const endReason = await new Promise<PlaybackEndReason>((resolve) => {
      signal.addEventListener('abort', () => resolve('stopped'));
      timer = setInterval(() => {
        positionSec += (rate * PROGRESS_INTERVAL_MS) / 1000;
        if (positionSec >= layout.dataLength / BYTES_PER_SECOND) resolve('finished');
        else onProgress(positionSec);
      }, PROGRESS_INTERVAL_MS);
    });
    clearInterval(timer);
    this.activeRequests.delete(request);
    return endReason;
  }
}
