import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { MemoryFileStore } from '../../../test/fakes/memory-file-store';
import { createDeviceAudioPlayer } from './device-audio-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const LOADED = { isLoaded: true, playing: false, currentTime: 0, duration: 10, error: null };

async function startPlayback() {
  const player = {
    currentStatus: { ...LOADED, isLoaded: false },
    addListener: jest.fn((_name, _listener) => ({ remove: jest.fn() })),
    seekTo: jest.fn(async () => {}),
    setPlaybackRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const endReason = createDeviceAudioPlayer(new MemoryFileStore()).playFile({
    filePath: 'media/clip.wav',
    startSec: 3,
    rate: 1.5,
    signal: controller.signal,
    onProgress,
  });
  await jest.advanceTimersByTimeAsync(0);

  async function emitStatus(changes = {}) {
    player.addListener.mock.calls[0]![1]({ ...LOADED, ...changes });
    await jest.advanceTimersByTimeAsync(0);
  }
  return { player, controller, onProgress, endReason, emitStatus };
}

it('plays through the silent switch, in the playback category', async () => {
  await startPlayback();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
});

it('seeks exactly and sets the rate once the file has loaded', async () => {
  const { player, emitStatus } = await startPlayback();
  expect(player.seekTo).not.toHaveBeenCalled();

  await emitStatus();

  expect(player.seekTo).toHaveBeenCalledWith(3, 0, 0);
  expect(player.setPlaybackRate).toHaveBeenCalledWith(1.5, 'high');
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('reports no position before playback has begun', async () => {
  const { onProgress, emitStatus } = await startPlayback();

  await emitStatus();
  await emitStatus({ currentTime: 0 });
  await emitStatus({ playing: true, currentTime: 3.2 });

  expect(onProgress.mock.calls).toEqual([[3.2]]);
});

it.each([
  [{ didJustFinish: true }, 'finished'],
  [{ currentTime: 10 }, 'finished'],
  [{ currentTime: 5 }, 'interrupted'],
  [{ error: 'decoder' }, 'failed'],
])('ends on status %j as %s', async (status, expectedReason) => {
  const { endReason, emitStatus } = await startPlayback();
  await emitStatus();
  await emitStatus({ playing: true, currentTime: 4 });

  await emitStatus(status);

  expect(await endReason).toBe(expectedReason);
});

it('releases the player when it is stopped', async () => {
  const { player, controller, endReason } = await startPlayback();

  controller.abort();

  expect(await endReason).toBe('stopped');
  expect(player.release).toHaveBeenCalledTimes(1);
});

it('does not play a released player when it is stopped during the seek', async () => {
  const { player, controller, emitStatus } = await startPlayback();
  player.seekTo.mockImplementation(async () => controller.abort());

  await emitStatus();

  expect(player.play).not.toHaveBeenCalled();
});

it('fails when the file never loads', async () => {
  const { endReason } = await startPlayback();

  await jest.advanceTimersByTimeAsync(5_000);

  expect(await endReason).toBe('failed');
});
