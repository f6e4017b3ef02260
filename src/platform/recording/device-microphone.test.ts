import { EventEmitter } from 'node:events';

import { AudioModule } from 'expo-audio';

import { deviceMicrophone } from './device-microphone';

jest.mock('expo-audio', () => ({ AudioModule: { AudioStream: jest.fn() } }));

async function startStream(overrides = {}) {
  const stream = Object.assign(
    new EventEmitter(),
    { sampleRate: 16_000, channels: 1, start: jest.fn(), stop: jest.fn(), release: jest.fn() },
    overrides,
  );
  jest.mocked(AudioModule.AudioStream).mockReturnValue(stream);
  const controller = new AbortController();
  const onAudio = jest.fn();
  const endReason = deviceMicrophone.streamAudio({ signal: controller.signal, onAudio });
  await jest.advanceTimersByTimeAsync(0);
  return { stream, controller, onAudio, endReason };
}

it('streams mono 16-bit buffers at 16 kHz', async () => {
  const { stream, onAudio } = await startStream();

  stream.emit('audioStreamBuffer', { data: Uint8Array.of(1, 2).buffer });

  expect(AudioModule.AudioStream).toHaveBeenCalledWith({
    sampleRate: 16_000,
    channels: 1,
    encoding: 'int16',
  });
  expect(onAudio).toHaveBeenCalledWith(Uint8Array.of(1, 2));
});

it('releases the microphone when it is stopped', async () => {
  const { stream, controller, endReason } = await startStream();

  controller.abort();

  expect(await endReason).toBe('stopped');
  expect(stream.stop).toHaveBeenCalledTimes(1);
  expect(stream.release).toHaveBeenCalledTimes(1);
});

it('keeps streaming while buffers arrive', async () => {
  const { stream } = await startStream();

  for (let second = 0; second < 5; second += 1) {
    await jest.advanceTimersByTimeAsync(1_000);
    stream.emit('audioStreamBuffer', { data: new ArrayBuffer(2) });
  }

  expect(stream.stop).not.toHaveBeenCalled();
});

it('reports an interruption when buffers stop arriving', async () => {
  const { endReason } = await startStream();

  await jest.advanceTimersByTimeAsync(2_000);

  expect(await endReason).toBe('interrupted');
});

it.each([
  ['another app holds the microphone', { start: () => Promise.reject(new Error('busy')) }],
  ['the hardware delivers another rate', { sampleRate: 48_000 }],
])('fails when %s', async (_name, overrides) => {
  const { endReason } = await startStream(overrides);

  expect(await endReason).toBe('failed');
});
