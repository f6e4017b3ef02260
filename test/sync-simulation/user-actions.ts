import { clearChatThread } from '@/lib/chat/chat-messages';
import { readDraft } from '@/lib/drafts/draft-rows';
import type { DraftFields } from '@/lib/drafts/draft';
import { openEditDraft } from '@/lib/drafts/edit-drafts';
import { deleteItem } from '@/lib/items/delete-item';
import { clearConflictMark, setItemPinned } from '@/lib/items/update-item';
import { readNextJob } from '@/lib/jobs/job-rows';
import { deleteLabel, mergeLabel, renameLabel } from '@/lib/labels/edit-labels';
import type { LabelKind } from '@/lib/labels/label';
import { listLabels } from '@/lib/labels/list-labels';
import type { Library } from '@/lib/library';
import { requestOrganising } from '@/lib/organise/ai-status';
import { runOrganiseJob } from '@/lib/organise/organise-item';
import { readWorkProfile, saveWorkProfile } from '@/lib/profile/work-profile';
import { SEGMENT_BYTE_COUNT } from '@/lib/sync/object-names';
import { getErrorCode } from '@/services/coded-error';

import { seedAnswer } from '../seed-answer';
import { saveStoredDraft, seedDraft } from '../seed-item';
import type { SimulatedDevice, Simulation } from './simulated-device';
import { PLAINTEXT_PREFIX } from './test-oracle';

type UserAction = (simulation: Simulation, library: Library) => Promise<unknown>;
type ItemAction = (simulation: Simulation, library: Library, itemId: string) => Promise<unknown>;

/** Few names, some with equal keys, so that devices collide on them. */
const LABEL_NAMES = ['plan', 'Plan', 'follow up', 'follow-up', 'q3', 'travel', 'safety'];

function pickLabelName({ random }: Simulation): string {
  return `${PLAINTEXT_PREFIX}-${random.pickValue(LABEL_NAMES)}`;
}

function createTagNames(simulation: Simulation): string[] {
  return [pickLabelName(simulation).toLowerCase()];
}

/** Prefers the oldest items, which every device has, so that edits collide. */
function createItemAction(action: ItemAction): UserAction {
  return async (simulation, library) => {
    const rows = await library.database.query<{ id: string }>(
      'SELECT id FROM items ORDER BY row_id',
    );
    const row = simulation.random.pickValue(
      simulation.random.getBoolean(0.5) ? rows.slice(0, 2) : rows,
    );
    if (row) await action(simulation, library, row.id);
  };
}

function createEditAction(
  getChanges: (simulation: Simulation, fields: DraftFields) => Partial<DraftFields>,
): UserAction {
  return createItemAction(async (simulation, library, itemId) => {
    const draftId = await openEditDraft(library, itemId);
    const draft = await readDraft(library.database, draftId);
    await saveStoredDraft(library, draftId, getChanges(simulation, draft!.fields));
  });
}

export async function createItem(simulation: Simulation, library: Library): Promise<void> {
  const { random, oracle } = simulation;
  const draftId = await seedDraft(library, {
    title: oracle.createWord(),
    body: oracle.createWord(),
    pageTexts: Array(random.getInteger(3)).fill('page'),
    clipDurationsSec: random.getBoolean(0.2) ? [5] : [],
    ...(random.getBoolean(0.3) && { tagNames: createTagNames(simulation) }),
  });
  const { pages, clips } = (await readDraft(library.database, draftId))!;
  for (const path of [
    ...pages.map((page) => page.imagePath),
    ...clips.map((clip) => clip.filePath),
  ]) {
    const byteCount = random.getBoolean(0.01) ? SEGMENT_BYTE_COUNT + 500 : 200;
    oracle.mediaFiles.set(path, Buffer.alloc(byteCount, oracle.createWord()));
    await library.fileStore.writeBytes(path, oracle.mediaFiles.get(path)!);
  }
  oracle.uneditedIds.add(await saveStoredDraft(library, draftId));
}

async function runOrganiseJobs(simulation: Simulation, library: Library): Promise<void> {
  library.localAI.organise = async () =>
    JSON.stringify({
      summary: `${PLAINTEXT_PREFIX} summary ${simulation.random.getInteger(1_000)}`,
      category: pickLabelName(simulation),
      tags: [pickLabelName(simulation), pickLabelName(simulation)],
    });
  for (let count = 0; count < 3; count += 1) {
    const job = await readNextJob(library.database, ['organise']);
    if (job) await runOrganiseJob(library, job);
  }
}

async function editLabel(simulation: Simulation, library: Library): Promise<void> {
  const { random } = simulation;
  const kind: LabelKind = random.getBoolean(0.5) ? 'category' : 'tag';
  const labels = await listLabels(library.database, kind);
  const [label, target] = [random.pickValue(labels), random.pickValue(labels)];
  if (!label || !target) return;
  if (random.getBoolean(0.4)) await renameLabel(library, kind, label.id, pickLabelName(simulation));
  else if (label === target) await deleteLabel(library, kind, label.id);
  else await mergeLabel(library, kind, label.id, target.id);
}

async function editProfile({ random, oracle }: Simulation, library: Library): Promise<void> {
  const field = random.getBoolean(0.7) ? 'duties' : 'role';
  const profile = await readWorkProfile(library.database);
  await saveWorkProfile(library, { ...profile, [field]: oracle.createWord() });
}

const WEIGHTED_ACTIONS: [number, UserAction][] = [
  [5, createItem],
  [9, createEditAction(({ oracle }, { body }) => ({ body: `${body} ${oracle.createWord()}` }))],
  [2, createEditAction(({ oracle }) => ({ title: oracle.createWord() }))],
  [2, createEditAction(({ oracle }) => ({ summary: oracle.createWord() }))],
  [2, createEditAction((simulation) => ({ tagNames: createTagNames(simulation) }))],
  [2, createEditAction((simulation) => ({ categoryName: pickLabelName(simulation) }))],
  [4, createItemAction((_world, library, id) => deleteItem(library, id))],
  [
    2,
    createItemAction(({ random }, library, id) =>
      setItemPinned(library, id, random.getBoolean(0.6)),
    ),
  ],
  [1, createItemAction((_world, library, id) => clearConflictMark(library, id))],
  [1, createItemAction((_world, library, id) => requestOrganising(library, id))],
  [6, runOrganiseJobs],
  [5, editLabel],
  [2, ({ oracle }, library) => seedAnswer(library, oracle.createWord())],
  [1, (_world, library) => clearChatThread(library)],
  [2, editProfile],
];

export async function runUserAction(
  simulation: Simulation,
  device: SimulatedDevice,
): Promise<void> {
  const action = simulation.random.pickWeighted(WEIGHTED_ACTIONS);
  await action(simulation, device.getUserLibrary()).catch((error: unknown) => {
    // A running sync can delete the item that the user has just chosen.
    if (getErrorCode(error) !== 'itemMissing') throw error;
  });
}
