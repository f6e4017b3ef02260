import type { AudioClip } from '@/lib/items/item-content';
import type { AudioPlayer, PlaybackEndReason, PlaybackRequest } from '@/services/audio-player';

/** Plays `clips` one after another. `startSec` and progress are positions in the whole memo. */
export async function playMemo(
  audioPlayer: AudioPlayer,
  clips: readonly AudioClip[],
  { startSec, rate, signal, onProgress }: Omit<PlaybackRequest, 'filePath'>,
): Promise<PlaybackEndReason> {
  let clipEndSec = 0;
  for (const { filePath, durationSec } of clips) {
    const clipStartSec = clipEndSec;
    clipEndSec += durationSec;
    if (clipEndSec <= startSec) continue;

    const endReason = await audioPlayer.playFile({
      filePath,
      startSec: Math.max(0, startSec - clipStartSec),
      rate,
      signal,
      // `durationSec` is rounded, so the file can be slightly longer.
      onProgress: (positionSec) => onProgress(clipStartSec + Math.min(positionSec, durationSec)),
    });
    if (signal.aborted) return 'stopped';
    if (endReason !== 'finished') return endReason;
  }
  return 'finished';
}
