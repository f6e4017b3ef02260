import type { Library } from '@/lib/library';
import { MAX_PAGE_SIDE_PIXELS } from '@/lib/limits';
import {
  createMediaPath,
  deleteUnreferencedFiles,
  runWithReservedFiles,
} from '@/lib/media/media-files';
import { CodedError } from '@/services/coded-error';
import type { JpegOptions } from '@/services/image-processor';
import type { Services } from '@/services/services';

import {
  assertPageCapacity,
  deletePageRow,
  insertPageRow,
  listPageIds,
  readImagePath,
  updatePageImage,
  writePageOrder,
  type PageImage,
  type PageKey,
} from './page-rows';

export interface ScanContext {
  library: Library;
  services: Pick<Services, 'cacheFiles' | 'imageProcessor' | 'pdfRenderer'>;
}

/** A full-size photo, its reduced copy and the stored page exist together for a moment. */
const REQUIRED_FREE_BYTES = 16 * 2 ** 20;

/** The camera and the image tools report a full disk as a generic failure, so it is checked first. */
export async function assertSpaceForPage({ fileStore }: Library): Promise<void> {
  const freeBytes = await fileStore.getFreeBytes();
  if (freeBytes < REQUIRED_FREE_BYTES) {
    throw new CodedError('diskFull', `freeBytes ${freeBytes} is below ${REQUIRED_FREE_BYTES}`);
  }
}

/** Stores `sourceUri` as a page image and calls `writeRow`. A failure leaves no file behind. */
async function storePageImage(
  { library, services }: ScanContext,
  sourceUri: string,
  rotationDegrees: JpegOptions['rotationDegrees'],
  writeRow: (image: PageImage) => Promise<void>,
): Promise<void> {
  await assertSpaceForPage(library);
  const options = { maxSidePixels: MAX_PAGE_SIDE_PIXELS, rotationDegrees };
  const { uri, width, height } = await services.imageProcessor.createJpeg(sourceUri, options);
  const imagePath = createMediaPath(library, 'jpg');
  try {
    await runWithReservedFiles(library, [imagePath], async () => {
      await library.fileStore.copyFromUri(uri, imagePath);
      await writeRow({ imagePath, width, height });
    });
  } finally {
    await services.cacheFiles.deleteFile(uri);
  }
}

/** Appends the image at `cachedUri` to the draft's pages, and deletes that cached copy. */
export async function addPage(
  context: ScanContext,
  draftId: string,
  cachedUri: string,
): Promise<void> {
  const { library, services } = context;
  try {
    await storePageImage(context, cachedUri, 0, (image) =>
      library.database.runTransaction(async (transaction) => {
        await assertPageCapacity(transaction, draftId, 1);
        await insertPageRow(transaction, { draftId, pageId: library.createId() }, image);
        await transaction.run('UPDATE drafts SET updated_at = ? WHERE id = ?', [
          library.getCurrentTime(),
          draftId,
        ]);
      }),
    );
  } finally {
    await services.cacheFiles.deleteFile(cachedUri);
  }
}

/** Gives the page the image at `cachedUri`, and deletes that cached copy. */
export async function retakePage(
  context: ScanContext,
  key: PageKey,
  cachedUri: string,
): Promise<void> {
  const { library, services } = context;
  try {
    const previousPath = await readImagePath(library.database, key);
    await storePageImage(context, cachedUri, 0, (image) =>
      updatePageImage(library.database, key, image),
    );
    await deleteUnreferencedFiles(library, [previousPath]);
  } finally {
    await services.cacheFiles.deleteFile(cachedUri);
  }
}

/** Turns the page a quarter turn clockwise. */
export async function rotatePage(context: ScanContext, key: PageKey): Promise<void> {
  const { library } = context;
  const previousPath = await readImagePath(library.database, key);
  await storePageImage(context, library.fileStore.getUri(previousPath), 90, (image) =>
    updatePageImage(library.database, key, image),
  );
  await deleteUnreferencedFiles(library, [previousPath]);
}

export async function removePage(library: Library, key: PageKey): Promise<void> {
  const imagePath = await readImagePath(library.database, key);
  await deletePageRow(library.database, key);
  await deleteUnreferencedFiles(library, [imagePath]);
}

export function movePage(
  library: Library,
  { draftId, pageId }: PageKey,
  targetIndex: number,
): Promise<void> {
  return library.database.runTransaction(async (transaction) => {
    const otherIds = (await listPageIds(transaction, draftId)).filter((id) => id !== pageId);
    await writePageOrder(transaction, draftId, otherIds.toSpliced(targetIndex, 0, pageId));
  });
}
