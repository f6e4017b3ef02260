import { getMediaPaths } from '@/lib/items/item-content';
import { readItemContent } from '@/lib/items/read-item';
import { encodeWav } from '@/lib/recording/wav';

import { createTestLibrary, type TestLibrary } from '../../../test/create-test-library';
import { FakeShareService } from '../../../test/fakes/transfer-fakes';
import { listTemporaryPaths } from '../../../test/library-state';
import { seedItem, type ItemSeed } from '../../../test/seed-item';
import { shareItem, type ItemFileType } from './share-item';
import { SHARED_FILE_LIFETIME_MS } from './temporary-directory';

let library: TestLibrary;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 9, 32) });
  library = await createTestLibrary();
});

afterEach(() => jest.useRealTimers());

/** A comment segment and a frame header, which is all of a JPEG that is parsed. */
function createJpeg(width: number, height: number): Uint8Array {
  const bytes = Buffer.from('ffd8' + 'fffe0004ffc0' + 'ffc000110800000000' + '03ffd9', 'hex');
  bytes.writeUInt16BE(height, 13);
  bytes.writeUInt16BE(width, 15);
  return bytes;
}

async function seedAndShare(type: ItemFileType, seed: ItemSeed, mediaFiles: Uint8Array[] = []) {
  const itemId = await seedItem(library, seed);
  const paths = getMediaPaths((await readItemContent(library.database, itemId))!);
  for (const [index, bytes] of mediaFiles.entries()) {
    await library.fileStore.writeBytes(paths[index]!, bytes);
  }
  const shareService = new FakeShareService(library.fileStore);
  await shareItem(library, shareService, itemId, type);
  const { name, bytes } = shareService.sharedFiles[0]!;
  return { name, bytes: Buffer.from(bytes) };
}

it('names the file after the title', async () => {
  const { name } = await seedAndShare('md', { title: 'Q3/Q4 plan' });

  expect(name).toBe('Q3 Q4 plan.md');
});

it('keeps the copy for the receiving app, and then deletes it', async () => {
  await seedAndShare('md', {});

  await jest.advanceTimersByTimeAsync(SHARED_FILE_LIFETIME_MS - 1);
  expect(listTemporaryPaths(library.fileStore)).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(listTemporaryPaths(library.fileStore)).toEqual([]);
});

describe('Markdown', () => {
  it('has the title, date, labels, summary and body', async () => {
    const { bytes } = await seedAndShare('md', {
      title: 'Budget review',
      body: '- Travel is **capped**',
      summary: 'Travel is capped.',
      categoryName: 'Meetings',
      tagNames: ['budget', 'q3'],
    });

    expect(bytes.toString()).toBe(
      '# Budget review\n\n2027-01-08 09:32 · Meetings · #budget #q3\n\n' +
        '> Travel is capped.\n\n- Travel is **capped**\n',
    );
  });

  it('keeps markup in a title as text', async () => {
    const { bytes } = await seedAndShare('md', { title: 'R&D <b> *all* [x]' });

    expect(bytes.toString()).toContain('# R&D \\<b\\> \\*all\\* \\[x\\]\n');
  });

  it('holds scanned text once, whether or not it is in the body', async () => {
    const { bytes } = await seedAndShare('md', {
      title: 'Handout',
      body: 'Agenda',
      pageTexts: ['Agenda\nRoom 4'],
    });

    expect(bytes.toString()).toBe('# Handout\n\n2027-01-08 09:32\n\nAgenda\n\nRoom 4\n');
  });
});

describe('PDF', () => {
  const images = [createJpeg(2_000, 1_500), createJpeg(1_000, 2_000)];

  async function sharePdf() {
    const { bytes } = await seedAndShare('pdf', { pageTexts: ['Left', 'Right'] }, images);
    return bytes.toString('latin1');
  }

  it('draws a landscape and a portrait image over the whole of their pages', async () => {
    const pdf = await sharePdf();

    expect(pdf.match(/MediaBox \[.*?\]|.* cm/g)).toEqual([
      'MediaBox [0 0 842.00 631.50]',
      '842.00 0 0 631.50 0 0 cm',
      'MediaBox [0 0 421.00 842.00]',
      '421.00 0 0 842.00 0 0 cm',
    ]);
  });

  it('embeds each image unchanged', async () => {
    const pdf = await sharePdf();

    for (const image of images) {
      expect(pdf).toContain(`stream\n${Buffer.from(image).toString('latin1')}\nendstream`);
    }
  });

  it('has a cross-reference table that locates every object', async () => {
    const pdf = await sharePdf();

    const table = pdf.slice(Number(/startxref\n(\d+)/.exec(pdf)![1]));
    const offsets = table.match(/\d{10}(?= 00000 n)/g)!.map(Number);
    expect(offsets.map((offset) => pdf.slice(offset, offset + 7))).toEqual(
      pdf.match(/^\d 0 obj/gm),
    );
  });

  it('fails on a damaged image and leaves no partial file', async () => {
    const largeImage = Buffer.concat([images[0]!, Buffer.alloc(100_000)]);

    const sharing = seedAndShare('pdf', { pageTexts: ['Whole', 'Damaged'] }, [largeImage]);

    await expect(sharing).rejects.toMatchObject({ code: 'pageUnreadable' });
    expect(listTemporaryPaths(library.fileStore)).toEqual([]);
  });
});

it('joins the clips of a memo into one WAV file', async () => {
  const clips = [encodeWav(Int16Array.of(1, 2)), encodeWav(Int16Array.of(3))];

  const { bytes } = await seedAndShare('wav', { clipDurationsSec: [1, 1] }, clips);

  expect(bytes).toEqual(Buffer.from(encodeWav(Int16Array.of(1, 2, 3))));
});
