import { EventEmitter } from 'node:events';

import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { AppState } from 'react-native';

import { MemoryFileStore } from '../../../test/fakes/memory-file-store';
import { createDeviceSpeechRecognizer } from './device-speech-recognizer';

const mockEvents = new EventEmitter();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(() => mockEvents.emit('error', { error: 'aborted' })),
    addListener(name: string, listener: () => void) {
      mockEvents.on(name, listener);
      return { remove: () => mockEvents.off(name, listener) };
    },
  },
}));

const nativeModule = jest.mocked(ExpoSpeechRecognitionModule);

function createRequest() {
  const controller = new AbortController();
  const request = { language: 'en-GB', signal: controller.signal, onResult: jest.fn() };
  return { controller, request };
}

async function startCapture({ emitsAudioStart = true } = {}) {
  const fileStore = new MemoryFileStore();
  const { controller, request } = createRequest();
  const onLevel = jest.fn();
  const endReason = createDeviceSpeechRecognizer(fileStore).startTranscription({
    ...request,
    filePath: 'media/clip.wav',
    onLevel,
  });
  await jest.advanceTimersByTimeAsync(0);
  if (emitsAudioStart) mockEvents.emit('audiostart', { uri: 'memory://media/clip.wav' });
  return { ...request, fileStore, controller, onLevel, endReason };
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

afterEach(async () => {
  mockEvents.emit('audiostart', { uri: 'memory://media/clip.wav' });
  mockEvents.emit('end');
  await jest.runAllTimersAsync();
});

describe('startTranscription', () => {
  it('requires on-device recognition and records 16 kHz PCM at the path', async () => {
    await startCapture();

    expect(nativeModule.start.mock.calls[0]![0]).toMatchObject({
      lang: 'en-GB',
      requiresOnDeviceRecognition: true,
      continuous: true,
      recordingOptions: {
        persist: true,
        outputDirectory: 'memory://media',
        outputFileName: 'clip.wav',
        outputSampleRate: 16_000,
        outputEncoding: 'pcmFormatInt16',
      },
    });
  });

  it('creates the file first, so that its directory exists', async () => {
    const { fileStore } = await startCapture();

    expect(await fileStore.listFiles('media')).toEqual(['media/clip.wav']);
  });

  it('passes on a final result without alternatives as empty text', async () => {
    const { onResult } = await startCapture();

    mockEvents.emit('result', { isFinal: false, results: [{ transcript: 'order' }] });
    mockEvents.emit('result', { isFinal: true, results: [] });

    expect(onResult.mock.calls.flat()).toEqual([
      { text: 'order', isFinal: false },
      { text: '', isFinal: true },
    ]);
  });

  it('maps the volume to 0..1', async () => {
    const { onLevel } = await startCapture();

    for (const value of [-2.5, 4, 12]) mockEvents.emit('volumechange', { value });

    expect(onLevel.mock.calls.flat()).toEqual([0, 0.5, 1]);
  });

  it.each([
    ['no-speech', 'silence'],
    ['speech-timeout', 'silence'],
    ['interrupted', 'interrupted'],
    ['service-not-allowed', 'failed'],
  ])('ends after error %s with reason %s', async (error, expectedReason) => {
    const { endReason } = await startCapture();

    mockEvents.emit('error', { error });
    mockEvents.emit('end');

    expect(await endReason).toBe(expectedReason);
  });

  it('delivers the result that follows a stop', async () => {
    const { controller, onResult, endReason } = await startCapture();

    controller.abort();
    mockEvents.emit('result', { isFinal: true, results: [{ transcript: 'last words' }] });
    mockEvents.emit('end');

    expect(await endReason).toBe('stopped');
    expect(onResult).toHaveBeenCalledWith({ text: 'last words', isFinal: true });
  });

  it('aborts when a stop gets no end', async () => {
    const { controller, endReason } = await startCapture();

    controller.abort();
    await jest.runAllTimersAsync();

    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
    expect(await endReason).toBe('stopped');
  });

  it('aborts at once in the background, where timers do not fire', async () => {
    const { controller } = await startCapture();
    AppState.currentState = 'background';

    controller.abort();

    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  });

  it('defers a stop until the session has started', async () => {
    const { controller } = await startCapture({ emitsAudioStart: false });

    controller.abort();
    expect(nativeModule.stop).not.toHaveBeenCalled();

    mockEvents.emit('audiostart', { uri: 'memory://media/clip.wav' });
    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  it('fails after an error that no end follows', async () => {
    const { endReason } = await startCapture({ emitsAudioStart: false });

    mockEvents.emit('error', { error: 'not-allowed' });
    await jest.advanceTimersByTimeAsync(4_000);

    expect(await endReason).toBe('failed');
  });

  it('fails when the library could not create the file', async () => {
    const { endReason } = await startCapture({ emitsAudioStart: false });

    mockEvents.emit('audiostart', { uri: null });
    mockEvents.emit('end');

    expect(await endReason).toBe('failed');
  });

  it("ignores the previous session's second end", async () => {
    const { onResult } = await startCapture({ emitsAudioStart: false });

    mockEvents.emit('end');
    mockEvents.emit('result', { isFinal: true, results: [{ transcript: 'still listening' }] });

    expect(onResult).toHaveBeenCalledTimes(1);
  });

  it('removes its listeners at the end', async () => {
    await startCapture();

    mockEvents.emit('end');

    expect(mockEvents.eventNames()).toEqual([]);
  });
});

describe('transcribe', () => {
  const recognizer = createDeviceSpeechRecognizer(new MemoryFileStore());

  it('reads the file on the device and records nothing', async () => {
    void recognizer.transcribe('media/clip.wav', createRequest().request);
    await jest.advanceTimersByTimeAsync(0);

    const [options] = nativeModule.start.mock.calls[0]!;
    expect(options).toMatchObject({
      requiresOnDeviceRecognition: true,
      audioSource: { uri: 'memory://media/clip.wav', sampleRate: 16_000, audioChannels: 1 },
    });
    expect(options.recordingOptions).toBeUndefined();
  });

  it('rejects when the recogniser fails', async () => {
    const transcription = recognizer.transcribe('media/clip.wav', createRequest().request);
    await jest.advanceTimersByTimeAsync(0);

    mockEvents.emit('error', { error: 'busy' });
    mockEvents.emit('end');

    await expect(transcription).rejects.toMatchObject({ code: 'transcriptionFailed' });
  });

  it('waits for the open session to end', async () => {
    await startCapture();

    void recognizer.transcribe('media/clip.wav', createRequest().request);
    await jest.advanceTimersByTimeAsync(0);
    expect(nativeModule.start).toHaveBeenCalledTimes(1);

    mockEvents.emit('end');
    await jest.advanceTimersByTimeAsync(0);
    expect(nativeModule.start).toHaveBeenCalledTimes(2);
  });
});
