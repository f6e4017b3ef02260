import { LINE_BREAK } from './fold-text';
import type { TextRange } from './sentences';

/** A term and its range in the folded text. */
export interface Token extends TextRange {
  term: string;
}

/** A plain word, a compound such as `TN-2420` or an address, or a run of an unspaced script. */
export interface Word extends TextRange {
  isUnspaced: boolean;
  /** The main reading: `tn`, `2420`. */
  tokens: Token[];
  /** The reading that keeps separators: `follow`, `up` across two lines, or `1.250` for 1250. */
  literalTokens?: Token[];
  /** The word without separators, from each of its tokens on: `tn2420`. */
  joinedTokens?: Token[];
}

/** Thai, Lao, Myanmar, Khmer, Han, kana and Hangul, without their digits and punctuation. */
const UNSPACED_RANGES =
  '\\u0E01-\\u0E3A\\u0E40-\\u0E4E\\u0E81-\\u0ECE\\u1000-\\u103F\\u1780-\\u17D3\\u1100-\\u11FF' +
  '\\u3005-\\u3007\\u3041-\\u309A\\u309D-\\u309F\\u30A1-\\u30FA\\u30FC-\\u30FF\\u3400-\\u4DBF' +
  '\\u4E00-\\u9FFF\\uAC00-\\uD7A3\\uF900-\\uFAFF\\u{20000}-\\u{323AF}';
const UNSPACED_RUN = `[${UNSPACED_RANGES}]+(?:${LINE_BREAK}[${UNSPACED_RANGES}]+)*`;
const UNSPACED_START = new RegExp(`^[${UNSPACED_RANGES}]`, 'u');

const ALPHANUMERIC = `[^\\p{P}\\p{S}\\p{Z}\\p{C}${UNSPACED_RANGES}]`;
const THOUSANDS_SPACE = '(?<=(?<![\\d.,])\\d{1,3}) (?=\\d{3}(?!\\d))';
const CONNECTOR = `(?:-${LINE_BREAK}|[-._/@'&]|(?<=\\d)[,:](?=\\d)|${THOUSANDS_SPACE})`;
/** C++, C# and A+ differ from the letter alone. */
const LETTER_WITH_SIGN = `[a-z](?:\\+\\+|[+#](?!${ALPHANUMERIC}))`;
const SEGMENT = `(?:${LETTER_WITH_SIGN}|${ALPHANUMERIC}+)`;

const WORD = new RegExp(
  `${SEGMENT}(?:${CONNECTOR}${SEGMENT})*|(${UNSPACED_RUN})|\\p{Extended_Pictographic}`,
  'gu',
);
const PLAIN_WORD = /^(?:[a-z]+|\d+|[a-z]\d|.)$/u;

const LETTERS = '[^\\d\\p{P}\\p{S}\\p{Z}\\p{C}]+';
/** `Q3` and `A4` stay whole, since their two characters mean nothing apart. */
const PART = new RegExp(
  `\\d+(?:[.,]\\d+)*|${LETTER_WITH_SIGN}|[a-z]\\d(?![.,]?\\d)|${LETTERS}(?:-${LINE_BREAK}${LETTERS})*`,
  'gu',
);
const GROUPED_AMOUNT = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
/** A date, a version or a list, whose numbers can be searched for one by one. */
const NUMBER_SEQUENCE = /[.,].*[.,]/;
const HYPHENATION = /-[\s\u0085]+/g;

/** Shorter numbers, such as `3-5` or `10:30`, are not codes. */
const SHORT_NUMBER = /^[\d.]{0,3}$/;
const MAX_JOINED_TOKEN_COUNT = 6;

export function isUnspacedTerm(term: string): boolean {
  return UNSPACED_START.test(term);
}

function findTokens(text: string, offset: number, pattern: RegExp): Token[] {
  return Array.from(text.matchAll(pattern), ({ 0: term, index }) => ({
    term,
    start: offset + index,
    end: offset + index + term.length,
  }));
}

/** Returns the main and the literal reading of a number or of a run of letters. */
function readPart(part: Token): { token: Token; literalTokens: Token[] } {
  const groupSeparator = GROUPED_AMOUNT.exec(part.term)?.[1];
  const literalToken = { ...part, term: part.term.replaceAll(',', '.') };
  if (groupSeparator) {
    const term = part.term.replaceAll(groupSeparator, '').replace(',', '.');
    return { token: { ...part, term }, literalTokens: [literalToken] };
  }
  const token = { ...part, term: literalToken.term.replace(HYPHENATION, '') };
  const hasPieces = token.term !== literalToken.term || NUMBER_SEQUENCE.test(part.term);
  const literalTokens = hasPieces ? findTokens(part.term, part.start, /[^-.,\s\u0085]+/g) : [token];
  return { token, literalTokens };
}

function joinTokens(tokens: readonly Token[], end: number): Token[] {
  return tokens
    .slice(0, Math.min(tokens.length - 1, MAX_JOINED_TOKEN_COUNT))
    .map(({ start }, index) => {
      const terms = tokens.slice(index).map((token) => token.term);
      return { term: terms.join(''), start, end };
    })
    .filter(({ term }) => !SHORT_NUMBER.test(term));
}

function readCompound(text: string, start: number): Word {
  const end = start + text.length;
  const readings = findTokens(text, start, PART).map(readPart);
  const tokens = readings.map(({ token }) => token);
  const hasLiteralReading = readings.some(({ token, literalTokens }) => literalTokens[0] !== token);
  const literalTokens = hasLiteralReading
    ? readings.flatMap((reading) => reading.literalTokens)
    : undefined;
  const joinedTokens = joinTokens(tokens, end);
  return { start, end, isUnspaced: false, tokens, literalTokens, joinedTokens };
}

/**
 * Each character starts one token: a bigram, or the last character alone. A prefix query thus finds
 * any single character, and the last token keeps a phrase from matching across punctuation.
 */
function readUnspacedRun(text: string, start: number): Word {
  const tokens = findTokens(text, start, /[^\s\u0085]/gu).map((character, index, characters) => {
    const next = characters[index + 1];
    if (!next) return character;
    return { term: character.term + next.term, start: character.start, end: next.end };
  });
  return { start, end: start + text.length, isUnspaced: true, tokens };
}

/** Splits the output of `foldText`. Indexing, queries and highlighting all go through here. */
export function splitWords(foldedText: string): Word[] {
  const words: Word[] = [];
  WORD.lastIndex = 0;
  for (let match = WORD.exec(foldedText); match; match = WORD.exec(foldedText)) {
    const text = match[0];
    const start = match.index;
    const end = start + text.length;
    if (match[1]) words.push(readUnspacedRun(text, start));
    else if (!PLAIN_WORD.test(text)) words.push(readCompound(text, start));
    else words.push({ start, end, isUnspaced: false, tokens: [{ term: text, start, end }] });
  }
  return words;
}

/** The main reading of a text, and the other readings of its words. Phrases match within one. */
export function listReadings(foldedText: string): { main: Token[]; alternatives: Token[][] } {
  const main: Token[] = [];
  const alternatives: Token[][] = [];
  for (const { tokens, literalTokens, joinedTokens } of splitWords(foldedText)) {
    for (const token of tokens) main.push(token);
    if (literalTokens) alternatives.push(literalTokens);
    joinedTokens?.forEach((token) => alternatives.push([token]));
  }
  return { main, alternatives };
}
