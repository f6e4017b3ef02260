import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer as NativePlayer,
  type AudioStatus,
} from 'expo-audio';

import type { AudioPlayer, PlaybackEndReason, PlaybackRequest } from '@/services/audio-player';
import type { FileStore } from '@/services/file-store';

const PROGRESS_INTERVAL_MS = 200;
const LOAD_TIMEOUT_MS = 5_000;
/** At the end of a file, `playing: false` can arrive before `didJustFinish`. */
const END_TOLERANCE_SEC = 0.3;

function playUntilEnd(
  player: NativePlayer,
  { startSec, rate, signal, onProgress }: PlaybackRequest,
): Promise<PlaybackEndReason> {
  return new Promise((resolve) => {
    let phase: 'loading' | 'starting' | 'playing' | 'ended' = 'loading';
    const loadTimeout = setTimeout(() => endPlayback('failed'), LOAD_TIMEOUT_MS);

    function endPlayback(reason: PlaybackEndReason): void {
      phase = 'ended';
      clearTimeout(loadTimeout);
      subscription.remove();
      resolve(reason);
    }

    async function startPlayback(): Promise<void> {
      // Without zero tolerances, iOS may seek to any nearby position.
      await player.seekTo(startSec, 0, 0);
      if (phase === 'ended') return;
      player.setPlaybackRate(rate, 'high');
      player.play();
    }

    function handleStatus(status: AudioStatus): void {
      if (status.error) return endPlayback('failed');
      if (status.didJustFinish) return endPlayback('finished');
      if (phase === 'loading' && status.isLoaded) {
        phase = 'starting';
        startPlayback().catch(() => endPlayback('failed'));
      } else if (status.playing) {
        phase = 'playing';
        clearTimeout(loadTimeout);
        onProgress(status.currentTime);
      } else if (phase === 'playing' && !status.isBuffering) {
        const isAtEnd = status.duration - status.currentTime < END_TOLERANCE_SEC;
        endPlayback(isAtEnd ? 'finished' : 'interrupted');
      }
    }

    const subscription = player.addListener('playbackStatusUpdate', handleStatus);
    signal.addEventListener('abort', () => endPlayback('stopped'));
    handleStatus(player.currentStatus);
  });
}

export function createDeviceAudioPlayer(fileStore: FileStore): AudioPlayer {
  return {
    async playFile(request) {
      let player: NativePlayer | undefined;
      try {
        // A recording leaves the iOS audio session in a category that plays quietly or not at all.
        await setAudioModeAsync({
          playsInSilentMode: true,
          allowsRecording: false,
          interruptionMode: 'doNotMix',
        });
        if (request.signal.aborted) return 'stopped';
        player = createAudioPlayer(fileStore.getUri(request.filePath), {
          updateInterval: PROGRESS_INTERVAL_MS,
          // iOS would deactivate the session 100 ms later, stopping the next clip or a recording.
          keepAudioSessionActive: true,
        });
        return await playUntilEnd(player, request);
      } catch {
        return 'failed';
      } finally {
        player?.pause();
        player?.remove();
        player?.release();
      }
    },
  };
}
