import type { AudioPlayer, PlaybackEndReason } from '@/services/audio-player';
import type { FileStore } from '@/services/file-store';

export function createBrowserAudioPlayer(fileStore: FileStore): AudioPlayer {
  return {
    async playFile({ filePath, startSec, rate, signal, onProgress }) {
      const bytes = await fileStore.readBytes(filePath).catch(() => null);
      if (signal.aborted) return 'stopped';
      if (!bytes) return 'failed';

      const url = URL.createObjectURL(new Blob([bytes.slice()], { type: 'audio/wav' }));
      const audio = new Audio(url);
      audio.currentTime = startSec;
      audio.playbackRate = rate;
      audio.ontimeupdate = () => onProgress(audio.currentTime);
      const endReason = await new Promise<PlaybackEndReason>((resolve) => {
        audio.onended = () => resolve('finished');
        audio.onerror = () => resolve('failed');
        signal.addEventListener('abort', () => resolve('stopped'));
        audio.play().catch(() => resolve('failed'));
      });
      audio.ontimeupdate = null;
      audio.pause();
      URL.revokeObjectURL(url);
      return endReason;
    },
  };
}
