import type { SqlExecutor } from '@/lib/database/serialized-database';
import { listContentWords } from '@/lib/search/content-terms';
import { foldText } from '@/lib/search/fold-text';

const MAX_CHAIN_LENGTH = 3;

const CONTINUATION = /^\W*(?:and|but|also|so|then|what about|how about|what else)\b/;
const PRONOUN = /\b(?:it|its|they|them|their|he|him|his|she|her)\b/;
/** `this week` points to the calendar, not to something that was said. */
const DEMONSTRATIVE =
  /\b(?:this|that|these|those)\b(?! (?:week|month|quarter|year|morning|afternoon|evening))/;
/** Japanese, Chinese and Korean. */
const CJK_REFERENCE = /それ|その|そこ|あれ|^(?:では|じゃあ|あと)|它|那|그것|그거|그건|그럼/;
const CUES = [CONTINUATION, PRONOUN, DEMONSTRATIVE, CJK_REFERENCE];

/** The department, which folding would turn into a pronoun. */
const IT_DEPARTMENT = /\bIT\b/g;

/** Returns true when `question` needs the one before it to name its subject. */
export function isFollowUp(question: string): boolean {
  const hasLowerCase = question !== question.toUpperCase();
  const text = foldText(hasLowerCase ? question.replace(IT_DEPARTMENT, 'I.T.') : question);
  const hasCue = CUES.some((pattern) => pattern.test(text));
  return hasCue || listContentWords(question).length === 0;
}

/**
 * Returns the earlier questions that `question` follows up, oldest first.
 * A question about another scope ends the chain.
 */
export async function readPreviousQuestions(
  executor: SqlExecutor,
  question: string,
  scopeItemId: string | null,
): Promise<string[]> {
  if (!isFollowUp(question)) return [];
  const rows = await executor.query<{ text: string; scopeItemId: string | null }>(
    `SELECT text, scope_item_id AS scopeItemId FROM chat_messages WHERE role = 'user'
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [MAX_CHAIN_LENGTH],
  );
  const chain: string[] = [];
  for (const row of rows) {
    if (row.scopeItemId !== scopeItemId) break;
    chain.unshift(row.text);
    if (!isFollowUp(row.text)) break;
  }
  return chain;
}
