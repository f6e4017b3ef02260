import { deleteOrphanFiles } from '@/lib/media/media-files';

import { createTestRecording } from '../../../test/create-test-recording';
import { recoverInterruptedClips } from './recover-clips';
import { BYTES_PER_SECOND, readWavLayout } from './wav';

type TestRecording = Awaited<ReturnType<typeof createTestRecording>>;

/** A kill runs no clean-up: the timers and the memory go, and the files and rows stay. */
async function killAndRelaunch({ library }: TestRecording) {
  jest.clearAllTimers();
  library.reservedPaths.clear();
  await recoverInterruptedClips(library);
  await deleteOrphanFiles(library);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([true, false])(
  'keeps playable audio after a kill (transcribed: %s)',
  async (isTranscribed) => {
    const recording = await createTestRecording();
    await recording.recordFor(7_400, { isTranscribed });

    await killAndRelaunch(recording);

    const [clip] = (await recording.readStoredDraft()).clips;
    expect(clip).toMatchObject({ durationSec: 7, levels: { length: 64 } });
    expect(await readWavLayout(recording.library.fileStore, clip!.filePath)).toMatchObject({
      dataLength: 7 * BYTES_PER_SECOND,
      isHeaderComplete: true,
    });
  },
);

it('keeps words that were not final at the kill', async () => {
  const recording = await createTestRecording();
  await recording.recordFor(1_100);

  await killAndRelaunch(recording);

  expect((await recording.readStoredDraft()).fields.body).toBe('The budget review');
});

it('recovers the audio on a full disk', async () => {
  const recording = await createTestRecording();
  await recording.recordFor(3_000);
  recording.library.fileStore.freeBytes = 0;

  await killAndRelaunch(recording);

  expect(await recording.readClipDurations()).toEqual([3]);
});

it('removes the row and the file of a clip that holds no audio', async () => {
  const recording = await createTestRecording();
  await recording.recordFor(0);

  await killAndRelaunch(recording);

  expect(await recording.readClipDurations()).toEqual([]);
  expect(recording.library.fileStore.files.size).toBe(0);
});

it('tries again at the next launch when a repair fails', async () => {
  const recording = await createTestRecording();
  await recording.recordFor(3_000);
  jest.spyOn(recording.library.fileStore, 'overwriteBytes').mockRejectedValueOnce(new Error('EIO'));
  await killAndRelaunch(recording);

  await killAndRelaunch(recording);

  expect(await recording.readClipDurations()).toEqual([3]);
});

it('leaves a live recording alone', async () => {
  const { library, session, recordFor, readClipDurations } = await createTestRecording();
  await recordFor(100);

  await recoverInterruptedClips(library);
  await deleteOrphanFiles(library);
  await jest.advanceTimersByTimeAsync(1_900);
  await session.finish();

  expect(await readClipDurations()).toEqual([2]);
});
