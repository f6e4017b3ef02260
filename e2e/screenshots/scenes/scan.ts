import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Scene, SceneDevice } from '../scene';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const PAGE_DIRECTORY = path.join(__dirname, '../../../dev/samples/pages');

/** Brings a scan of one page to 99, which is quicker than taking the photos. */
const REPEAT_PAGE_SQL = `
  WITH RECURSIVE copies (number) AS (SELECT 1 UNION SELECT number + 1 FROM copies WHERE number < 98)
  INSERT INTO draft_pages (id, draft_id, position, image_path, width, height)
  SELECT id || number, draft_id, number, image_path, width, height FROM draft_pages, copies`;

function createFile(name: string, mimeType: string, content: string | Buffer): ChosenFile {
  return { name, mimeType, buffer: Buffer.from(content) };
}

function readPhotos(count: number): ChosenFile[] {
  return readdirSync(PAGE_DIRECTORY)
    .slice(0, count)
    .map((name) => createFile(name, 'image/jpeg', readFileSync(path.join(PAGE_DIRECTORY, name))));
}

/** A PDF that repeats one small page. Readers rebuild its missing cross-reference table. */
function createPdf(name: string, pageCount: number): ChosenFile {
  const pageNumbers = Array.from({ length: pageCount }, (_value, index) => index + 4);
  const text = 'BT /F1 28 Tf 60 760 Td (Printer manual) Tj ET';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageCount} /Kids [${pageNumbers.map((number) => `${number} 0 R`).join(' ')}]
       /MediaBox [0 0 595 842]
       /Resources << /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>`,
    `<< /Length ${text.length} >> stream\n${text}\nendstream`,
    ...pageNumbers.map(() => '<< /Type /Page /Parent 2 0 R /Contents 3 0 R >>'),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj ${object} endobj`).join('\n');
  return createFile(name, 'application/pdf', `%PDF-1.4\n${body}\ntrailer << /Root 1 0 R >>\n%%EOF`);
}

async function createBlankPhoto({ page }: SceneDevice): Promise<ChosenFile> {
  const blankPage = await page.context().newPage();
  const image = await blankPage.screenshot();
  await blankPage.close();
  return createFile('blank.png', 'image/png', image);
}

async function chooseFiles(
  { page }: SceneDevice,
  openPicker: () => Promise<void>,
  files: ChosenFile[],
): Promise<void> {
  await Promise.all([
    page.waitForEvent('filechooser').then((chooser) => chooser.setFiles(files)),
    openPicker(),
  ]);
}

function waitForPage({ page }: SceneDevice, pageNumber: number): Promise<void> {
  return page.getByRole('button', { name: `Page ${pageNumber}`, exact: true }).waitFor();
}

async function takePhotos(device: SceneDevice, count: number): Promise<void> {
  for (let number = 1; number <= count; number++) {
    await device.press('Take photo');
    await waitForPage(device, number);
  }
}

