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

async function takePhotos({ press, waitForText }: SceneDevice, count: number): Promise<void> {
  for (let number = 1; number <= count; number++) {
    await press('Take photo');
    await waitForText(`Done · ${number}`);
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
      await waitForText('Done · 4');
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
      const { page, press, takeShot, waitForText } = device;
      const blankImage = await page.screenshot({ clip: { x: 0, y: 200, width: 8, height: 11 } });
      await press('Scan');
      await press('Import');
      await chooseFiles(device, () => press(/^Photos/), [
        createFile('blank.png', 'image/png', blankImage),
      ]);
      await waitForText('Done · 1');
      await press('Take photo');
      await press('Done · 2');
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
      await device.waitForText('Done · 2');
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
      const { page, press, setChoice, takeShot, waitForText } = device;
      await press('Scan');
      await waitForText('Take one photo for each page');
      await setChoice('Disk', 'full');
      await press('Take photo');
      await waitForText('out of storage');
      await takeShot('disk-full');
      await setChoice('Disk', 'has space');
      await takePhotos(device, 1);
      await page.evaluate(
        (sql) => window.devSession!.getRuntime().dependencies.library.database.run(sql),
        REPEAT_PAGE_SQL,
      );
      await press('Take photo');
      await waitForText('Done · 100');
      await takeShot('100-pages');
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
];
