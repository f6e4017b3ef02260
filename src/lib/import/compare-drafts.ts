import { readDraft } from '@/lib/drafts/draft-rows';
import type { Library } from '@/lib/library';
import type { FileStore } from '@/services/file-store';

async function areFilesEqual(
  fileStore: FileStore,
  firstPath: string,
  secondPath: string,
): Promise<boolean> {
  if ((await fileStore.getSize(firstPath)) !== (await fileStore.getSize(secondPath))) return false;
  const firstBytes = await fileStore.readBytes(firstPath);
  const secondBytes = await fileStore.readBytes(secondPath);
  return firstBytes.every((byte, index) => byte === secondBytes[index]);
}

/** Returns true when both drafts exist and have the same body and the same page images. */
export async function areDraftsEqual(
  { database, fileStore }: Library,
  firstId: string,
  secondId: string,
): Promise<boolean> {
  const first = await readDraft(database, firstId);
  const second = await readDraft(database, secondId);
  if (!first || !second) return false;
  if (first.fields.body !== second.fields.body) return false;
  if (first.pages.length !== second.pages.length) return false;

  for (const [index, { imagePath }] of first.pages.entries()) {
    const otherPage = second.pages[index];
    if (!otherPage || !(await areFilesEqual(fileStore, imagePath, otherPage.imagePath))) {
      return false;
    }
  }
  return true;
}
