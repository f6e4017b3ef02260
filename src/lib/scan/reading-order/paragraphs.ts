import {
  getBounds,
  getCenterY,
  getHeight,
  getWidth,
  overlapsHorizontally,
  type LineMetrics,
  type TextBox,
} from './boxes';

/** A step between two lines that exceeds the usual one by this factor starts a paragraph. */
const PARAGRAPH_STEP = 1.25;
/** The usual step between lines of large type, in their heights. */
const LARGE_TYPE_STEP = 1.25;
/** Lines whose characters differ in width by this factor are set in different sizes. */
const TYPE_SIZE_RATIO = 1.35;
/** In line heights. */
const MIN_INDENT = 0.7;
const MAX_INDENT = 4;
/** Shorter lines are entries of a list, whatever their alignment. */
const MIN_WRAPPED_LENGTH = 12;
/** The share of a paragraph's lines that must continue a sentence for it to be running text. */
const MIN_CONTINUATION_SHARE = 0.4;

const LIST_MARKER = /^(?:[•●○◦▪■□☐☑·・*–—-]|\(?(?:\d{1,2}|[a-z])[.)])\s/;
const UNSPACED = '\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}ー、。「」（）';
const UNSPACED_START = new RegExp(`^[${UNSPACED}]`, 'u');
const UNSPACED_END = new RegExp(`[${UNSPACED}]$`, 'u');
const FIRST_WORD = new RegExp(`^(?:[${UNSPACED}]|\\S+)`, 'u');
const LOWER_CASE_START = /^\p{Ll}/u;
/** A lower-case letter, or a letter of a script that has no capitals. */
const CONTINUATION_START = /^[\p{Ll}\p{Lo}]/u;
/** Such as `30 days of the expense.` An entry of a list that starts with a figure has no full stop. */
const FIGURE_SENTENCE_END = /^\p{Sc}?\d[\d.,%]* \p{Ll}.*\.$/u;
const HYPHENATED_END = /\p{L}-$/u;

export function isListItem(line: TextBox): boolean {
  return LIST_MARKER.test(line.text);
}

function getCharacterWidth(line: TextBox): number {
  return getWidth(line) / line.text.length;
}

function differsInTypeSize(first: TextBox, second: TextBox): boolean {
  const ratios = [
    getCharacterWidth(first) / getCharacterWidth(second),
    getHeight(first) / getHeight(second),
  ];
  return (
    ratios.every((ratio) => ratio > TYPE_SIZE_RATIO) ||
    ratios.every((ratio) => ratio < 1 / TYPE_SIZE_RATIO)
  );
}

function startsParagraph(
  previous: TextBox,
  line: TextBox,
  next: TextBox | undefined,
  metrics: LineMetrics,
): boolean {
  const step = getCenterY(line) - getCenterY(previous);
  const usualStep = Math.max(
    metrics.pitch,
    LARGE_TYPE_STEP * Math.min(getHeight(previous), getHeight(line)),
  );
  const startsColumn = step < -usualStep;
  if (startsColumn) return !LOWER_CASE_START.test(line.text);
  if (step > PARAGRAPH_STEP * usualStep) return true;
  if (!overlapsHorizontally(previous, line) || differsInTypeSize(previous, line)) return true;

  const indents = [previous, next ?? line].map(
    (neighbour) => (line.left - neighbour.left) / metrics.height,
  );
  const isIndented = indents.every((indent) => indent > MIN_INDENT && indent < MAX_INDENT);
  return isIndented && !isListItem(previous) && !continuesSentence(line);
}

/** Splits lines that are in reading order at gaps, indents, changes of type size and new columns. */
export function splitIntoParagraphs(lines: readonly TextBox[], metrics: LineMetrics): TextBox[][] {
  const paragraphs: TextBox[][] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    if (!previous || startsParagraph(previous, line, lines[index + 1], metrics))
      paragraphs.push([]);
    paragraphs.at(-1)?.push(line);
  });
  return paragraphs;
}

/** Returns true when the first word of the line at `index` would not have fitted on the line above. */
function isWrapped(paragraph: readonly TextBox[], index: number): boolean {
  const previous = paragraph[index - 1];
  const line = paragraph[index];
  if (!previous || !line || isListItem(line) || previous.text.length < MIN_WRAPPED_LENGTH)
    return false;
  const startsColumn = line.left >= previous.right;
  if (startsColumn) return true;
  // Only the nearest lines show the margin, because text narrows beside a picture.
  const nearestLines = paragraph
    .slice(index - 1, index + 2)
    .filter((other) => other.left <= previous.right);
  const margin = getBounds(nearestLines).right;
  const wordLength = FIRST_WORD.exec(line.text)?.[0].length ?? 0;
  return previous.right + (wordLength + 2) * getCharacterWidth(line) > margin;
}

function joinWrappedText(previous: string, next: string): string {
  // The hyphen may be the word's own, so the break stays and the search index tries both forms.
  if (HYPHENATED_END.test(previous)) return `${previous}\n${next}`;
  return UNSPACED_END.test(previous) && UNSPACED_START.test(next)
    ? previous + next
    : `${previous} ${next}`;
}

export function continuesSentence(line: TextBox): boolean {
  return CONTINUATION_START.test(line.text);
}

/** Appends each wrapped line that `canJoin` accepts to the line above it. */
export function joinWrappedLines(
  paragraph: readonly TextBox[],
  canJoin: (line: TextBox) => boolean,
): TextBox[] {
  const joinedLines: TextBox[] = [];
  paragraph.forEach((line, index) => {
    const previous = isWrapped(paragraph, index) && canJoin(line) ? joinedLines.pop() : undefined;
    joinedLines.push(
      previous
        ? { ...getBounds([previous, line]), text: joinWrappedText(previous.text, line.text) }
        : line,
    );
  });
  return joinedLines;
}

/** Joins the lines that the page's width broke, and keeps those of lists and addresses apart. */
export function unwrapParagraph(paragraph: readonly TextBox[]): TextBox[] {
  const continuations = paragraph.filter(
    (line, index) => isWrapped(paragraph, index) && continuesSentence(line),
  );
  const isRunningText = continuations.length >= MIN_CONTINUATION_SHARE * (paragraph.length - 1);
  return joinWrappedLines(
    paragraph,
    ({ text }) => isRunningText || LOWER_CASE_START.test(text) || FIGURE_SENTENCE_END.test(text),
  );
}
