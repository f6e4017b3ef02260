import { act, screen } from '@testing-library/react-native';

import { readDraft } from '@/lib/drafts/draft-rows';
import { createAppRuntime } from '@/store/create-store';

import { advanceTime } from '../../../test/advance-time';
import { createTestServices } from '../../../test/create-test-services';
import { FIXED_TRANSCRIPT } from '../../../test/fakes/recording-fakes';
import { renderInStack } from '../../../test/render-in-stack';
import { seedDraft, type ItemSeed } from '../../../test/seed-item';
import { RecordScreen } from './record-screen';

async function openRecordScreen(services = createTestServices(), seed: ItemSeed = {}) {
  const runtime = await createAppRuntime(services);
  const { library } = runtime.dependencies;
  const draftId = await seedDraft(library, { source: 'voice', ...seed });
  const stack = await renderInStack(runtime, RecordScreen, { draftId });
  return {
    ...stack,
    services,
    draftId,
    getRouteNames: () => stack.navigation.getRootState().routes.map((route) => route.name),
    readStoredDraft: () => readDraft(library.database, draftId),
  };
}

describe('recording', () => {
  it('shows the timer and the words as they are spoken', async () => {
    const { pressButton } = await openRecordScreen();

    await pressButton('Start recording', 3_000);

    expect(screen.getByText('00:03')).toBeOnTheScreen();
    expect(screen.getByText(FIXED_TRANSCRIPT)).toBeOnTheScreen();
  });

  it('replaces itself with the editor of the draft on Stop', async () => {
    const { pressButton, navigation, getRouteNames, draftId, readStoredDraft } =
      await openRecordScreen();
    await pressButton('Start recording', 3_000);

    await pressButton('Stop');

    expect(getRouteNames()).toEqual(['Tabs', 'Editor']);
    expect(navigation.getCurrentRoute()?.params).toEqual({ draftId });
    expect((await readStoredDraft())?.fields.body).toBe(FIXED_TRANSCRIPT);
  });

  it('continues the timer after Pause and Resume', async () => {
    const { pressButton } = await openRecordScreen();
    await pressButton('Start recording', 2_000);
    await pressButton('Pause', 20_000);

    await pressButton('Resume', 2_000);

    expect(screen.getByText('00:04')).toBeOnTheScreen();
  });

  it('keeps recording after a double tap on the microphone', async () => {
    const { pressButton } = await openRecordScreen();
    await pressButton('Start recording', 150);

    await pressButton('Stop', 1_000);

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  it('says that a call paused it', async () => {
    const { pressButton, services } = await openRecordScreen();
    await pressButton('Start recording', 2_000);

    services.microphone.endStream('interrupted');
    await advanceTime();

    expect(screen.getByText(/A call or another app took the microphone/)).toBeOnTheScreen();
  });

  it('keeps recording while a system prompt makes the app inactive', async () => {
    const { pressButton, changeLifecycle, services } = await openRecordScreen();
    await pressButton('Start recording');

    await changeLifecycle('inactive');

    expect(services.microphone.isStreaming).toBe(true);
  });

  it('releases the microphone when another screen covers it', async () => {
    const { pressButton, navigation, services } = await openRecordScreen();
    await pressButton('Start recording');

    await act(async () => navigation.navigate('Editor'));

    expect(services.microphone.isStreaming).toBe(false);
  });

  it('says that the audio continues when the recogniser fails', async () => {
    const { pressButton, services } = await openRecordScreen();
    services.speechEngine.behaviour = 'fails';

    await pressButton('Start recording', 2_000);

    expect(screen.getByText('The transcript stopped')).toBeOnTheScreen();
    expect(screen.getByText('00:02')).toBeOnTheScreen();
  });
});

describe('the 30-minute limit', () => {
  const SEED = { clipDurationsSec: [1_795] };

  it('is announced with the time that is left', async () => {
    const { pressButton } = await openRecordScreen(createTestServices(), SEED);

    await pressButton('Resume', 2_000);

    expect(screen.getByText('0:03 left')).toBeOnTheScreen();
  });

  it('opens the editor and says why', async () => {
    const { pressButton, getRouteNames } = await openRecordScreen(createTestServices(), SEED);

    await pressButton('Resume', 5_500);
    await advanceTime();

    expect(getRouteNames()).toEqual(['Tabs', 'Editor']);
    expect(screen.getByText(/Recording stopped at 30 minutes/)).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it('asks nothing before anything is recorded', async () => {
    const { pressButton, getRouteNames } = await openRecordScreen();

    await pressButton('Close');

    expect(getRouteNames()).toEqual(['Tabs']);
  });

  it('keeps the words and the audio as a draft', async () => {
    const { pressButton, getRouteNames, readStoredDraft } = await openRecordScreen();
    await pressButton('Start recording', 3_000);

    await pressButton('Close');
    await pressButton('Keep draft');

    expect(getRouteNames()).toEqual(['Tabs']);
    expect(await readStoredDraft()).toMatchObject({
      fields: { body: FIXED_TRANSCRIPT },
      clips: [{ durationSec: 3 }],
    });
  });

  it('deletes the draft and its audio on Discard', async () => {
    const { pressButton, services, readStoredDraft } = await openRecordScreen();
    await pressButton('Start recording', 3_000);

    await pressButton('Close');
    await pressButton('Discard');

    expect(await readStoredDraft()).toBeNull();
    expect(await services.fileStore.listFiles('media')).toEqual([]);
  });
});

describe('a denied permission', () => {
  it.each([
    ['microphone', "Sheaf can't use the microphone"],
    ['speech', "Sheaf can't transcribe your voice"],
  ] as const)('is explained with a link to Settings: %s', async (permission, expectedTitle) => {
    const { pressButton, services } = await openRecordScreen();
    services.recordingPermissions[permission] = 'denied';

    await pressButton('Start recording');
    await pressButton('Open Settings');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it.each(['microphone', 'speech'] as const)(
    'clears on return once granted: %s',
    async (permission) => {
      const { pressButton, changeLifecycle, services } = await openRecordScreen();
      services.recordingPermissions[permission] = 'denied';
      await pressButton('Start recording');
      await changeLifecycle('background');

      services.recordingPermissions[permission] = 'granted';
      await changeLifecycle('active');

      expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
    },
  );

  it('still allows audio, across a pause, when only speech is denied', async () => {
    const { pressButton, services, readStoredDraft } = await openRecordScreen();
    services.recordingPermissions.speech = 'denied';
    await pressButton('Start recording');

    await pressButton('Record without a transcript', 2_000);
    await pressButton('Pause');
    await pressButton('Resume', 2_000);
    await pressButton('Stop');

    expect(await readStoredDraft()).toMatchObject({ fields: { body: '' }, clips: { length: 2 } });
  });
});

describe('without an on-device language', () => {
  function createServicesWithoutLanguage() {
    const services = createTestServices();
    services.speechEngine.languageStatus = 'downloadable';
    return services;
  }

  it('records audio without the recogniser, and says so', async () => {
    const { pressButton, services } = await openRecordScreen(createServicesWithoutLanguage());
    const startTranscription = jest.spyOn(services.localAI, 'startTranscription');

    await pressButton('Start recording', 2_000);

    expect(screen.getByText('No transcript in English yet')).toBeOnTheScreen();
    expect(services.microphone.isStreaming).toBe(true);
    expect(startTranscription).not.toHaveBeenCalled();
  });

  it('notices when a scheduled download completes', async () => {
    const { pressButton, services } = await openRecordScreen(createServicesWithoutLanguage());
    jest.spyOn(services.localAI, 'downloadSpeechLanguage').mockResolvedValue();
    await pressButton('Download English');
    expect(screen.getByText(/downloading the language/)).toBeOnTheScreen();

    services.speechEngine.languageStatus = 'installed';
    await advanceTime(4_000);

    expect(screen.getByText('On this phone · English')).toBeOnTheScreen();
  });

  it('offers the download again when it fails', async () => {
    const { pressButton, services } = await openRecordScreen(createServicesWithoutLanguage());
    jest.spyOn(services.localAI, 'downloadSpeechLanguage').mockRejectedValue(new Error('offline'));

    await pressButton('Download English');

    expect(screen.getByText(/The download didn't start/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download English' })).toBeOnTheScreen();
  });
});
