import type { PlaybackEndReason, PlaybackRequest } from '@/services/audio-player';

import { playMemo } from './play-memo';

const CLIPS = ['a', 'b', 'c'].map((id) => ({
  id,
  filePath: `media/${id}.wav`,
  durationSec: 10,
  language: 'en-GB',
  levels: [],
}));

/** Each file reports second 4 and then ends with `endReason`. */
async function playFrom(startSec: number, endReason: PlaybackEndReason = 'finished') {
  const playFile = jest.fn(async ({ onProgress }: PlaybackRequest) => {
    onProgress(4);
    return endReason;
  });
  const positions: number[] = [];
  const result = await playMemo({ playFile }, CLIPS, {
    startSec,
    rate: 1,
    signal: new AbortController().signal,
    onProgress: (positionSec) => positions.push(positionSec),
  });
  const starts = playFile.mock.calls.map(([request]) => [request.filePath, request.startSec]);
  return { result, positions, starts };
}

it('starts inside the clip that holds the position and plays the rest whole', async () => {
  expect((await playFrom(13)).starts).toEqual([
    ['media/b.wav', 3],
    ['media/c.wav', 0],
  ]);
});

it('reports positions in the whole memo', async () => {
  expect((await playFrom(0)).positions).toEqual([4, 14, 24]);
});

it.each(['interrupted', 'failed'] as const)(
  'plays no further clip once one is %s',
  async (reason) => {
    expect(await playFrom(0, reason)).toMatchObject({
      result: reason,
      starts: [['media/a.wav', 0]],
    });
  },
);
