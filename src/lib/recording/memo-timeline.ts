import type { AudioClip } from '@/lib/items/item-content';

type TimedClip = Pick<AudioClip, 'durationSec' | 'levels'>;

export interface ClipPosition {
  clipIndex: number;
  offsetSec: number;
}

export function getMemoDurationSec(clips: readonly TimedClip[]): number {
  return clips.reduce((sum, clip) => sum + clip.durationSec, 0);
}

/** Returns the clip that plays at `positionSec` of the memo, or null at and after the end. */
export function locateClip(clips: readonly TimedClip[], positionSec: number): ClipPosition | null {
  let offsetSec = Math.max(0, positionSec);
  for (const [clipIndex, { durationSec }] of clips.entries()) {
    if (offsetSec < durationSec) return { clipIndex, offsetSec };
    offsetSec -= durationSec;
  }
  return null;
}

/** Returns `levelCount` levels evenly spaced over all clips, scaled so that the loudest is 1. */
export function getMemoLevels(clips: readonly TimedClip[], levelCount: number): number[] {
  const intervalSec = getMemoDurationSec(clips) / levelCount;
  const levels = Array.from({ length: levelCount }, (_, index) => {
    const position = locateClip(clips, (index + 0.5) * intervalSec);
    const clip = position && clips[position.clipIndex];
    if (!position || !clip) return 0;
    const fraction = position.offsetSec / clip.durationSec;
    return clip.levels[Math.floor(fraction * clip.levels.length)] ?? 0;
  });
  const peakLevel = Math.max(...levels);
  return peakLevel > 0 ? levels.map((level) => level / peakLevel) : levels;
}
