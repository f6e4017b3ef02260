import { getMemoLevels, locateClip } from './memo-timeline';

const CLIPS = [
  { durationSec: 2, levels: [0.25, 0.5] },
  { durationSec: 4, levels: [0.125] },
];

it.each([
  [0, { clipIndex: 0, offsetSec: 0 }],
  [2, { clipIndex: 1, offsetSec: 0 }],
  [5.5, { clipIndex: 1, offsetSec: 3.5 }],
  [6, null],
])('locates second %d of the memo', (positionSec, expected) => {
  expect(locateClip(CLIPS, positionSec)).toEqual(expected);
});

it('gives each clip bars in proportion to its duration, scaled to the loudest', () => {
  expect(getMemoLevels(CLIPS, 6)).toEqual([0.5, 1, 0.25, 0.25, 0.25, 0.25]);
});

it('draws a flat line for a clip without levels', () => {
  expect(getMemoLevels([{ durationSec: 3, levels: [] }], 2)).toEqual([0, 0]);
});
