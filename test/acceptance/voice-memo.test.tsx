import { screen } from '@testing-library/react-native';

import { FIXED_TRANSCRIPT } from '../fakes/recording-fakes';
import { advanceTime, renderApp } from '../render-app';

async function openRecordScreen(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.press('Record');
  return {
    ...app,
    /** Unlike `press`, lets exactly `durationMs` pass afterwards. */
    async pressAndWait(name: string, durationMs: number) {
      await app.user.press(screen.getByRole('button', { name }));
      await advanceTime(0);
      await advanceTime(durationMs);
    },
  };
}

it('pauses in the background, says so, and keeps the memo through the lock', async () => {
  const { pressAndWait, changeLifecycle } = await openRecordScreen({
    settings: { lockEnabled: true },
  });
  await pressAndWait('Start recording', 10_000);

  await changeLifecycle('background');
  await advanceTime(70_000);
  await changeLifecycle('active');

  expect(await screen.findByText('Paused at 0:10 when you left')).toBeOnTheScreen();
  expect(screen.getByText(FIXED_TRANSCRIPT)).toBeOnTheScreen();
});

it('opens the editor with the transcript and the audio', async () => {
  const { press, pressAndWait } = await openRecordScreen();
  await pressAndWait('Start recording', 3_000);

  await press('Stop');

  expect(await screen.findByDisplayValue(FIXED_TRANSCRIPT)).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:00 of 0:03' });
});

it('saves a memo whose transcription fails, plays it and offers a retry', async () => {
  const { press, pressAndWait, services } = await openRecordScreen();
  services.speechEngine.behaviour = 'fails';
  await pressAndWait('Start recording', 20_000);

  await press('Stop');
  await press('Save');
  await pressAndWait('Play recording', 2_000);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:02 of 0:20' });
  expect(screen.getByText('This memo has no transcript yet.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Transcribe recording' })).toBeOnTheScreen();
});
