import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { TagLink } from '@/lib/items/item-content';
import { LABEL_TABLES, type Label, type LabelKind } from '@/lib/labels/label';
import { ensureLabel, insertLabelIfMissing, readLabel, retireLabel } from '@/lib/labels/label-rows';
import { markRecordChanged } from '@/lib/sync/record-changes';

import type { ArchivedLabel, ItemRecord, LibraryRecord } from './archive-format';

/** Adds an export's categories and tags. A label that exists here keeps its name and merges. */
export class LabelRestorer {
  private readonly archivedLabels: Record<LabelKind, Map<string, ArchivedLabel>>;

  constructor(
    private readonly transaction: SqlExecutor,
    { category, tag }: LibraryRecord['labels'],
    private readonly exportedAt: number,
  ) {
    this.archivedLabels = {
      category: new Map(category.map((label) => [label.id, label])),
      tag: new Map(tag.map((label) => [label.id, label])),
    };
  }

  /** Skips plain AI tags, which exist only while an item has them and so arrive with their items. */
  async restoreLabels(kind: LabelKind): Promise<void> {
    const labels = [...this.archivedLabels[kind].values()];
    const inactiveLabels = labels.filter((label) => label.resolvedId !== label.id);
    const targetIds = new Set(inactiveLabels.flatMap((row) => [row.mergedIntoId, row.resolvedId]));
    for (const label of labels) {
      const isPlainAITag =
        kind === 'tag' && label.isCreatedByAI && !label.isRetired && !targetIds.has(label.id);
      if (isPlainAITag || (await readLabel(this.transaction, kind, label.id))) continue;
      await this.addLabel(kind, label);
      if (!label.isRetired) continue;
      await retireLabel(this.transaction, kind, label.id, label.mergedIntoId);
      await markRecordChanged(this.transaction, `${kind}Merge`, label.id, this.exportedAt);
    }
  }

  /** Returns `record` with a label that exists here in place of each one that it shows. */
  async restoreItemLabels(record: ItemRecord): Promise<ItemRecord> {
    const edits = { ...record.content.edits };
    const aiResult = record.aiResult && { ...record.aiResult };

    const categoryOwner = edits.category === undefined ? aiResult : edits;
    if (categoryOwner?.category) {
      categoryOwner.category = await this.restoreLabel('category', categoryOwner.category);
    }
    if (edits.tags) {
      const links: TagLink[] = [];
      for (const link of edits.tags) {
        links.push({ ...link, tag: await this.restoreLabel('tag', link.tag) });
      }
      edits.tags = links;
    } else if (aiResult) {
      const tags: Label[] = [];
      for (const tag of aiResult.tags) tags.push(await this.restoreLabel('tag', tag));
      aiResult.tags = tags;
    }
    return { ...record, content: { ...record.content, edits }, aiResult };
  }

  private async addLabel(kind: LabelKind, label: Label): Promise<void> {
    await insertLabelIfMissing(this.transaction, kind, label);
    await markRecordChanged(this.transaction, kind, label.id, this.exportedAt);
  }

  /** A label that was deleted here is created again, under a new id, for the item that needs it. */
  private async restoreLabel(kind: LabelKind, label: Label): Promise<Label> {
    const archivedLabel = this.archivedLabels[kind].get(label.id);
    const row = await this.transaction.queryFirst<{ resolved_id: string | null }>(
      `SELECT resolved_id FROM ${LABEL_TABLES[kind]} WHERE id = ?`,
      [label.id],
    );
    if (!row) await this.addLabel(kind, archivedLabel ?? label);

    const shownId = archivedLabel?.resolvedId;
    const shownLabel = shownId ? this.archivedLabels[kind].get(shownId) : undefined;
    if (!row || row.resolved_id !== null || !shownLabel) return label;
    return ensureLabel(this.transaction, kind, shownLabel, this.exportedAt);
  }
}
