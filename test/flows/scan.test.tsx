import { fireEvent, screen } from '@testing-library/react-native';

import { readDraft } from '@/lib/drafts/draft-rows';
import { listDrafts } from '@/lib/drafts/list-drafts';

import { advanceTime, waitForScreen } from '../advance-time';
import { createTestServices } from '../create-test-services';
import { FIXED_PAGE_TEXT } from '../fakes/fake-local-ai';
import { createCachedFile, createCachedPhoto, readImageLabel } from '../fakes/scan-fakes';
import { renderApp } from '../render-app';

async function readPageLabels({ library, services }: Awaited<ReturnType<typeof renderApp>>) {
  const [entry] = await listDrafts(library.database);
  const draft = await readDraft(library.database, entry!.id);
  return draft!.pages.map((page) => readImageLabel(services.fileStore, page.imagePath));
}

async function openScan({ photoCount = 0, camera = {} } = {}) {
  const services = createTestServices();
  Object.assign(services.camera, camera);
  const app = await renderApp({ services });
  await app.press('Scan');
  for (let count = 0; count < photoCount; count++) await app.press('Take photo');
  return app;
}

/** The second tap lands on the control that has replaced the first. */
async function doubleTapButton(firstName: string, secondName: string) {
  fireEvent.press(screen.getByRole('button', { name: firstName }));
  await advanceTime(150);
  fireEvent.press(screen.getByRole('button', { name: secondName }));
  await waitForScreen();
}

describe('the camera', () => {
  it('starts when the user returns with the permission granted', async () => {
    const { services, changeLifecycle } = await openScan({ camera: { permission: 'denied' } });

    await changeLifecycle('background');
    services.camera.permission = 'granted';
    await changeLifecycle('active');

    expect(screen.getByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
  });

  it('says so when it fails to start', async () => {
    await openScan({ camera: { isPresent: false } });

    expect(screen.getByText('No camera is available')).toBeOnTheScreen();
  });

  it('starts on Try again once it is free', async () => {
    const { services, press } = await openScan({ camera: { isPresent: false } });
    services.camera.isPresent = true;

    await press('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('is off, with its torch, while the app is in the background', async () => {
    const { services, press, changeLifecycle } = await openScan();
    await press('Turn torch on');
    expect(services.camera).toMatchObject({ isOn: true, isTorchOn: true });

    await changeLifecycle('background');

    expect(services.camera).toMatchObject({ isOn: false, isTorchOn: false });
  });
});

describe('pages', () => {
  it('are reordered, retaken and removed before Done', async () => {
    const app = await openScan({ photoCount: 3 });

    await app.pressInOrder('Page 3', 'Earlier', 'Retake', 'Take photo', 'Back');
    await app.pressInOrder('Remove page 1', 'Remove');

    expect(await readPageLabels(app)).toEqual(['photo 4', 'photo 2']);
  });

  it('stay in the retake after a double tap on Retake', async () => {
    const { press } = await openScan({ photoCount: 1 });
    await press('Page 1');

    await doubleTapButton('Retake', 'Cancel');

    expect(screen.getByText('Retake page 1')).toBeOnTheScreen();
  });

  it('are offered again after a kill', async () => {
    const { services, view } = await openScan({ photoCount: 1 });
    view.unmount();

    const { press } = await renderApp({ services });
    await press(/1 page/);

    expect(screen.getByRole('button', { name: 'Done · 1' })).toBeEnabled();
  });

  it('with no title and no text are reached from Home under a fallback title', async () => {
    const app = await openScan({ photoCount: 1 });
    jest.spyOn(app.services.localAI, 'recognise').mockResolvedValue([]);
    await app.pressInOrder('Done · 1', 'Close', 'Keep draft');

    await app.press(/^Scan, \d+ \w+/);

    expect(screen.getByRole('button', { name: /^Open page 1/ })).toBeOnTheScreen();
    expect(await readPageLabels(app)).toEqual(['photo 1']);
  });

  it('are deleted when the user closes and discards', async () => {
    const { services, press } = await openScan({ photoCount: 1 });

    await press('Close');
    await press('Discard');

    expect(screen.getByRole('button', { name: 'New note' })).toBeOnTheScreen();
    expect(services.fileStore.files.size).toBe(0);
  });

  it('stay on the screen when the disk is full', async () => {
    const { services, press } = await openScan({ photoCount: 1 });
    services.fileStore.freeBytes = 0;

    await press('Take photo');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done · 1' })).toBeEnabled();
  });
});

describe('recognition', () => {
  async function startWithFailedFirstPage() {
    const app = await openScan({ photoCount: 2 });
    jest
      .spyOn(app.services.localAI, 'recognise')
      .mockRejectedValueOnce(new Error('The engine failed'))
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5_000, [])));
    await app.press('Done · 2');
    return app;
  }

  it('shows its progress and flags a failed page', async () => {
    await startWithFailedFirstPage();

    expect(screen.getByRole('progressbar', { name: 'Reading page 2 of 2' })).toBeOnTheScreen();
    expect(screen.getByText(/No text could be read on page 1/)).toBeOnTheScreen();
  });

  it('keeps the screen on until it ends', async () => {
    const { services } = await startWithFailedFirstPage();
    expect(services.wakeLock.holderCount).toBe(1);

    await advanceTime(5_000);

    expect(services.wakeLock.holderCount).toBe(0);
  });

  it('is not cancelled by a double tap on Done', async () => {
    const { services } = await openScan({ photoCount: 1 });
    jest
      .spyOn(services.localAI, 'recognise')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 300, [])));

    await doubleTapButton('Done · 1', 'Cancel');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('returns to the pages on Cancel', async () => {
    const { press } = await startWithFailedFirstPage();

    await press('Cancel');
    await advanceTime(5_000);

    expect(screen.getByRole('button', { name: 'Done · 2' })).toBeEnabled();
  });
});

