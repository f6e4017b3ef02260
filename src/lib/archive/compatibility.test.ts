import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import JSZip from 'jszip';

import { listLabels } from '@/lib/labels/list-labels';

import { editZip, editZipJson } from '../../../test/edit-zip';
import { createRestoredLibrary } from '../../../test/export-and-restore';
import { readUserData } from '../../../test/library-state';

function readFixture(name: string): Uint8Array {
  return readFileSync(path.join(__dirname, '../../../test/fixtures', name));
}

/** People keep files like this one for years. Never regenerate it: add one for each new version. */
const VERSION_1_EXPORT = readFixture('export-v1.zip');

function renameEntries(getName: (name: string) => string, extraFiles = {}): Uint8Array {
  const entries = Object.entries(unzipSync(VERSION_1_EXPORT));
  const files = Object.fromEntries(entries.map(([name, bytes]) => [getName(name), bytes]));
  return zipSync({ ...files, ...extraFiles });
}

describe('a version 1 export', () => {
  it('restores its items', async () => {
    const { items } = await readUserData(await createRestoredLibrary(VERSION_1_EXPORT));

    const details = items.map(({ detail }) => detail);
    expect(details.sort((first, second) => first.updatedAt - second.updatedAt)).toMatchObject([
      {
        title: 'Expense policy',
        createdAt: Date.UTC(2027, 0, 8, 9, 31, 1),
        isPinned: true,
        category: { name: 'Policies' },
        tags: [{ tag: { name: 'travel' }, isFromAI: false }],
        pages: [{ ocrText: 'Receipts are due within 30 days.' }],
      },
      {
        body: 'Travel is capped at twelve percent.',
        summary: 'A short summary from the model.',
        category: { name: 'Meetings' },
        clips: [{ durationSec: 1 }],
      },
      { title: '会議メモ', body: 'First draft', conflictOfId: expect.any(String) },
      { title: '会議メモ', body: 'Second draft', summary: 'Written by hand.', conflictOfId: null },
    ]);
  });

  it('restores its media, chat and profile', async () => {
    const data = await readUserData(await createRestoredLibrary(VERSION_1_EXPORT));

    const mediaSizes = Object.values(data.media).map((base64) => atob(base64).length);
    expect(mediaSizes).toEqual([389, 52]);
    expect(data.chat).toMatchObject([{ text: 'Within 30 days.' }]);
    expect(data.profile).toMatchObject({ department: 'Purchasing', role: 'Team lead' });
  });

  it('restores a category that has no items', async () => {
    const { database } = await createRestoredLibrary(VERSION_1_EXPORT);

    expect((await listLabels(database, 'category')).map(({ name }) => name)).toContain('Training');
  });
});

it.each<[string, () => Uint8Array | Promise<Uint8Array>]>([
  ['compression', () => renameEntries((name) => name)],
  ['an enclosing directory', () => renameEntries((name) => `書き出し/${name}`)],
  ['backslashes', () => renameEntries((name) => name.replaceAll('/', '\\'))],
  ['a leading ./', () => renameEntries((name) => `./${name}`)],
  ['ZIP64 records', () => readFixture('export-v1-zip64.zip')],
  [
    'the files that macOS and Windows add',
    () =>
      renameEntries((name) => `Sheaf/${name}`, {
        '__MACOSX/Sheaf/._manifest.json': strToU8('attributes'),
        'Sheaf/media/.DS_Store': strToU8('layout'),
        'Sheaf/media/Thumbs.db': strToU8('thumbnails'),
      }),
  ],
  [
    'data descriptors and a comment',
    async () =>
      (await JSZip.loadAsync(VERSION_1_EXPORT)).generateAsync({
        type: 'uint8array',
        streamFiles: true,
        compression: 'DEFLATE',
        comment: 'My backup',
      }),
  ],
  [
    'a byte-order mark and CRLF',
    () =>
      editZip(VERSION_1_EXPORT, (files) => {
        const json = strFromU8(files['manifest.json']!);
        files['manifest.json'] = strToU8(`\uFEFF${json.replaceAll(',', ',\r\n')}`);
      }),
  ],
  ['an unknown field', () => editZipJson(VERSION_1_EXPORT, 'manifest.json', { theme: 'dark' })],
])('restores the same from an export that was zipped again with %s', async (_name, createBytes) => {
  const expectedData = await readUserData(await createRestoredLibrary(VERSION_1_EXPORT));

  const library = await createRestoredLibrary(await createBytes());

  expect(await readUserData(library)).toEqual(expectedData);
});
