import { CodedError } from '@/services/coded-error';

import { createTestRecording } from '../../../test/create-test-recording';
import { FIXED_TRANSCRIPT } from '../../../test/fakes/recording-fakes';

const DISK_FULL = new CodedError('diskFull', 'Injected fault');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('recording', () => {
  it('stores the words and the audio in the draft', async () => {
    const { session, recordFor, readStoredDraft } = await createTestRecording();

    await recordFor(3_000);
    await session.finish();

    expect(await readStoredDraft()).toMatchObject({
      fields: { body: FIXED_TRANSCRIPT },
      clips: [{ durationSec: 3, language: 'en-GB', levels: { length: 30 } }],
    });
  });

  it('keeps the interim words when it stops mid-sentence', async () => {
    const { session, recordFor, readStoredDraft } = await createTestRecording();

    await recordFor(700);
    await session.finish();

    expect((await readStoredDraft()).fields.body).toBe('The budget');
  });

  it('never starts the recogniser when transcription is off', async () => {
    const { library, session, recordFor, readClipDurations } = await createTestRecording();
    const startTranscription = jest.spyOn(library.localAI, 'startTranscription');

    await recordFor(2_000, { isTranscribed: false });
    await session.finish();

    expect(startTranscription).not.toHaveBeenCalled();
    expect(await readClipDurations()).toEqual([2]);
  });

  it('holds the screen on only while it records', async () => {
    const { session, recordFor, wakeLock } = await createTestRecording();

    await recordFor(1_000);
    expect(wakeLock.holderCount).toBe(1);

    await session.pause('user');
    expect(wakeLock.holderCount).toBe(0);
  });

  it('makes one clip when it is started twice', async () => {
    const { session, recordFor, readClipDurations } = await createTestRecording();

    await recordFor(0);
    await recordFor(2_000);
    await session.finish();

    expect(await readClipDurations()).toEqual([2]);
  });

  it('leaves no row or file when it stops before any audio', async () => {
    const { library, session, readClipDurations } = await createTestRecording();

    session.start({ language: 'en-GB', isTranscribed: true });
    await session.finish();

    expect(await readClipDurations()).toEqual([]);
    expect(library.fileStore.files.size).toBe(0);
  });
});

describe('pauses', () => {
  it('does not count paused time', async () => {
    const { session, recordFor } = await createTestRecording();
    await recordFor(2_000);
    await session.pause('user');
    await jest.advanceTimersByTimeAsync(60_000);

    await recordFor(3_000);

    expect(session.getState().elapsedMs).toBe(5_000);
  });

  it('resumes when asked to before the pause has completed', async () => {
    const { session, recordFor, readClipDurations } = await createTestRecording();
    await recordFor(2_000);

    void session.pause('user');
    await recordFor(3_000);
    await session.finish();

    expect(await readClipDurations()).toEqual([2, 3]);
  });

  it('does not resume while it is finishing', async () => {
    const { session, microphone, recordFor } = await createTestRecording();
    await recordFor(2_000);

    void session.finish();
    await recordFor(1_000);

    expect(microphone.isStreaming).toBe(false);
  });

  it('pauses for a call and keeps the audio', async () => {
    const { session, microphone, recordFor, readClipDurations } = await createTestRecording();
    await recordFor(4_000);

    microphone.endStream('interrupted');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(session.getState()).toMatchObject({ status: 'paused', pauseReason: 'interrupted' });
    expect(await readClipDurations()).toEqual([4]);
  });

  it('continues in a new clip when silence ends the recogniser', async () => {
    const { session, speechEngine, microphone, recordFor, readStoredDraft } =
      await createTestRecording();
    speechEngine.script = ['order paper'];
    await recordFor(5_600);

    speechEngine.script = ['book room four'];
    microphone.endStream('silence');
    await jest.advanceTimersByTimeAsync(2_000);
    await session.finish();

    expect(await readStoredDraft()).toMatchObject({
      fields: { body: 'order paper book room four' },
      clips: [{ durationSec: 6 }, { durationSec: 2 }],
    });
  });

  it('stops at 30 minutes and keeps the recording', async () => {
    const { session, recordFor, readClipDurations } = await createTestRecording({
      clipDurationsSec: [1_790],
    });

    await recordFor(20_000);

    expect(session.getState()).toMatchObject({ status: 'paused', pauseReason: 'limit' });
    expect(await readClipDurations()).toEqual([1_790, 10]);
  });

  it('does not resume a memo that is at the limit', async () => {
    const { recordFor, readClipDurations } = await createTestRecording({
      clipDurationsSec: [1_800],
    });

    await recordFor(2_000);

    expect(await readClipDurations()).toEqual([1_800]);
  });
});

