import { screen } from '@testing-library/react-native';

import { FIXED_TRANSCRIPT } from '../fakes/recording-fakes';
import { advanceTime, renderApp } from '../render-app';

async function openRecordScreen(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  async function pressButton(name: string | RegExp) {
    await app.user.press(await screen.findByRole('button', { name }));
    await advanceTime(0);
  }
  await pressButton('Record');
  return { ...app, pressButton };
}

it('pauses in the background, says so, and keeps the memo through the lock', async () => {
  const { pressButton, changeLifecycle } = await openRecordScreen({
    settings: { lockEnabled: true },
  });
  await pressButton('Start recording');
  await advanceTime(10_000);

  await changeLifecycle('background');
  await advanceTime(70_000);
  await changeLifecycle('active');

  expect(await screen.findByText('Paused at 0:10 when you left')).toBeOnTheScreen();
  expect(screen.getByText(FIXED_TRANSCRIPT)).toBeOnTheScreen();
});

it('opens the editor with the transcript and the audio', async () => {
  const { pressButton } = await openRecordScreen();
  await pressButton('Start recording');
  await advanceTime(3_000);

  await pressButton('Stop');

  expect(await screen.findByDisplayValue(FIXED_TRANSCRIPT)).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:00 of 0:03' });
});

it('saves a memo whose transcription fails, plays it and offers a retry', async () => {
  const { pressButton, services } = await openRecordScreen();
  services.speechEngine.behaviour = 'fails';
  await pressButton('Start recording');
  await advanceTime(20_000);

  await pressButton('Stop');
  await pressButton('Save');
  await screen.findByText('This memo has no transcript yet.');
  await pressButton('Play recording');
  await advanceTime(2_000);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:02 of 0:20' });
  expect(screen.getByRole('button', { name: 'Transcribe recording' })).toBeOnTheScreen();
});
