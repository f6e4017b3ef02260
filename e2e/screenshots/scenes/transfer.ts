import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { editZipJson } from '../../../test/edit-zip';
import type { Scene, SceneDevice } from '../scene';

const FIXTURE = readFileSync(path.join(__dirname, '../../../test/fixtures/export-v1.zip'));
const LONG_FILE_NAME = `${'Copy of the export from my old work phone '.repeat(4)}(2).zip`;

function createEditedRecord(): object {
  const { content } = JSON.parse(strFromU8(unzipSync(FIXTURE)['data/items/00001.json']!));
  return { content: { ...content, body: 'Receipts are due within 14 days.' } };
}

async function openFromSettings(device: SceneDevice, row: RegExp): Promise<void> {
  await device.press('Settings');
  await device.press(row);
}

async function chooseFile(device: SceneDevice, bytes: Uint8Array, name: string): Promise<void> {
  const [chooser] = await Promise.all([
    device.page.waitForEvent('filechooser'),
    device.press(/^Choose (a|another) file$/),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}

async function saveExport(device: SceneDevice): Promise<Buffer> {
  await device.waitForText('Your export is ready');
  const [download] = await Promise.all([
    device.page.waitForEvent('download'),
    device.press('Save to a folder'),
  ]);
  return readFileSync(await download.path());
}

/** Holds the fifth write until the returned function is called, so a task stays in progress. */
async function pauseFileWrites({ page }: SceneDevice): Promise<() => Promise<void>> {
  await page.evaluate(`{
    const { fileStore } = window.devSession.getRuntime().dependencies.library;
    const appendBytes = fileStore.appendBytes.bind(fileStore);
    const resumed = new Promise((resolve) => (window.resumeFileWrites = resolve));
    let writeCount = 0;
    fileStore.appendBytes = async (path, bytes) => {
      await (++writeCount < 5 ? new Promise((resolve) => setTimeout(resolve, 100)) : resumed);
      return appendBytes(path, bytes);
    };
  }`);
  return () => page.evaluate('window.resumeFileWrites()');
}

/** Makes each page image count as 600 MB without holding it, and each recording as lost. */
async function simulateLargeLibrary({ page }: SceneDevice): Promise<void> {
  await page.evaluate(`{
    const { fileStore } = window.devSession.getRuntime().dependencies.library;
    fileStore.getFreeBytes = async () => 64e9;
    fileStore.getSize = async (path) => (path.endsWith('.jpg') ? 600e6 : null);
    fileStore.readBytes = async () => new Uint8Array();
  }`);
}

export const scenes: Scene[] = [
  {
    name: 'export',
    isMain: true,
    hasSampleLibrary: true,
    async run(device) {
      await device.waitForText('This phone holds the only copy');
      await device.takeShot('home-notice');
      await device.press('Settings');
      await device.page.getByText('Terms of use').scrollIntoViewIfNeeded();
      await device.takeShot('settings');
      await device.press(/^Export everything/);
      await device.takeShot('start');
      await device.setChoice('Disk', 'full');
      await device.press('Create export');
      await device.takeShot('disk-full');
      await device.setChoice('Disk', 'has space');
      await device.press('Create export');
      await device.waitForText('Your export is ready');
      await device.takeShot('ready');
      await device.press('Send to another app');
      await device.takeShot('confirm-shared');
      await device.press('Not yet');
      await device.setChoice('Save to a folder', 'fails');
      await device.press('Save to a folder');
      await device.takeShot('save-failed');
      await device.setChoice('Save to a folder', 'saves');
      await saveExport(device);
      await device.takeShot('saved');
    },
  },
  {
    name: 'export-empty',
    async run(device) {
      await openFromSettings(device, /^Export everything/);
      await device.takeShot();
    },
  },
  {
    name: 'export-parts',
    isMain: true,
    hasSampleLibrary: true,
    async run(device) {
      await simulateLargeLibrary(device);
      await openFromSettings(device, /^Export everything/);
      await device.takeShot('start');
      await device.press('Create export');
      await device.press(/^Send .*part-1.* to another app$/);
      await device.press("Yes, it's saved");
      await device.takeShot('ready');
      await device.press('Back');
      await device.takeShot('confirm-leave');
    },
  },
  {
    name: 'transfer-progress',
    hasSampleLibrary: true,
    async run(device) {
      await openFromSettings(device, /^Export everything/);
      const resumeExport = await pauseFileWrites(device);
      await device.press('Create export');
      await device.waitForText(/^[1-9]\d?%$/);
      await device.takeShot('export');
      await resumeExport();
      const bytes = await saveExport(device);

      const newPhone = await device.openDevice('new-phone');
      await openFromSettings(newPhone, /^Restore from export/);
      await chooseFile(newPhone, bytes, 'Sheaf-2027-01-08-093200.zip');
      const resumeRestore = await pauseFileWrites(newPhone);
      await newPhone.press('Restore');
      await newPhone.waitForText(/^[1-9]\d?%$/);
      await newPhone.takeShot('restore');
      await newPhone.press('Back');
      await newPhone.takeShot('confirm-stop');
      await newPhone.press('Keep going');
      await resumeRestore();
      await newPhone.press('Go to Home');
      await newPhone.takeShot('restored-home');
    },
  },
  {
    name: 'restore',
    isMain: true,
    async run(device) {
      await openFromSettings(device, /^Restore from export/);
      await device.takeShot('start');
      await chooseFile(device, zipSync({ 'notes.txt': strToU8('Notes') }), 'Notes.zip');
      await device.takeShot('foreign');
      await chooseFile(device, FIXTURE.subarray(0, 1_000), 'Sheaf.zip');
      await device.takeShot('truncated');
      const part = editZipJson(FIXTURE, 'manifest.json', { partNumber: 2, partCount: 3 });
      await chooseFile(device, part, LONG_FILE_NAME);
      await device.waitForText('This is part 2 of 3');
      await device.takeShot('preview-part');
      await device.setChoice('Disk', 'full');
      await device.press('Restore');
      await device.takeShot('disk-full');
      await device.setChoice('Disk', 'has space');
      await chooseFile(device, FIXTURE, 'Sheaf-2027-01-08-093200.zip');
      await device.waitForText('Sheaf-2027-01-08-093200.zip');
      await device.takeShot('preview');
      await device.press('Restore');
      await device.waitForText('Restore complete');
      await device.takeShot('complete');
      await device.press('Back');
      await device.press(/^Restore from export/);
      await chooseFile(device, FIXTURE, 'Sheaf.zip');
      await device.press('Restore');
      await device.waitForText("You're up to date");
      await device.takeShot('up-to-date');
      await device.press('Back');
      await device.press(/^Restore from export/);
      await chooseFile(
        device,
        editZipJson(part, 'data/items/00001.json', createEditedRecord()),
        'Sheaf.zip',
      );
      await device.press('Restore');
      await device.waitForText('Both versions kept');
      await device.takeShot('complete-conflict');
    },
  },
  {
    name: 'share-item',
    isMain: true,
    hasSampleLibrary: true,
    async run(device) {
      await device.press(/Expense policy, revised/);
      await device.press('Share');
      await device.takeShot('scan');
      await device.press(/^Pages/);
      await device.press('Back');
      await device.press(/Budget review follow-ups/);
      await device.press('Share');
      await device.takeShot('memo');
    },
  },
];
