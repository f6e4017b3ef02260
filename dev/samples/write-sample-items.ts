import dayjs from 'dayjs';
import { Asset } from 'expo-asset';

import type { SqlExecutor } from '@/lib/database/serialized-database';
import { getMediaPaths, type AIResult, type ItemContent } from '@/lib/items/item-content';
import { getOrganiseInputHash } from '@/lib/items/item-text';
import { setItemPinned } from '@/lib/items/update-item';
import { writeItemContent } from '@/lib/items/write-item';
import type { Label, LabelKind } from '@/lib/labels/label';
import { ensureLabel } from '@/lib/labels/label-rows';
import type { Library } from '@/lib/library';
import { createMediaPath, runWithReservedFiles } from '@/lib/media/media-files';
import type { OrganiseOutput } from '@/lib/organise/organise-output';
import { markRecordChanged } from '@/lib/sync/record-changes';
import type { AppRuntime } from '@/store/create-store';
import { libraryChanged } from '@/store/lifecycle-slice';

import { createSampleClip } from '../recording/synthetic-speech';
import type { SampleItem } from './sample-item';
import { SAMPLE_PAGE_IMAGES } from './sample-page-images';
import { getPageText, SAMPLE_PAGE_SIZE, SAMPLE_PAGES } from './sample-pages';

const ITEMS_PER_TRANSACTION = 200;
/** These appear without the "AI" marker, as if the user had made them. */
const USER_CATEGORY_NAMES = ['Meetings', 'Training'];

interface PreparedItem {
  sample: SampleItem;
  content: ItemContent;
  audioBytes?: Uint8Array;
}

function getCreationTime({ daysAgo = 0, time }: SampleItem, latestTime: number): number {
  const day = dayjs(latestTime).subtract(daysAgo, 'day');
  const date = time ? dayjs(`${day.format('YYYY-MM-DD')}T${time}`) : day;
  return Math.min(date.valueOf(), latestTime);
}

function prepareItem(library: Library, sample: SampleItem, createdAt: number): PreparedItem {
  const { title, pageNames = [], durationSec = 0 } = sample;
  const pages = pageNames.map((name) => ({
    id: library.createId(),
    imagePath: createMediaPath(library, 'jpg'),
    ocrText: getPageText(SAMPLE_PAGES[name]),
    ...SAMPLE_PAGE_SIZE,
  }));
  const audio = durationSec > 0 ? createSampleClip(durationSec) : undefined;
  const clips = (audio ? [audio] : []).map(({ levels }) => ({
    id: library.createId(),
    filePath: createMediaPath(library, 'wav'),
    durationSec,
    language: 'en-GB',
    levels,
  }));
  const content: ItemContent = {
    id: library.createId(),
    source: pages.length > 0 ? 'scan' : clips.length > 0 ? 'voice' : 'manual',
    title,
    body: sample.body ?? pages.map((page) => page.ocrText).join('\n\n'),
    createdAt,
    updatedAt: createdAt,
    conflictOfId: null,
    pages,
    clips,
    edits: {},
  };
  return { sample, content, audioBytes: audio?.bytes };
}

async function writeMedia(
  { fileStore }: Library,
  { sample, content, audioBytes }: PreparedItem,
): Promise<void> {
  for (const [index, name] of (sample.pageNames ?? []).entries()) {
    const { localUri, uri } = await Asset.fromModule(SAMPLE_PAGE_IMAGES[name]).downloadAsync();
    await fileStore.copyFromUri(localUri ?? uri, content.pages[index]!.imagePath);
  }
  const [clip] = content.clips;
  if (clip && audioBytes) await fileStore.writeBytes(clip.filePath, audioBytes);
}

async function createAIResult(
  transaction: SqlExecutor,
  content: ItemContent,
  output: OrganiseOutput,
): Promise<AIResult> {
  function ensureSampleLabel(kind: LabelKind, name: string): Promise<Label> {
    const label = { name, isCreatedByAI: !USER_CATEGORY_NAMES.includes(name) };
    return ensureLabel(transaction, kind, label, content.updatedAt);
  }

  const category = await ensureSampleLabel('category', output.category);
  const tags: Label[] = [];
  for (const name of output.tags) tags.push(await ensureSampleLabel('tag', name));
  return { inputHash: getOrganiseInputHash(content), summary: output.summary, category, tags };
}

async function writeBatch(library: Library, batch: PreparedItem[]): Promise<void> {
  const mediaPaths = batch.flatMap(({ content }) => getMediaPaths(content));
  await runWithReservedFiles(library, mediaPaths, async () => {
    await Promise.all(batch.map((item) => writeMedia(library, item)));
    await library.database.runTransaction(async (transaction) => {
      for (const { sample, content } of batch) {
        const aiResult =
          sample.organised && (await createAIResult(transaction, content, sample.organised));
        await writeItemContent(transaction, content, content.updatedAt, aiResult);
        await markRecordChanged(transaction, 'item', content.id, content.updatedAt);
        if (aiResult)
          await markRecordChanged(transaction, 'aiResult', content.id, content.updatedAt);
      }
    });
  });
  for (const { sample, content } of batch) {
    if (sample.isPinned) await setItemPinned(library, content.id, true);
  }
}

/** Adds `samples` as items made on this device. Those with equal times keep their order on Home. */
export async function writeSampleItems(
  { store, dependencies: { library } }: AppRuntime,
  samples: readonly SampleItem[],
): Promise<void> {
  const currentTime = library.getCurrentTime();
  const items = samples.map((sample, index) =>
    prepareItem(library, sample, getCreationTime(sample, currentTime - index)),
  );
  for (let start = 0; start < items.length; start += ITEMS_PER_TRANSACTION) {
    await writeBatch(library, items.slice(start, start + ITEMS_PER_TRANSACTION));
    store.dispatch(libraryChanged());
  }
}
