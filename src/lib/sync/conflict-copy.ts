import { deriveTitle } from '@/lib/drafts/derive-title';
import { deriveId } from '@/lib/identifiers';
import { getMediaPaths, type ItemContent } from '@/lib/items/item-content';

import type { SyncRecord } from './sync-record';
import { includesChange } from './version';

/** The id of the work profile's one long field, and so the `conflictOfId` of its conflict copies. */
export const DUTIES_RECORD_ID = 'duties';

type CopiedContent = Omit<ItemContent, 'id' | 'conflictOfId'>;

function containsContent(winner: ItemContent, loser: ItemContent): boolean {
  const winnerPaths = getMediaPaths(winner);
  return (
    winner.title === loser.title &&
    winner.body === loser.body &&
    (!loser.edits.summary || winner.edits.summary === loser.edits.summary) &&
    getMediaPaths(loser).every((path) => winnerPaths.includes(path))
  );
}

/** Returns null when `body` has no words. */
function createNoteContent(body: string, updatedAt: number): CopiedContent | null {
  const title = deriveTitle(body);
  if (title === null) return null;
  const createdAt = updatedAt;
  return { source: 'manual', title, body, createdAt, updatedAt, pages: [], clips: [], edits: {} };
}

/** Returns the loser's content when it has text or media that the winner lacks. */
function findLostContent(
  { data: winner }: SyncRecord,
  { data: loser, id, version }: SyncRecord,
): CopiedContent | null {
  if (winner.kind === 'item' && loser.kind === 'item' && loser.value) {
    return winner.value && containsContent(winner.value, loser.value) ? null : loser.value;
  }
  if (winner.kind === 'profile' && loser.kind === 'profile' && id === DUTIES_RECORD_ID) {
    return winner.value === loser.value ? null : createNoteContent(loser.value, version.updatedAt);
  }
  return null;
}

/** The copy's id and version derive from the losing change, so every device makes the same one. */
export function createConflictCopy(winner: SyncRecord, loser: SyncRecord): SyncRecord | null {
  if (includesChange(winner.version, loser.version)) return null;
  const content = findLostContent(winner, loser);
  if (!content) return null;

  const { deviceId, vector, updatedAt } = loser.version;
  const id = deriveId('conflictCopy', loser.id, deviceId, vector[deviceId] ?? 0);
  return {
    id,
    // The copy is its own author. A device that restores this id from an export counts its own
    // change from 1 too, and one version must never name two values.
    version: { vector: { [id]: 1 }, updatedAt, deviceId: id },
    data: { kind: 'item', value: { ...content, id, conflictOfId: loser.id } },
  };
}
