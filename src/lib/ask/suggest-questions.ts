import type { SqlExecutor } from '@/lib/database/serialized-database';

import { computeStemWeights } from './score-by-words';

const MAX_SUGGESTION_COUNT = 3;
const MAX_TAG_SUGGESTION_COUNT = 2;
const TAG_CANDIDATE_COUNT = 10;
const RECENT_ITEM_COUNT = 30;

/** A subject that the library can answer a question about. The screen words the question. */
export type QuestionSuggestion =
  { kind: 'item'; itemId: string; title: string } | { kind: 'tag'; name: string };

/** Answers come from the text, so a tag whose words are in no text would find nothing. */
async function listAnswerableTagNames(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<string[]> {
  const tags = await executor.query<{ name: string }>(
    `SELECT active.name FROM item_tags
     JOIN tags AS assigned ON assigned.id = tag_id
     JOIN tags AS active ON active.id = assigned.resolved_id
     WHERE item_id IN (SELECT value FROM json_each(?))
     GROUP BY active.id ORDER BY count(*) DESC, active.name_key LIMIT ?`,
    [JSON.stringify(itemIds), TAG_CANDIDATE_COUNT],
  );
  const names: string[] = [];
  for (const { name } of tags) {
    const stems = await computeStemWeights(executor, name);
    if (stems.length > 0 && stems.every(({ chunkCount }) => chunkCount > 0)) names.push(name);
    if (names.length === MAX_TAG_SUGGESTION_COUNT) break;
  }
  return names;
}

/** Suggests the newest items that have text, and the tags that recent items share most. */
export async function suggestQuestions(executor: SqlExecutor): Promise<QuestionSuggestion[]> {
  // The subquery reads an index only, and no row of `items`.
  const items = await executor.query<{ itemId: string; title: string }>(
    `SELECT id AS itemId, title FROM items
     WHERE row_id IN (SELECT row_id FROM items ORDER BY created_at DESC, row_id DESC LIMIT ?)
       AND preview <> '' ORDER BY created_at DESC, row_id DESC`,
    [RECENT_ITEM_COUNT],
  );
  const tagNames = await listAnswerableTagNames(
    executor,
    items.map((item) => item.itemId),
  );
  const distinctItems = items.filter(
    (item, index) => items.findIndex(({ title }) => title === item.title) === index,
  );
  return [
    ...distinctItems
      .slice(0, MAX_SUGGESTION_COUNT - tagNames.length)
      .map((item) => ({ kind: 'item' as const, ...item })),
    ...tagNames.map((name) => ({ kind: 'tag' as const, name })),
  ];
}
