import type { SqlExecutor } from '@/lib/database/serialized-database';
import {
  generateOutput,
  getFreeTokenCount,
  isTemporaryModelError,
} from '@/lib/generation/generate-output';
import type { AIResult, ItemContent } from '@/lib/items/item-content';
import { getOrganiseInput, getOrganiseInputHash } from '@/lib/items/item-text';
import { readItemContent } from '@/lib/items/read-item';
import { writeLocalChange } from '@/lib/items/update-item';
import { writeAIResult } from '@/lib/items/write-item';
import { completeJob, type Job } from '@/lib/jobs/job-rows';
import type { Label, LabelKind } from '@/lib/labels/label';
import { validateLabelName } from '@/lib/labels/label-names';
import { ensureLabel } from '@/lib/labels/label-rows';
import type { Library } from '@/lib/library';
import { markRecordChanged } from '@/lib/sync/record-changes';
import { estimateTokenCount, truncateToTokenCount } from '@/lib/text/tokens';

import { organiseOutputSchema, type OrganiseOutput } from './organise-output';
import { createOrganiseRequest, readOrganiseContext } from './organise-prompt';

/** Returns null when the model refuses the content or its output does not parse. */
async function generateOrganiseOutput(
  { database, localAI }: Library,
  content: ItemContent,
): Promise<OrganiseOutput | null> {
  const context = await readOrganiseContext(database);
  const document = getOrganiseInput(content);
  try {
    const tokenBudget = getFreeTokenCount(
      createOrganiseRequest(context, ''),
      await localAI.getContextSize(),
    );
    return await generateOutput({
      schema: organiseOutputSchema,
      inputTokenCount: Math.min(tokenBudget, estimateTokenCount(document)),
      generate: (maxTokenCount) =>
        localAI.organise(
          createOrganiseRequest(context, truncateToTokenCount(document, maxTokenCount)),
        ),
    });
  } catch (error) {
    if (isTemporaryModelError(error)) throw error;
    return null;
  }
}

/** Creates labels only for the fields that the user left open, so that none is left unused. */
async function createAIResult(
  transaction: SqlExecutor,
  content: ItemContent,
  output: OrganiseOutput,
  currentTime: number,
): Promise<AIResult> {
  function ensureAILabel(kind: LabelKind, name: string): Promise<Label> {
    return ensureLabel(transaction, kind, { name, isCreatedByAI: true }, currentTime);
  }

  const tags: Label[] = [];
  for (const name of content.edits.tags ? [] : output.tags) {
    tags.push(await ensureAILabel('tag', name));
  }
  const usesCategory =
    content.edits.category === undefined && validateLabelName('category', output.category) === null;
  const category = usesCategory ? await ensureAILabel('category', output.category) : null;
  return { inputHash: getOrganiseInputHash(content), summary: output.summary, category, tags };
}

async function storeOutput(
  transaction: SqlExecutor,
  job: Job,
  stored: ItemContent,
  output: OrganiseOutput,
  currentTime: number,
): Promise<void> {
  const clearsEdits = job.overwritesEdits === 1 && Object.keys(stored.edits).length > 0;
  const content = clearsEdits
    ? await writeLocalChange(transaction, { ...stored, edits: {} }, currentTime)
    : stored;
  const aiResult = await createAIResult(transaction, content, output, currentTime);
  await writeAIResult(transaction, content, aiResult, currentTime);
  // Dated by its input, so that in sync a late result for older text loses to one for newer text.
  await markRecordChanged(transaction, 'aiResult', content.id, content.updatedAt);
}

/** Organises the job's item. A temporary model error rejects and leaves the job pending. */
export async function runOrganiseJob(library: Library, job: Job): Promise<void> {
  const input = await readItemContent(library.database, job.itemId);
  if (!input) return;
  const output = await generateOrganiseOutput(library, input);

  await library.database.runTransaction(async (transaction) => {
    const stored = await readItemContent(transaction, job.itemId);
    // An item that changed meanwhile has a newer job, and this result is dropped.
    if (!stored || getOrganiseInput(stored) !== getOrganiseInput(input)) return;
    if (!(await completeJob(transaction, job))) return;

    if (output) await storeOutput(transaction, job, stored, output, library.getCurrentTime());
    else await transaction.run("UPDATE items SET ai_status = 'failed' WHERE id = ?", [job.itemId]);
  });
}
