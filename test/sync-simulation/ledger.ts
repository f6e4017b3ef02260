import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { Library } from '@/lib/library';

/** Begins every text and file that a simulated user writes, and must never appear in the cloud. */
export const PLAINTEXT_PREFIX = 'secret';

const TOKEN_PATTERN = new RegExp(`${PLAINTEXT_PREFIX}\\d+x|media/[\\w-]+\\.\\w+`, 'g');

/** Returns, by item or message id, the unique words that users wrote and the media paths. */
export async function readTokens(executor: SqlExecutor): Promise<Map<string, string[]>> {
  const rows = await executor.query<{ id: string; text: string }>(
    `SELECT id, concat_ws(' ', title, body, iif(is_summary_edited, summary, ''),
       (SELECT group_concat(image_path) FROM pages WHERE item_id = items.id),
       (SELECT group_concat(file_path) FROM audio_clips WHERE item_id = items.id)) AS text
     FROM items UNION ALL SELECT id, text FROM chat_messages`,
  );
  return new Map(rows.map(({ id, text }) => [id, text.match(TOKEN_PATTERN) ?? []]));
}

/** What the users wrote and what they removed on purpose. It knows nothing of sync. */
export class Ledger {
  readonly deletedIds = new Set<string>();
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
        const result = await task(transaction);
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
