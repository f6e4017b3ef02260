import type { AudioPlayer } from './audio-player';
import type { Microphone } from './microphone';
import type { RecordingPermissions } from './recording-permissions';
import type { WakeLock } from './wake-lock';

export interface RecordingServices {
  audioPlayer: AudioPlayer;
  microphone: Microphone;
  recordingPermissions: RecordingPermissions;
  wakeLock: WakeLock;
}
