import { strFromU8, unzipSync } from 'fflate';
import JSZip from 'jszip';

import { deleteItem } from '@/lib/items/delete-item';

import { createTestLibrary, type TestLibrary } from '../../../test/create-test-library';
import { createRestoredLibrary, exportBytes, exportParts } from '../../../test/export-and-restore';
import { listItems, listTemporaryPaths, readUserData } from '../../../test/library-state';
import { seedAnswer } from '../../../test/seed-answer';
import { seedItem } from '../../../test/seed-item';
import { exportLibrary } from './export-library';
import { measureLibrary } from './measure-library';

const CREATED_AT = new Date(2027, 0, 8, 9, 32).getTime();

let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary({ getCurrentTime: () => CREATED_AT });
});

async function seedScan(imageSize: number) {
  const id = await seedItem(library, { source: 'scan', pageTexts: ['Agenda'] });
  const imagePath = [...library.fileStore.files.keys()].at(-1)!;
  const image = Buffer.alloc(imageSize, 'not a power of two!');
  await library.fileStore.writeBytes(imagePath, image);
  return { id, imagePath, image };
}

it('writes a ZIP file whose checksums another implementation accepts', async () => {
  const { imagePath, image } = await seedScan(2_500_001);

  const zip = await JSZip.loadAsync(await exportBytes(library), { checkCRC32: true });

  expect(image.equals(await zip.file(imagePath)!.async('uint8array'))).toBe(true);
});

it('writes a Markdown file that links to its page image', async () => {
  await seedItem(library, { title: '会議: Q3', body: 'Agenda', pageTexts: ['Agenda'] });
  const [imagePath] = library.fileStore.files.keys();

  const files = unzipSync(await exportBytes(library));

  expect(strFromU8(files['items/2027-01-08 会議 Q3.md']!)).toBe(
    `# 会議: Q3\n\n2027-01-08 09:32\n\nAgenda\n\n![1/1](../${imagePath})\n`,
  );
});

it('numbers Markdown files whose names differ only in case', async () => {
  await seedItem(library, { title: 'Budget', createdAt: CREATED_AT });
  await seedItem(library, { title: 'BUDGET', createdAt: CREATED_AT + 1 });

  const names = Object.keys(unzipSync(await exportBytes(library)));

  expect(names.filter((name) => name.endsWith('.md'))).toEqual([
    'items/2027-01-08 Budget.md',
    'items/2027-01-08 BUDGET (2).md',
  ]);
});

it('exports a chat that is longer than one record', async () => {
  for (let index = 0; index < 501; index += 1) await seedAnswer(library, `Answer ${index}`);

  const target = await createRestoredLibrary(await exportBytes(library));

  expect((await readUserData(target)).chat).toHaveLength(501);
});

it('estimates the size to within 2%', async () => {
  await seedScan(500_000);

  const { exportSize } = await measureLibrary(library);

  expect(Math.abs(exportSize / (await exportBytes(library)).length - 1)).toBeLessThan(0.02);
});

describe('a library beyond the limits of one file', () => {
  const partLimits = { maxSize: 50_000, maxEntryCount: 100 };

  beforeEach(async () => {
    for (let index = 0; index < 5; index += 1) await seedScan(20_000);
  });

  it('has no part over the size limit', async () => {
    const parts = await exportParts(library, { partLimits });

    expect(parts.map((part) => part.length <= partLimits.maxSize)).toEqual([true, true, true]);
  });

  it('has no part over the entry limit', async () => {
    const parts = await exportParts(library, { partLimits: { maxSize: 1e6, maxEntryCount: 11 } });

    expect(parts.map((part) => Object.keys(unzipSync(part)).length)).toEqual([11, 8]);
  });

  it('numbers the parts in their names', async () => {
    const { parts } = await exportLibrary(library, { partLimits });

    expect(parts[1]?.name).toBe('Sheaf-2027-01-08-093200-part-2-of-3.zip');
  });

  it('restores a part without the others', async () => {
    const parts = await exportParts(library, { partLimits });

    const target = await createRestoredLibrary(parts[1]!);

    expect(await listItems(target)).toHaveLength(2);
    expect(await target.fileStore.listFiles('media')).toHaveLength(2);
  });
});

describe('an item whose page image is lost', () => {
  beforeEach(async () => {
    await library.fileStore.deleteFile((await seedScan(10)).imagePath);
  });

  it('is counted', async () => {
    expect(await exportLibrary(library)).toMatchObject({ missingFileCount: 1 });
  });

  it('restores with the text of the page', async () => {
    const target = await createRestoredLibrary(await exportBytes(library));

    expect((await listItems(target))[0]?.detail.pages).toMatchObject([{ ocrText: 'Agenda' }]);
  });
});

it('finishes copying an item that is deleted meanwhile', async () => {
  const { id, imagePath, image } = await seedScan(100);
  const readBytes = library.fileStore.readBytes.bind(library.fileStore);
  jest.spyOn(library.fileStore, 'readBytes').mockImplementationOnce(async (path, range) => {
    await deleteItem(library, id);
    return readBytes(path, range);
  });

  const files = unzipSync(await exportBytes(library));

  expect(image.equals(files[imagePath]!)).toBe(true);
});

it('says how much space is missing before it writes', async () => {
  await seedScan(1_000_000);
  library.fileStore.freeBytes = 20_000_000;

  await expect(exportLibrary(library)).rejects.toMatchObject({
    code: 'diskFull',
    missingBytes: expect.closeTo(1_000_000, -4),
  });
});

it('reports progress that grows towards 1', async () => {
  await seedScan(3_000_000);
  let currentTime = 0;
  const now = jest.spyOn(Date, 'now').mockImplementation(() => (currentTime += 100));
  const onProgress = jest.fn();

  await exportLibrary(library, { onProgress });
  now.mockRestore();

  expect(onProgress.mock.calls.map(([value]) => value.toFixed(1))).toEqual([
    '0.3',
    '0.7',
    '1.0',
    '1.0',
  ]);
});

it('leaves no file when it is cancelled after the first write', async () => {
  await seedScan(100_000);
  const controller = new AbortController();
  const appendBytes = library.fileStore.appendBytes.bind(library.fileStore);
  jest.spyOn(library.fileStore, 'appendBytes').mockImplementation((path, bytes) => {
    controller.abort();
    return appendBytes(path, bytes);
  });

  await expect(exportLibrary(library, { signal: controller.signal })).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(listTemporaryPaths(library.fileStore)).toEqual([]);
});
