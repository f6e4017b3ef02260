import { MemoryFileStore } from '../../../test/fakes/memory-file-store';
import { createRecordingFakes } from '../../../test/fakes/recording-fakes';
import { transcribeMemo } from './transcribe-memo';

const CLIPS = ['a', 'b'].map((id) => ({
  id,
  filePath: `media/${id}.wav`,
  durationSec: 10,
  language: 'en-GB',
  levels: [],
}));

function createFixture() {
  const fileStore = new MemoryFileStore();
  for (const { filePath } of CLIPS) fileStore.files.set(filePath, new Uint8Array(1));
  const { speechRecognizer: localAI, ...fakes } = createRecordingFakes(fileStore);
  const transcribe = jest
    .spyOn(localAI, 'transcribe')
    .mockImplementation(async (filePath, { onResult }) =>
      onResult({ text: filePath, isFinal: false }),
    );
  const controller = new AbortController();
  const onProgress = jest.fn();
  const runTranscription = () =>
    transcribeMemo({ ...fakes, fileStore, localAI }, CLIPS, {
      signal: controller.signal,
      onProgress,
    });
  return { ...fakes, fileStore, transcribe, controller, onProgress, runTranscription };
}

it('joins the words of all clips, with or without a final result', async () => {
  expect(await createFixture().runTranscription()).toBe('media/a.wav media/b.wav');
});

it('reports the share of the memo that is done', async () => {
  const { onProgress, runTranscription } = createFixture();

  await runTranscription();

  expect(onProgress.mock.calls.map(([progress]) => progress.fraction)).toEqual([0, 0.5]);
});

it('returns no partial text when it is cancelled', async () => {
  const { controller, onProgress, runTranscription } = createFixture();
  onProgress.mockImplementation(() => controller.abort());

  expect(await runTranscription()).toBeNull();
});

it('returns no partial text when a later clip fails', async () => {
  const { transcribe, onProgress, runTranscription } = createFixture();
  onProgress.mockImplementation(() => transcribe.mockRejectedValue(new Error('engine failure')));

  await expect(runTranscription()).rejects.toThrow('engine failure');
});

it('rejects an empty transcript, which would erase the text', async () => {
  const { transcribe, runTranscription } = createFixture();
  transcribe.mockResolvedValue();

  await expect(runTranscription()).rejects.toMatchObject({ code: 'noSpeech' });
});

it.each<[string, (fixture: ReturnType<typeof createFixture>) => unknown]>([
  ['fileMissing', ({ fileStore }) => fileStore.files.delete('media/b.wav')],
  ['permissionDenied', ({ recordingPermissions }) => (recordingPermissions.speech = 'denied')],
  ['languageMissing', ({ speechEngine }) => (speechEngine.languageStatus = 'downloadable')],
])('rejects with %s before it starts the recogniser', async (code, injectFault) => {
  const fixture = createFixture();
  injectFault(fixture);

  await expect(fixture.runTranscription()).rejects.toMatchObject({ code });
  expect(fixture.transcribe).not.toHaveBeenCalled();
});
