import { resolveConflict, type Resolution } from '@/lib/sync/resolve-conflict';
import type { SyncRecord } from '@/lib/sync/sync-record';

import { simulateSeed } from './simulate-seed';

jest.mock('@/lib/sync/resolve-conflict');

type Merge = (local: SyncRecord, remote: SyncRecord) => Resolution;

/** It catches every broken merge below. Later seeds run only when a change to sync ends that. */
const FIRST_SEED = 3;

const realMerge: Merge = jest.requireActual('@/lib/sync/resolve-conflict').resolveConflict;

function chooseWinner(resolution: Resolution, winner: SyncRecord): Resolution {
  const version = { ...winner.version, vector: resolution.merged.version.vector };
  return { ...resolution, winner, merged: { ...winner, version } };
}

const dropLosingText: Merge = (local, remote) => ({
  ...realMerge(local, remote),
  conflictCopy: null,
});

const preferLiveItem: Merge = (local, remote) => {
  const resolution = realMerge(local, remote);
  const liveItem = [local, remote].find(({ data }) => data.kind === 'item' && data.value !== null);
  return resolution.conflictCopy && liveItem ? chooseWinner(resolution, liveItem) : resolution;
};

const keepLocalValue: Merge = (local, remote) => {
  const resolution = realMerge(local, remote);
  return local.data.kind === 'aiResult' ? { ...resolution, winner: local } : resolution;
};

const copyEveryDeletedItem: Merge = (local, remote) => {
  if (remote.data.value !== null) return realMerge(local, remote);
  const unawareTombstone = { ...remote, version: { ...remote.version, vector: {} } };
  const { conflictCopy } = realMerge(local, unawareTombstone);
  return { ...realMerge(local, remote), conflictCopy };
};

async function findFailure(pattern: RegExp): Promise<string | null> {
  for (let seed = FIRST_SEED; seed < FIRST_SEED + 10; seed += 1) {
    const failure = await simulateSeed(seed);
    if (failure && pattern.test(failure)) return failure;
  }
  return null;
}

describe('the sync simulation', () => {
  it.each([1, 2, 3])('passes seed %i', async (seed) => {
    jest.mocked(resolveConflict).mockImplementation(realMerge);

    expect(await simulateSeed(seed)).toBeNull();
  });

  it.each([
    ['drops the losing text', dropLosingText, /^Lost text or media/m],
    ['lets an edit outrank a deletion', preferLiveItem, /^Revived deleted ids/m],
    ['keeps a copy of every deleted item', copyEveryDeletedItem, /^Conflict copy of an unedited/m],
    ['takes the remote version but keeps the local value', keepLocalValue, /^Devices diverged/m],
  ])('catches a merge that %s', async (_description, brokenMerge, expectedFailure) => {
    jest.mocked(resolveConflict).mockImplementation(brokenMerge);

    expect(await findFailure(expectedFailure)).toMatch(expectedFailure);
  });
});