describe('import', () => {
  it('works while the camera is denied, and names a file that fails', async () => {
    const app = await openScan({ camera: { permission: 'denied' } });
    const { services, press } = app;
    services.importPicker.selectedFiles = [
      createCachedFile(services.fileStore, 'corrupt.jpg', 'not an image'),
      createCachedPhoto(services.fileStore, 'board'),
    ];

    await press('Import from photos');

    expect(screen.getByText('corrupt.jpg')).toBeOnTheScreen();
    expect(screen.getByText(/This image is damaged/)).toBeOnTheScreen();
    expect(await readPageLabels(app)).toEqual(['board']);
  });

  it('opens a text file as a note', async () => {
    const { services, press } = await openScan();
    services.importPicker.selectedFiles = [createCachedFile(services.fileStore, 'a.md', 'Agenda')];

    await press('Import');
    await press(/^Files/);

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Agenda');
  });
});

it('opens a share that launched the app in the editor', async () => {
  const services = createTestServices();
  services.fileStore.externalFiles.set(
    'shared://handout',
    Buffer.from(JSON.stringify({ pageLabels: ['one'] })),
  );
  services.shareInbox.deliverShare({
    files: [{ uri: 'shared://handout', name: 'Handout.pdf', mimeType: null }],
  });

  await renderApp({ services });
  await waitForScreen();

  expect(screen.getByLabelText('Text')).toHaveDisplayValue(FIXED_PAGE_TEXT);
});

it('stores each share that arrives while an earlier one is being read', async () => {
  const { services, library } = await renderApp();
  jest
    .spyOn(services.localAI, 'recognise')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5_000, [])));

  for (const label of ['agenda', 'board', 'chart']) {
    services.shareInbox.deliverShare({ files: [createCachedPhoto(services.fileStore, label)] });
    await advanceTime();
  }
  await advanceTime(5_000);

  expect(await listDrafts(library.database)).toHaveLength(3);
});

it('saves a memo whose transcription fails, plays it and offers a retry', async () => {
  const { pressInOrder, services } = await renderApp();
  services.speechEngine.behaviour = 'fails';
  await pressInOrder('Record', 'Start recording');
  await advanceTime(2_000);

  await pressInOrder('Stop', 'Save', 'Play recording');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^0:0[12] of 0:03$/ });
  expect(screen.getByText('This memo has no transcript yet.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Transcribe recording' })).toBeOnTheScreen();
});