describe('failures', () => {
  it('goes on recording audio when the recogniser fails', async () => {
    const { session, microphone, recordFor, readClipDurations } = await createTestRecording();
    await recordFor(3_000);

    microphone.endStream('failed');
    await jest.advanceTimersByTimeAsync(4_000);
    await session.finish();

    expect(session.getState().transcription).toBe('failed');
    expect(await readClipDurations()).toEqual([3, 4]);
  });

  it('does not restart a recogniser that ends at once', async () => {
    const { library, session, recordFor } = await createTestRecording();
    const startTranscription = jest
      .spyOn(library.localAI, 'startTranscription')
      .mockResolvedValue('silence');

    await recordFor(2_000);

    expect(startTranscription).toHaveBeenCalledTimes(1);
    expect(session.getState()).toMatchObject({ status: 'recording', transcription: 'failed' });
  });

  it('pauses when the microphone is unavailable', async () => {
    const { session, microphone, recordFor } = await createTestRecording();
    microphone.availability = 'busy';

    await recordFor(1_000);

    expect(session.getState()).toMatchObject({ pauseReason: 'microphoneFailed', elapsedMs: 0 });
  });

  it('does not start on a full disk', async () => {
    const { library, session, recordFor, readClipDurations } = await createTestRecording();
    library.fileStore.freeBytes = 2 ** 20;

    await recordFor(2_000);

    expect(session.getState().pauseReason).toBe('diskFull');
    expect(await readClipDurations()).toEqual([]);
  });

  it('pauses while there is still room to save', async () => {
    const { library, session, recordFor, readClipDurations } = await createTestRecording();
    await recordFor(3_500);

    library.fileStore.freeBytes = 10 * 2 ** 20;
    await jest.advanceTimersByTimeAsync(5_000);

    expect(session.getState().pauseReason).toBe('diskFull');
    expect(await readClipDurations()).toEqual([4]);
  });

  it('keeps the audio that was written before a write failed', async () => {
    const { library, session, recordFor, readClipDurations } = await createTestRecording();
    await recordFor(3_000, { isTranscribed: false });

    jest.spyOn(library.fileStore, 'appendBytes').mockRejectedValue(DISK_FULL);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(session.getState().pauseReason).toBe('diskFull');
    expect(await readClipDurations()).toEqual([3]);
  });

  it('refuses to finish while the draft cannot be written', async () => {
    const { library, session, recordFor } = await createTestRecording();
    await recordFor(700);

    jest.spyOn(library.database, 'runTransaction').mockRejectedValue(DISK_FULL);

    await expect(session.finish()).rejects.toBe(DISK_FULL);
  });

  it('stores everything on a second finish, once writes succeed', async () => {
    const { library, session, recordFor, readStoredDraft } = await createTestRecording();
    await recordFor(700);
    const run = jest.spyOn(library.database, 'run').mockRejectedValue(DISK_FULL);
    await session.finish().catch(() => undefined);

    run.mockRestore();
    await session.finish();

    expect(await readStoredDraft()).toMatchObject({
      fields: { body: 'The budget' },
      clips: [{ durationSec: 1 }],
    });
  });
});
