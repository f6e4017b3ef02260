import { MAX_BODY_LENGTH, MAX_PAGE_COUNT } from '@/lib/limits';

import { createScanContext } from '../../../test/create-scan-context';
import { createCachedFile } from '../../../test/fakes/scan-fakes';
import { getFileKind } from './file-kind';
import { importFiles } from './import-files';

type FileContent = Parameters<typeof createCachedFile>[2];

const PHOTO = { label: 'photo', width: 800, height: 600 };

function createPdf(pageCount: number) {
  return { pageLabels: Array.from({ length: pageCount }, (_value, index) => `pdf ${index + 1}`) };
}

async function createScan(pageLabels: string[] = []) {
  const scan = await createScanContext(pageLabels);
  return {
    ...scan,
    importContents(contentsByName: Record<string, FileContent>) {
      const files = Object.entries(contentsByName).map(([name, content]) =>
        createCachedFile(scan.fileStore, name, content),
      );
      return importFiles(scan, scan.draftId, files, scan.options);
    },
  };
}

describe('getFileKind', () => {
  it.each([
    { name: 'AGENDA.PDF', mimeType: null, expected: 'pdf' },
    { name: '議事録.Md', mimeType: 'application/octet-stream', expected: 'text' },
    { name: 'IMG_0042.HEIC', mimeType: null, expected: 'image' },
    { name: 'attachment', mimeType: 'application/pdf', expected: 'pdf' },
    { name: null, mimeType: 'text/plain; charset=utf-8', expected: 'text' },
    { name: 'letter.rtf', mimeType: 'text/rtf', expected: null },
  ])('classifies $name with type $mimeType as $expected', ({ name, mimeType, expected }) => {
    expect(getFileKind({ uri: 'cache://1', name, mimeType })).toBe(expected);
  });
});

describe('importFiles', () => {
  it('appends images and PDF pages in the chosen order', async () => {
    const scan = await createScan(['existing']);

    await scan.importContents({ 'handout.pdf': createPdf(2), 'board.png': PHOTO });

    expect(await scan.loadPageLabels()).toEqual(['existing', 'pdf 1', 'pdf 2', 'photo']);
  });

  it('leaves only the page images behind', async () => {
    const scan = await createScan();

    await scan.importContents({
      'a.pdf': createPdf(2),
      'b.txt': 'Note',
      'c.pdf': 'damaged',
      'd.docx': '',
    });

    expect(scan.fileStore.externalFiles.size).toBe(0);
    expect([...scan.fileStore.files.keys()]).toEqual(
      (await scan.loadDraft()).pages.map((page) => page.imagePath),
    );
  });

  it.each<{ name: string; content: FileContent; code: string }>([
    {
      name: 'protected.pdf',
      content: { ...createPdf(1), isProtected: true },
      code: 'pdfProtected',
    },
    { name: 'damaged.pdf', content: 'not a PDF', code: 'pdfDamaged' },
    { name: 'no-pages.pdf', content: createPdf(0), code: 'pdfDamaged' },
    { name: 'long.pdf', content: createPdf(MAX_PAGE_COUNT + 1), code: 'pdfTooLong' },
    { name: 'corrupt.jpg', content: 'not an image', code: 'imageUnreadable' },
    { name: 'slides.pptx', content: 'PK', code: 'fileUnsupported' },
    { name: 'latin-1.txt', content: Buffer.from('Réunion', 'latin1'), code: 'textNotUtf8' },
    { name: 'utf-16.txt', content: Buffer.from('\uFEFFAgenda', 'utf16le'), code: 'textNotUtf8' },
    { name: 'utf-16-no-bom.txt', content: Buffer.from('Agenda', 'utf16le'), code: 'textNotUtf8' },
    { name: 'blank.md', content: '\uFEFF \r\n', code: 'textEmpty' },
    { name: 'long.txt', content: 'a'.repeat(MAX_BODY_LENGTH + 1), code: 'textTooLong' },
  ])('reports $code for $name and imports the next file', async ({ name, content, code }) => {
    const scan = await createScan();

    const result = await scan.importContents({ [name]: content, 'next.jpg': PHOTO });

    expect(result).toEqual({ noteDraftIds: [], failures: [{ fileName: name, code }] });
    expect(await scan.loadPageLabels()).toEqual(['photo']);
  });

  it('refuses an oversized text file without reading it', async () => {
    const scan = await createScan();
    const readBytes = jest.spyOn(scan.fileStore, 'readBytes');

    const { failures } = await scan.importContents({
      'log.txt': Buffer.alloc(MAX_BODY_LENGTH * 5, 'a'),
    });

    expect(failures).toMatchObject([{ code: 'textTooLong' }]);
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('adds no page of a PDF that would pass the page limit', async () => {
    const scan = await createScan(['existing']);

    const { failures } = await scan.importContents({ 'manual.pdf': createPdf(MAX_PAGE_COUNT) });

    expect(failures).toMatchObject([{ code: 'tooManyPages' }]);
    expect(await scan.loadPageLabels()).toEqual(['existing']);
  });

  it('names a damaged page and keeps the rest of the PDF', async () => {
    const scan = await createScan();

    const { failures } = await scan.importContents({
      'a.pdf': { pageLabels: ['one', null, 'three'] },
    });

    expect(failures).toEqual([{ fileName: 'a.pdf', code: 'pdfPageDamaged', pageNumber: 2 }]);
    expect(await scan.loadPageLabels()).toEqual(['one', 'three']);
  });

  it('stops after the current page on abort', async () => {
    const scan = await createScan();
    scan.options.onProgress.mockImplementation(
      ({ number }) => number === 2 && scan.controller.abort(),
    );

    await scan.importContents({ 'handout.pdf': createPdf(5), 'board.png': PHOTO });

    expect(await scan.loadPageLabels()).toEqual(['pdf 1', 'pdf 2']);
  });

  it.each([
    { variant: 'LF', content: '# Réunion\n\n  - 予算 🙂\n' },
    { variant: 'CRLF', content: '# Réunion\r\n\r\n  - 予算 🙂\r\n' },
    { variant: 'CR', content: '# Réunion\r\r  - 予算 🙂' },
    { variant: 'a byte-order mark', content: '\uFEFF# Réunion\n\n  - 予算 🙂' },
    { variant: 'surrounding empty lines', content: '\n \n# Réunion\n\n  - 予算 🙂\n\n\n' },
  ])('makes the same note of a text file with $variant', async ({ content }) => {
    const scan = await createScan();

    const { noteDraftIds } = await scan.importContents({ 'notes.md': content });

    expect(await scan.loadDraft(noteDraftIds[0])).toMatchObject({
      source: 'manual',
      fields: { body: '# Réunion\n\n  - 予算 🙂' },
    });
  });
});
