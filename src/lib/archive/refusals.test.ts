import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { getErrorCode } from '@/services/coded-error';

import { createTestLibrary, type TestLibrary } from '../../../test/create-test-library';
import { editZip, editZipJson } from '../../../test/edit-zip';
import { exportBytes, restoreBytes } from '../../../test/export-and-restore';
import { createPickedArchive } from '../../../test/fakes/transfer-fakes';
import { readLibraryState, readUserData } from '../../../test/library-state';
import { seedItem } from '../../../test/seed-item';
import { ARCHIVE_ERROR_CODES, type ArchiveErrorCode } from './archive-reader';
import { openArchive } from './open-archive';

const LAST_RECORD_NAME = 'data/items/00002.json';
/** Offsets in a central directory header, which ends with the entry's name. */
const FIELD_OFFSETS = { flags: 8, method: 10, size: 24, headerOffset: 42, name: 46 };

let source: TestLibrary;
let archive: Uint8Array;
let imagePath: string;

beforeAll(async () => {
  source = await createTestLibrary();
  await seedItem(source, { createdAt: 1, categoryName: 'Travel', tagNames: ['q3'] });
  await seedItem(source, { createdAt: 2, pageTexts: ['Agenda'] });
  imagePath = (await source.fileStore.listFiles('media'))[0]!;
  archive = await exportBytes(source);
});

function setHeaderField(
  zip: Uint8Array,
  name: string,
  field: keyof typeof FIELD_OFFSETS,
  value: number,
) {
  const bytes = Buffer.from(zip);
  const offset = bytes.lastIndexOf(name) - FIELD_OFFSETS.name + FIELD_OFFSETS[field];
  bytes.writeUIntLE(value, offset, field === 'flags' || field === 'method' ? 2 : 4);
  return bytes;
}

function flipByte(offset: number) {
  return archive.map((byte, index) => (index === offset ? byte ^ 0xff : byte));
}

function addEntry(name: string) {
  return editZip(archive, (files) => (files[name] = strToU8('{}')));
}

function removeEntry(name: string) {
  return editZip(archive, (files) => delete files[name]);
}

function nameMediaOutsideLibrary() {
  const record = JSON.parse(Buffer.from(unzipSync(archive)[LAST_RECORD_NAME]!).toString());
  record.content.pages[0].imagePath = 'media/../sheaf.db';
  return editZipJson(archive, LAST_RECORD_NAME, record);
}

const CASES: [string, ArchiveErrorCode, () => Uint8Array][] = [
  ['an empty file', 'archiveTruncated', () => new Uint8Array()],
  ['half a file', 'archiveTruncated', () => archive.slice(0, archive.length / 2)],
  ['a file without its last byte', 'archiveTruncated', () => archive.slice(0, -1)],
  ['a PDF', 'archiveForeign', () => strToU8('%PDF-1.4\n')],
  ['a ZIP of other files', 'archiveForeign', () => zipSync({ 'notes.txt': strToU8('Notes') })],
  ['another manifest', 'archiveForeign', () => zipSync({ 'manifest.json': strToU8('{"a":1}') })],
  ['a later version', 'archiveTooNew', () => editZipJson(archive, 'manifest.json', { version: 2 })],
  ['two exports', 'archiveHasSeveralExports', () => addEntry('other/manifest.json')],
  ['an export in a ZIP', 'archiveNested', () => zipSync({ 'Backup/Sheaf-2027.ZIP': archive })],
  ['a parent path', 'archiveUnsafePath', () => addEntry('media/../../sheaf.db')],
  ['a Windows parent path', 'archiveUnsafePath', () => addEntry('..\\sheaf.db')],
  ['an absolute path', 'archiveUnsafePath', () => addEntry('/sheaf.db')],
  ['a drive path', 'archiveUnsafePath', () => addEntry('C:\\sheaf.db')],
  ['a removed item record', 'archiveIncomplete', () => removeEntry(LAST_RECORD_NAME)],
  ['a removed page image', 'archiveIncomplete', () => removeEntry(imagePath)],
  ['a changed image', 'archiveDamaged', () => flipByte(Buffer.from(archive).indexOf('image of'))],
  ['a changed record', 'archiveDamaged', () => flipByte(Buffer.from(archive).indexOf('Agenda'))],
  [
    'an invalid record',
    'archiveDamaged',
    () => editZipJson(archive, LAST_RECORD_NAME, { content: null }),
  ],
  ['a record that names a file outside media/', 'archiveDamaged', nameMediaOutsideLibrary],
  [
    'an entry that starts after the end',
    'archiveDamaged',
    () => setHeaderField(archive, imagePath, 'headerOffset', 1e9),
  ],
  [
    'a record too large to parse',
    'archiveOversized',
    () => setHeaderField(archive, 'data/library.json', 'size', 2 ** 25 + 1),
  ],
  [
    'entries that exceed 4 GiB',
    'archiveOversized',
    () => setHeaderField(archive, imagePath, 'size', 2 ** 32 - 2),
  ],
  [
    'an entry that inflates beyond its size',
    'archiveOversized',
    () => {
      const zip = editZip(archive, (files) => (files[imagePath] = new Uint8Array(100_000)));
      return setHeaderField(zip, imagePath, 'size', 100);
    },
  ],
  ['a password', 'archiveEncrypted', () => setHeaderField(archive, 'manifest.json', 'flags', 1)],
  ['bzip2', 'archiveCompression', () => setHeaderField(archive, 'manifest.json', 'method', 12)],
];

it.each(CASES)('refuses %s with %s and changes nothing', async (_name, code, createBytes) => {
  const library = await createTestLibrary();
  await seedItem(library, { pageTexts: ['Already here'] });
  const expectedState = await readLibraryState(library);

  await expect(restoreBytes(library, createBytes())).rejects.toMatchObject({ code });
  expect(await readLibraryState(library)).toEqual(expectedState);
});

it('refuses a file over 4 GiB without copying it', async () => {
  const library = await createTestLibrary();
  const file = { ...createPickedArchive(library.fileStore, archive), copyToStore: jest.fn() };

  await expect(openArchive(library, { ...file, size: 2 ** 32 + 1 })).rejects.toMatchObject({
    code: 'archiveOversized',
  });
  expect(file.copyToStore).not.toHaveBeenCalled();
});

it('releases the picker’s copy of a refused file', async () => {
  const library = await createTestLibrary();
  const file = { ...createPickedArchive(library.fileStore, strToU8('Notes')), release: jest.fn() };

  await expect(openArchive(library, file)).rejects.toMatchObject({ code: 'archiveForeign' });
  expect(file.release).toHaveBeenCalledTimes(1);
});

it('restores exactly, or refuses with a cause, whichever byte is changed', async () => {
  const expectedData = await readUserData(source);
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(archive.length - 1)), async (offset) => {
      const library = await createTestLibrary();

      const code = await restoreBytes(library, flipByte(offset)).then(() => null, getErrorCode);

      if (code === null) expect(await readUserData(library)).toEqual(expectedData);
      else expect(ARCHIVE_ERROR_CODES).toContain(code);
    }),
    { seed: 7, numRuns: 150 },
  );
});
