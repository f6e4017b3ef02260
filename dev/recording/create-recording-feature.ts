import { MEDIA_DIRECTORY } from '@/lib/media/media-files';
import type { RecordingServices } from '@/services/recording-services';
import type { SpeechRecognizer } from '@/services/speech-recognizer';

import { createChoice, type DevFeature } from '../dev-control';
import type { FeatureContext } from '../feature-context';
import { createBrowserAudioPlayer } from './browser-audio-player';
import { FakeMicrophone } from './fake-microphone';
import { FakeRecordingPermissions } from './fake-permissions';
import { FakeSpeechEngine } from './fake-speech-engine';

const SCRIPT = [
  'Notes from the budget review.',
  'Travel is capped at twelve percent of the third-quarter budget.',
  'I need to send Finance the draft by Friday, and check whether the training line stays with us or moves to HR.',
  'Facilities will quote for the new meeting room screens next week.',
  'Book room four for the follow-up on the twentieth.',
];

export function createRecordingFeature({
  fileStore,
}: FeatureContext): DevFeature<RecordingServices & { speechRecognizer: SpeechRecognizer }> {
  const microphone = new FakeMicrophone();
  const permissions = new FakeRecordingPermissions();
  const engine = new FakeSpeechEngine(fileStore, microphone, SCRIPT);

  async function listAudioPaths(): Promise<string[]> {
    return (await fileStore.listFiles(MEDIA_DIRECTORY)).filter((path) => path.endsWith('.wav'));
  }

  async function corruptAudioFiles(): Promise<void> {
    for (const path of await listAudioPaths()) await fileStore.writeBytes(path, new Uint8Array(64));
  }

  async function deleteAudioFiles(): Promise<void> {
    for (const path of await listAudioPaths()) await fileStore.deleteFile(path);
  }

  return {
    title: 'Recording',
    services: {
      speechRecognizer: engine.createRecognizer(),
      microphone,
      recordingPermissions: permissions,
      audioPlayer: createBrowserAudioPlayer(fileStore),
      wakeLock: { acquire: () => () => undefined },
    },
    controls: [
      createChoice('Microphone permission', permissions, 'microphone', ['granted', 'denied']),
      createChoice('Speech permission', permissions, 'speech', ['granted', 'denied']),
      createChoice('Microphone', microphone, 'availability', ['available', 'busy']),
      createChoice('Speech language', engine, 'languageStatus', [
        'installed',
        'downloadable',
        'needsDictation',
        'unsupported',
      ]),
      createChoice('Speech download', engine, 'downloadOutcome', [
        'installed',
        'scheduled',
        'fails',
      ]),
      createChoice('Speech engine', engine, 'behaviour', ['works', 'fails']),
      createChoice('Recording starts at', engine, 'startPosition', ['start', 'nearLimit']),
      { label: 'Recognise no speech', run: () => void (engine.script = []) },
      { label: 'Receive a call', run: () => microphone.endStream('interrupted') },
      { label: 'Fail the running capture', run: () => microphone.endStream('failed') },
      { label: 'Corrupt all audio files', run: corruptAudioFiles },
      { label: 'Delete all audio files', run: deleteAudioFiles },
    ],
  };
}
