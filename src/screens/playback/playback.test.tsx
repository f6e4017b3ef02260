import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { AudioClip } from '@/lib/items/item-content';
import { createAppRuntime } from '@/store/create-store';

import { advanceTime } from '../../../test/advance-time';
import { createSampleClip } from '../../../dev/recording/synthetic-speech';
import { createTestServices } from '../../../test/create-test-services';
import { FIXED_TRANSCRIPT } from '../../../test/fakes/recording-fakes';
import { renderInStack } from '../../../test/render-in-stack';
import { MemoPlayer } from './memo-player';
import { TranscribeButton } from './transcribe-button';

const CLIPS: AudioClip[] = [4, 20].map((durationSec, index) => ({
  id: `clip-${index}`,
  filePath: `media/clip-${index}.wav`,
  durationSec,
  language: 'en-GB',
  levels: [0.5],
}));

async function renderWithAudio(element: ReactElement, storedClips = CLIPS) {
  const services = createTestServices();
  for (const { filePath, durationSec } of storedClips) {
    services.fileStore.files.set(filePath, createSampleClip(durationSec).bytes);
  }
  return { services, ...(await renderInStack(await createAppRuntime(services), () => element)) };
}

describe('MemoPlayer', () => {
  const renderPlayer = (storedClips?: AudioClip[]) =>
    renderWithAudio(<MemoPlayer clips={CLIPS} />, storedClips);
  const getSeekBar = () => screen.getByRole('adjustable', { name: 'Playback position' });

  it('plays several clips as one memo', async () => {
    const { pressButton } = await renderPlayer();

    await pressButton('Play recording', 6_000);

    expect(getSeekBar()).toHaveAccessibilityValue({ text: '0:06 of 0:24' });
  });

  it('resumes where it was paused', async () => {
    const { pressButton } = await renderPlayer();
    await pressButton('Play recording', 2_000);
    await pressButton('Pause recording', 10_000);

    await pressButton('Play recording', 1_000);

    expect(getSeekBar()).toHaveAccessibilityValue({ now: 3 });
  });

  it('returns to the start at the end', async () => {
    const { pressButton } = await renderPlayer();

    await pressButton('Play recording', 25_000);

    expect(getSeekBar()).toHaveAccessibilityValue({ now: 0 });
    expect(screen.getByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
  });

  it('seeks into the next clip with a screen reader', async () => {
    const { pressButton, services } = await renderPlayer();
    await pressButton('Play recording', 1_000);

    fireEvent(getSeekBar(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await advanceTime(0);

    expect([...services.audioPlayer.activeRequests]).toMatchObject([
      { filePath: 'media/clip-1.wav', startSec: 7 },
    ]);
  });

  it('changes speed while it plays', async () => {
    const { pressButton } = await renderPlayer();
    await pressButton('Play recording', 5_000);

    await pressButton('Playback speed 1×', 4_000);

    expect(getSeekBar()).toHaveAccessibilityValue({ now: 11 });
  });

  it.each<[string, (stack: Awaited<ReturnType<typeof renderPlayer>>) => unknown]>([
    ['in the background', ({ changeLifecycle }) => changeLifecycle('background')],
    ['under another screen', ({ navigation }) => act(async () => navigation.navigate('Editor'))],
    ['when its screen closes', ({ navigation }) => act(async () => navigation.goBack())],
  ])('releases the player %s', async (_name, leaveScreen) => {
    const stack = await renderPlayer();
    await stack.pressButton('Play recording');
    expect(stack.services.audioPlayer.activeRequests.size).toBe(1);

    await leaveScreen(stack);
    await advanceTime();

    expect(stack.services.audioPlayer.activeRequests.size).toBe(0);
  });

  it('says so when the audio is missing', async () => {
    await renderPlayer([]);

    expect(screen.getByText("The audio isn't on this phone")).toBeOnTheScreen();
  });

  it('offers the remaining clips when one is missing', async () => {
    await renderPlayer(CLIPS.slice(1));

    expect(getSeekBar()).toHaveAccessibilityValue({ text: '0:00 of 0:20' });
    expect(screen.getByText(/Part of this recording is no longer/)).toBeOnTheScreen();
  });

  it('says so when a file cannot be played', async () => {
    const { pressButton, services } = await renderPlayer();
    services.fileStore.files.set('media/clip-0.wav', new Uint8Array(100));

    await pressButton('Play recording');

    expect(screen.getByText(/couldn't be played/)).toBeOnTheScreen();
  });
});

describe('TranscribeButton', () => {
  async function renderButton({ hasText }: { hasText: boolean }) {
    const onTranscript = jest.fn();
    const button = (
      <TranscribeButton clips={CLIPS.slice(0, 1)} hasText={hasText} onTranscript={onTranscript} />
    );
    return { onTranscript, ...(await renderWithAudio(button)) };
  }

  it('shows progress and then delivers the transcript', async () => {
    const { pressButton, onTranscript } = await renderButton({ hasText: false });

    await pressButton('Transcribe recording', 100);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await advanceTime(1_000);
    expect(onTranscript.mock.calls).toEqual([[FIXED_TRANSCRIPT]]);
  });

  it.each([
    ['Replace text', 1],
    ['Keep my text', 0],
  ])('asks before replacing text: %s', async (choice, expectedCallCount) => {
    const { pressButton, onTranscript } = await renderButton({ hasText: true });

    await pressButton('Transcribe again');
    await pressButton(choice);
    await advanceTime(2_000);

    expect(onTranscript).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('asks before replacing text that was typed while it ran', async () => {
    const onTranscript = jest.fn();
    function Editor() {
      const [text, setText] = useState('');
      return (
        <>
          <TextInput aria-label="Text" onChangeText={setText} />
          <TranscribeButton clips={CLIPS} hasText={text !== ''} onTranscript={onTranscript} />
        </>
      );
    }
    const { pressButton } = await renderWithAudio(<Editor />);
    await pressButton('Transcribe recording', 100);

    fireEvent.changeText(screen.getByLabelText('Text'), 'Call the supplier');
    await advanceTime(2_000);

    expect(await screen.findByText('Replace the text?')).toBeOnTheScreen();
    expect(onTranscript).not.toHaveBeenCalled();
  });

  it('delivers nothing after Cancel', async () => {
    const { pressButton, onTranscript } = await renderButton({ hasText: false });
    await pressButton('Transcribe recording', 100);

    await pressButton('Cancel', 2_000);

    expect(onTranscript).not.toHaveBeenCalled();
  });

  it('cancels in the background, where the recogniser may end early', async () => {
    const { pressButton, changeLifecycle, onTranscript } = await renderButton({ hasText: false });
    await pressButton('Transcribe recording', 100);

    await changeLifecycle('background');
    await advanceTime(2_000);

    expect(onTranscript).not.toHaveBeenCalled();
  });

  it('is not offered when audio is missing', async () => {
    await renderWithAudio(<TranscribeButton clips={CLIPS} hasText onTranscript={jest.fn()} />, []);

    expect(screen.queryByRole('button', { name: 'Transcribe again' })).not.toBeOnTheScreen();
  });

  it('explains a failure and succeeds on a retry', async () => {
    const { pressButton, onTranscript, services } = await renderButton({ hasText: false });
    services.speechEngine.behaviour = 'fails';
    await pressButton('Transcribe recording');
    expect(screen.getByText(/couldn't be transcribed/)).toBeOnTheScreen();

    services.speechEngine.behaviour = 'works';
    await pressButton('Transcribe recording', 2_000);

    expect(onTranscript).toHaveBeenCalledWith(FIXED_TRANSCRIPT);
  });

  it('offers the download of a missing language', async () => {
    const { pressButton, services } = await renderButton({ hasText: false });
    services.speechEngine.languageStatus = 'downloadable';

    await pressButton('Transcribe recording');

    expect(await screen.findByRole('button', { name: 'Download English' })).toBeOnTheScreen();
  });
});
