import type { Scene, SceneDevice } from '../scene';

const MEMO = {
  title: 'Budget review follow-ups',
  body: 'Notes from the budget review. Travel is capped at twelve percent of the third-quarter budget.',
  durationSec: 134,
};

const DELETE_NEW_DRAFTS_SQL = `
  CREATE TEMP TRIGGER delete_new_drafts AFTER UPDATE ON drafts BEGIN DELETE FROM drafts; END`;

const ADD_MISSING_CLIP_SQL = `
  INSERT INTO audio_clips (id, item_id, position, file_path, duration_sec, language, levels)
  SELECT 'missing', item_id, 1, 'media/missing.wav', 20, language, levels FROM audio_clips`;

async function startRecording(device: SceneDevice): Promise<void> {
  await device.press('Record');
  await device.press('Start recording');
}

async function openMemo(device: SceneDevice): Promise<void> {
  await device.addItems([MEMO]);
  await device.press(new RegExp(MEMO.title));
}

async function transcribeAgain(device: SceneDevice): Promise<void> {
  await device.press('Transcribe again');
  await device.press('Replace text');
}

export const scenes: Scene[] = [
  {
    name: 'record',
    isMain: true,
    async run(device) {
      await device.press('Record');
      await device.waitForText(/English$/);
      await device.takeShot('idle');
      await device.press('Start recording');
      await device.waitForText(/check whether/);
      await device.takeShot('recording');
      await device.runAction('Receive a call');
      await device.waitForText(/A call or another app/);
      await device.takeShot('call');
      await device.press('Resume');
      await device.takeShot('resumed');
      await device.press('Pause');
      await device.takeShot('paused');
      await device.press('Close');
      await device.waitForText('Keep draft');
      await device.takeShot('leave');
      await device.press('Cancel');
      await device.press('Stop');
      await device.press('Play recording');
      await device.waitForText(/^0:0[3-9]$/);
      await device.takeShot('editor');
    },
  },
  {
    name: 'record-denied',
    isMain: true,
    choices: { 'Microphone permission': 'denied', 'Speech permission': 'denied' },
    async run(device) {
      await startRecording(device);
      await device.takeShot('microphone');
      await device.setChoice('Microphone permission', 'granted');
      await device.runAction('Show app switcher');
      await device.runAction('Return to the app');
      await device.press('Start recording');
      await device.takeShot('speech');
    },
  },
  {
    name: 'record-revoked',
    async run(device) {
      await startRecording(device);
      await device.waitForText(/twelve percent/);
      await device.runAction('Receive a call');
      await device.setChoice('Speech permission', 'denied');
      await device.press('Resume');
      await device.waitForText('Back to the memo');
      await device.takeShot();
    },
  },
  {
    name: 'record-language',
    isMain: true,
    choices: { 'Speech language': 'downloadable' },
    async run(device) {
      await device.press('Record');
      await device.waitForText('Download English');
      await device.takeShot('downloadable');
      await device.setChoice('Speech language', 'needsDictation');
      await device.runAction('Show app switcher');
      await device.runAction('Return to the app');
      await device.waitForText(/Turn on Dictation/);
      await device.takeShot('dictation');
      await device.setChoice('Speech language', 'unsupported');
      await device.runAction('Show app switcher');
      await device.runAction('Return to the app');
      await device.press('Start recording');
      await device.waitForText(/^00:0[3-9]$/);
      await device.takeShot('audio-only');
    },
  },
  {
    name: 'record-language-download',
    choices: { 'Speech language': 'downloadable', 'Speech download': 'fails' },
    async run(device) {
      await device.press('Record');
      await device.press('Download English');
      await device.waitForText(/The download didn't start/);
      await device.takeShot('failed');
      await device.setChoice('Speech download', 'scheduled');
      await device.press('Download English');
      await device.waitForText(/is downloading the language/);
      await device.takeShot('scheduled');
    },
  },
  {
    name: 'record-failures',
    choices: { Microphone: 'busy' },
    async run(device) {
      await startRecording(device);
      await device.waitForText("The microphone isn't available");
      await device.takeShot('microphone-busy');
      await device.setChoice('Microphone', 'available');
      await device.press('Start recording');
      await device.waitForText(/twelve percent/);
      await device.runAction('Fail the running capture');
      await device.waitForText('The transcript stopped');
      await device.takeShot('engine');
      await device.runAction('Background for 5 s');
      await device.takeShot('background');
      await device.setChoice('Disk', 'full');
      await device.press('Resume');
      await device.takeShot('disk-full');
    },
  },
  {
    name: 'record-limit',
    choices: { 'Recording starts at': 'nearLimit' },
    async run(device) {
      await startRecording(device);
      await device.waitForText(/twelve percent/);
      await device.takeShot();
    },
  },
  {
    name: 'record-killed',
    async run(device) {
      await startRecording(device);
      await device.waitForText(/send Finance/);
      await device.relaunch();
      await device.waitForText(/^0:\d\d · /);
      await device.takeShot('home');
      await device.press(/Notes from the/);
      await device.press('Play recording');
      await device.waitForText(/^0:0[1-9]$/);
      await device.takeShot('editor');
    },
  },
  {
    name: 'record-missing',
    async run(device) {
      await device.runSql(DELETE_NEW_DRAFTS_SQL);
      await device.press('Record');
      await device.waitForText('This draft is gone');
      await device.takeShot();
    },
  },
  {
    name: 'playback',
    isMain: true,
    async run(device) {
      await openMemo(device);
      await device.press('Playback speed 1×');
      await device.page.getByRole('slider').click({ position: { x: 40, y: 20 } });
      await device.press('Play recording');
      await device.takeShot('playing');
      await device.press('Transcribe again');
      await device.takeShot('replace');
      await device.press('Replace text');
      await device.takeShot('transcribing');
    },
  },
  {
    name: 'playback-unusable-audio',
    async run(device) {
      await openMemo(device);
      await device.runAction('Recognise no speech');
      await transcribeAgain(device);
      await device.waitForText(/No speech was found/);
      await device.takeShot('no-speech');
      await device.runAction('Corrupt all audio files');
      await device.press('Play recording');
      await device.waitForText(/couldn't be played/);
      await device.takeShot('corrupt');
    },
  },
  {
    name: 'playback-failures',
    choices: { 'Speech engine': 'fails' },
    async run(device) {
      await openMemo(device);
      await transcribeAgain(device);
      await device.takeShot('engine');
      await device.setChoice('Speech permission', 'denied');
      await transcribeAgain(device);
      await device.takeShot('permission');
      await device.setChoice('Speech permission', 'granted');
      await device.setChoice('Speech language', 'downloadable');
      await transcribeAgain(device);
      await device.waitForText('Download English');
      await device.takeShot('language');
      await device.runSql(ADD_MISSING_CLIP_SQL);
      await device.refreshLibrary();
      await device.waitForText(/Part of this recording/);
      await device.takeShot('missing-clip');
      await device.runAction('Delete all audio files');
      await device.refreshLibrary();
      await device.takeShot('missing-file');
    },
  },
];
