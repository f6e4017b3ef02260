import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { Library } from '@/lib/library';
import { DUTIES_RECORD_ID } from '@/lib/sync/conflict-copy';

/** Begins every text and file that a simulated user writes, and must never appear in the cloud. */
export const PLAINTEXT_PREFIX = 'secret';

const TOKEN_PATTERN = new RegExp(`${PLAINTEXT_PREFIX}\\d+x|media/[\\w-]+\\.\\w+`, 'g');

/** Returns, by item, message or profile field, the unique words that users wrote and the media paths. */
export async function readTokens(executor: SqlExecutor): Promise<Map<string, string[]>> {
  const rows = await executor.query<{ id: string; text: string }>(
    `SELECT id, concat_ws(' ', title, body, iif(is_summary_edited, summary, ''),
       (SELECT group_concat(image_path) FROM pages WHERE item_id = items.id),
       (SELECT group_concat(file_path) FROM audio_clips WHERE item_id = items.id)) AS text
     FROM items UNION ALL SELECT id, text FROM chat_messages
     UNION ALL SELECT ?, duties FROM work_profile`,
    [DUTIES_RECORD_ID],
  );
  return new Map(rows.map(({ id, text }) => [id, text.match(TOKEN_PATTERN) ?? []]));
}

async function readUpdateTimes(executor: SqlExecutor): Promise<Map<string, number>> {
  const rows = await executor.query<{ id: string; updated_at: number }>(
    'SELECT id, updated_at FROM items',
  );
  return new Map(rows.map((row) => [row.id, row.updated_at]));
}

/** What the users wrote and what they removed on purpose. It knows nothing of sync. */
export class TestOracle {
  readonly deletedIds = new Set<string>();
  /** The items that were written once: no user has edited or restored them. */
  readonly uneditedIds = new Set<string>();
  /** Unlike an item, a deleted message that a user restores returns under its own id. */
  readonly restoredMessageIds = new Set<string>();
  readonly mediaFiles = new Map<string, Uint8Array>();
  private readonly writtenTokens = new Set<string>();
  private readonly removedTokens = new Set<string>();
  private wordCount = 0;

  createWord(): string {
    this.wordCount += 1;
    return `${PLAINTEXT_PREFIX}${this.wordCount}x`;
  }

  getExpectedTokens(): string[] {
    return [...this.writtenTokens].filter((token) => !this.removedTokens.has(token));
  }

  /** Returns `library` with its transactions recorded, which is exact while a sync runs too. */
  observeLibrary(library: Library): Library {
    const { database } = library;
    const runTransaction: typeof database.runTransaction = (task) =>
      database.runTransaction(async (transaction) => {
        const tokensBefore = await readTokens(transaction);
        const timesBefore = await readUpdateTimes(transaction);
        const result = await task(transaction);
        for (const [id, time] of await readUpdateTimes(transaction)) {
          if (time !== timesBefore.get(id)) this.uneditedIds.delete(id);
        }
        this.recordDifference(tokensBefore, await readTokens(transaction));
        return result;
      });
    return { ...library, database: { ...database, runTransaction } };
  }

  private recordDifference(before: Map<string, string[]>, after: Map<string, string[]>): void {
    for (const token of [...after.values()].flat()) this.writtenTokens.add(token);
    for (const [id, tokens] of before) {
      if (!after.has(id)) this.deletedIds.add(id);
      for (const token of tokens) {
        if (!after.get(id)?.includes(token)) this.removedTokens.add(token);
      }
    }
  }
}