export const scenes: Scene[] = [
  {
    name: 'scan',
    isMain: true,
    choices: { Camera: 'sample pages' },
    async run(device) {
      const { press, takeShot, waitForText } = device;
      await press('Scan');
      await waitForText('Take one photo for each page');
      await takeShot('empty');
      await takePhotos(device, 3);
      await press('Turn torch on');
      await takeShot('pages');
      await press('Import');
      await takeShot('import');
      await chooseFiles(device, () => press(/^Photos/), readPhotos(1));
      await waitForPage(device, 4);
      await press('Page 2');
      await takeShot('review');
      await press('Retake');
      await takeShot('retake');
      await press('Back');
      await press('Remove');
      await takeShot('remove');
      await press('Cancel');
      await press('Back');
      await press('Close');
      await takeShot('leave');
      await press('Cancel');
      await press(/^Done/);
      await waitForText('Reading page');
      await takeShot('reading');
      await waitForText('Save');
      await takeShot('editor');
    },
  },
  {
    name: 'scan-unread-page',
    choices: { 'Text recognition': 'slow' },
    async run(device) {
      const { press, takeShot, waitForText } = device;
      await press('Scan');
      await press('Import');
      await chooseFiles(device, () => press(/^Photos/), [await createBlankPhoto(device)]);
      await waitForPage(device, 1);
      await press('Take photo');
      await waitForPage(device, 2);
      await press(/^Done/);
      await waitForText('No text could be read');
      await takeShot('reading');
      await waitForText('Save');
      await takeShot('editor');
    },
  },
  {
    name: 'scan-denied',
    isMain: true,
    permissions: [],
    async run(device) {
      await device.press('Scan');
      await device.waitForText("Sheaf can't use the camera");
      await device.takeShot();
      await chooseFiles(device, () => device.press('Import from photos'), readPhotos(2));
      await waitForPage(device, 2);
      await device.takeShot('pages');
    },
  },
  {
    name: 'scan-import',
    choices: { Camera: 'missing' },
    async run(device) {
      const { press, takeShot, waitForText } = device;
      await press('Scan');
      await waitForText('No camera is available');
      await takeShot('no-camera');
      await chooseFiles(device, () => press('Import a file'), [
        createPdf('Employee handbook.pdf', 101),
        createFile(
          'Minutes of the quarterly planning meeting with every department (final).PDF',
          'application/pdf',
          'damaged',
        ),
        createFile('議事録.txt', 'text/plain', Buffer.from('Agenda', 'utf16le')),
        createFile('whiteboard.jpg', 'image/jpeg', 'damaged'),
      ]);
      await waitForText("This couldn't be imported");
      await takeShot('failures');
      await press('OK');
      await chooseFiles(device, () => press('Import a file'), [
        createPdf('Printer manual.pdf', 40),
      ]);
      await waitForText(/Importing page \d+ of 40/);
      await takeShot('progress');
      await press('Cancel');
      await waitForText(/^Done/);
    },
  },
  {
    name: 'scan-limits',
    choices: { Camera: 'sample pages' },
    async run(device) {
      const { page, refreshLibrary, press, runSql, setChoice, takeShot, waitForText } = device;
      await press('Scan');
      await waitForText('Take one photo for each page');
      await setChoice('Disk', 'full');
      await press('Take photo');
      await waitForText('out of storage');
      await takeShot('disk-full');
      await setChoice('Disk', 'has space');
      await page.getByText('out of storage').waitFor({ state: 'hidden' });
      await takePhotos(device, 1);
      await runSql(REPEAT_PAGE_SQL);
      await press('Take photo');
      await waitForText('An item holds 100 pages');
      await takeShot('100-pages');
      await runSql('DELETE FROM drafts');
      await refreshLibrary();
      await waitForText('This draft is gone');
      await takeShot('missing');
    },
  },
  {
    name: 'incoming-share',
    choices: { 'Text recognition': 'slow' },
    async run(device) {
      const { press, runAction, takeShot, waitForText } = device;
      await chooseFiles(device, () => runAction('Share files into Sheaf'), readPhotos(2));
      await waitForText('Reading page 1 of 2');
      await takeShot('reading');
      await press('Cancel');
      await waitForText('now a draft on Home');
      await takeShot('cancelled');
      await runAction('Share text into Sheaf');
      await waitForText('Save');
      await takeShot('text');
    },
  },
  {
    name: 'incoming-share-locked',
    settings: { lockEnabled: true },
    choices: { 'Unlock prompt': 'cancelled' },
    async run(device) {
      const { page, press, runAction, setChoice, takeShot, waitForText } = device;
      await waitForText('Sheaf is locked');
      await runAction('Share text into Sheaf');
      await page.getByText('Agenda for the').first().waitFor({ state: 'attached' });
      await chooseFiles(device, () => runAction('Share files into Sheaf'), [
        createFile('Budget.xlsx', 'application/octet-stream', 'PK'),
        createFile('Actions.txt', 'text/plain', 'Book room four'),
      ]);
      await takeShot();
      await setChoice('Unlock prompt', 'succeeded');
      await press('Retry');
      await waitForText("Some of this couldn't be imported");
      await takeShot('unlocked');
    },
  },
];
