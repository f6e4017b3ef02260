/** `interrupted` means that the OS paused playback, as for a call or unplugged headphones. */
export type PlaybackEndReason = 'finished' | 'stopped' | 'interrupted' | 'failed';

export interface PlaybackRequest {
  filePath: string;
  startSec: number;
  rate: number;
  signal: AbortSignal;
  onProgress(positionSec: number): void;
}

/** Holds a native player only while a file plays, so a paused memo cannot disturb a recording. */
export interface AudioPlayer {
  /** Resolves, and never rejects, once the player is released. */
  playFile(request: PlaybackRequest): Promise<PlaybackEndReason>;
}
