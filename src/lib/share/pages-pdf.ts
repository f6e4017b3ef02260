import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { ItemContent } from '@/lib/items/item-content';
import { FileWriter } from '@/lib/media/file-streams';
import { CodedError } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';

import { parseJpegFrame } from './jpeg-frame';

/** The long side of A4. Each page keeps its image's proportions, so nothing is cropped. */
const LONG_SIDE_POINTS = 842;
const COLOR_SPACES: Record<number, string> = { 1: 'DeviceGray', 3: 'DeviceRGB' };

const CATALOG_ID = 1;
const PAGE_TREE_ID = 2;
const INFO_ID = 3;

/** Each page is three objects: the page, its drawing commands and its image. */
function getPageId(pageIndex: number): number {
  return INFO_ID + 1 + 3 * pageIndex;
}

/** Hexadecimal UTF-16, in which no character of `text` is PDF syntax. */
function encodeTextString(text: string): string {
  const codeUnits = text.split('').map((unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'));
  return `<feff${codeUnits.join('')}>`;
}

/** Writes objects that are numbered from 1 in the order of the calls. */
class PdfWriter {
  private readonly objectOffsets: number[] = [];

  constructor(private readonly output: FileWriter) {}

  writeText(text: string): Promise<void> {
    return this.output.write(utf8ToBytes(text));
  }

  async writeObject(dictionary: string, stream?: Uint8Array): Promise<void> {
    const id = this.objectOffsets.push(this.output.size);
    if (!stream) return this.writeText(`${id} 0 obj\n<< ${dictionary} >>\nendobj\n`);
    await this.writeText(`${id} 0 obj\n<< ${dictionary} /Length ${stream.length} >>\nstream\n`);
    await this.output.write(stream);
    await this.writeText('\nendstream\nendobj\n');
  }

  async finish(): Promise<void> {
    const size = this.objectOffsets.length + 1;
    const rows = this.objectOffsets.map((offset) => `${`${offset}`.padStart(10, '0')} 00000 n \n`);
    await this.writeText(
      `xref\n0 ${size}\n0000000000 65535 f \n${rows.join('')}` +
        `trailer\n<< /Size ${size} /Root ${CATALOG_ID} 0 R /Info ${INFO_ID} 0 R >>\n` +
        `startxref\n${this.output.size}\n%%EOF\n`,
    );
    await this.output.flush();
  }
}

async function writePage(pdf: PdfWriter, pageIndex: number, jpeg: Uint8Array): Promise<void> {
  const frame = parseJpegFrame(jpeg);
  const colorSpace = frame && COLOR_SPACES[frame.componentCount];
  if (!frame || !colorSpace) {
    throw new CodedError('pageUnreadable', `Page ${pageIndex} is not a grey or RGB JPEG`);
  }
  const scale = LONG_SIDE_POINTS / Math.max(frame.width, frame.height);
  const width = (frame.width * scale).toFixed(2);
  const height = (frame.height * scale).toFixed(2);
  const pageId = getPageId(pageIndex);

  await pdf.writeObject(
    `/Type /Page /Parent ${PAGE_TREE_ID} 0 R /MediaBox [0 0 ${width} ${height}] ` +
      `/Contents ${pageId + 1} 0 R /Resources << /XObject << /Scan ${pageId + 2} 0 R >> >>`,
  );
  await pdf.writeObject('', utf8ToBytes(`${width} 0 0 ${height} 0 0 cm /Scan Do`));
  await pdf.writeObject(
    `/Type /XObject /Subtype /Image /Width ${frame.width} /Height ${frame.height} ` +
      `/ColorSpace /${colorSpace} /BitsPerComponent 8 /Filter /DCTDecode`,
    jpeg,
  );
}

/** Embeds the page images, which are stored upright, without re-encoding and one at a time. */
export async function writePagesPdf(
  fileStore: FileStore,
  { title, pages }: Pick<ItemContent, 'title' | 'pages'>,
  outputPath: string,
): Promise<void> {
  const pdf = new PdfWriter(new FileWriter(fileStore, outputPath));
  const pageReferences = pages.map((_page, index) => `${getPageId(index)} 0 R`);
  // The comment of non-ASCII bytes marks the file as binary.
  await pdf.writeText('%PDF-1.4\n%âãÏÓ\n');
  await pdf.writeObject(`/Type /Catalog /Pages ${PAGE_TREE_ID} 0 R`);
  await pdf.writeObject(`/Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}]`);
  await pdf.writeObject(`/Title ${encodeTextString(title)}`);
  for (const [index, page] of pages.entries()) {
    await writePage(pdf, index, await fileStore.readBytes(page.imagePath));
  }
  await pdf.finish();
}
