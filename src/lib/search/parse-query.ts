import { foldText } from './fold-text';
import { splitWords, type Token, type Word } from './tokenize';

/** One word or quoted phrase of a query. It matches where any of its phrases does. */
export interface Clause {
  phrases: string[][];
  /** Whether the last term of a phrase also matches longer terms. */
  isPrefix: boolean;
}

/** Double quotes may still be open while the user types. After a digit they mean inches. */
const QUOTED_TEXT = /(?<!\d)["“”„«「]([^"“”»」]*)(["“”»」]|$)|(?<!\S)'(.+?)(')(?!\S)/gs;

const LETTER_WORD = /^\p{L}{3,}$/u;

function createClause(words: readonly Word[], isExact: boolean): Clause {
  const readings: Token[][] = [
    words.flatMap((word) => word.tokens),
    words.flatMap((word) => word.literalTokens ?? word.tokens),
    words.flatMap(({ start, tokens, joinedTokens }) =>
      joinedTokens?.[0]?.start === start ? joinedTokens[0] : tokens,
    ),
  ];
  // The text can go on after the run, where it has a bigram in place of the last character.
  const lastWord = words.at(-1);
  const endsInBigram = lastWord?.isUnspaced === true && lastWord.tokens.length > 1;
  const phrases = readings.map((tokens) =>
    (endsInBigram ? tokens.slice(0, -1) : tokens).map((token) => token.term).join(' '),
  );
  return {
    phrases: [...new Set(phrases)].map((phrase) => phrase.split(' ')),
    isPrefix: lastWord?.isUnspaced ? !endsInBigram : !isExact,
  };
}

function isLetterWord({ isUnspaced, tokens }: Word): boolean {
  return !isUnspaced && tokens.length === 1 && LETTER_WORD.test(tokens[0]?.term ?? '');
}

/**
 * Words that touch, such as `3階`, form one clause. A word of letters stays apart, so that
 * `wifiパスワード` finds `Wi-Fi` and `wifi のパスワード`.
 */
function createWordClauses(foldedText: string): Clause[] {
  const groups: Word[][] = [];
  for (const word of splitWords(foldedText)) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    const isJoined = previous?.end === word.start && ![previous, word].some(isLetterWord);
    if (group && isJoined) group.push(word);
    else groups.push([word]);
  }
  return groups.map((words) => createClause(words, false));
}

/** Returns the clauses that an item must all match. Operators and wildcards are ordinary text. */
export function parseQuery(text: string): Clause[] {
  const foldedText = foldText(text);
  const phraseClauses = Array.from(foldedText.matchAll(QUOTED_TEXT), (match) =>
    createClause(splitWords(match[1] ?? match[3] ?? ''), Boolean(match[2] ?? match[4])),
  );
  const clauses = [...phraseClauses, ...createWordClauses(foldedText.replace(QUOTED_TEXT, ' ; '))];
  const clausesByExpression = new Map(clauses.map((clause) => [formatClause(clause), clause]));
  return [...clausesByExpression.values()].filter(({ phrases }) => phrases[0]?.[0] !== '');
}

/** Returns an FTS5 expression. Terms hold no quotation mark, so none needs escaping. */
export function formatClause({ phrases, isPrefix }: Clause): string {
  return phrases.map((terms) => `"${terms.join(' ')}"${isPrefix ? '*' : ''}`).join(' OR ');
}
