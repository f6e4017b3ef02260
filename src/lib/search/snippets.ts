import { findMatches, type Matches } from './find-matches';
import type { Clause } from './parse-query';
import type { Snippet } from './search-types';
import { sliceSection, type Section } from './sections';
import { alignToCodePoint, splitSentences, type TextRange } from './sentences';
import { sliceText } from './slice-text';

const SLICE_LENGTH = 200;
/** How far the search for a better window goes on after the first match. */
const MAX_WINDOW_COUNT_AFTER_MATCH = 12;
/** A row shows two lines, so the first match must be near the start of the snippet. */
const MAX_LEAD_LENGTH = 24;
const MAX_SNIPPET_LENGTH = 160;

export interface TextMatch {
  snippet: Snippet;
  /** The sentence that holds the first highlight. */
  sentence: Section;
}

/** Each window spans two slices, so a phrase that crosses a slice boundary is whole in one. */
function* listWindows(text: string): Generator<TextRange> {
  let previous: TextRange | undefined;
  for (const slice of sliceText(text, SLICE_LENGTH)) {
    if (previous || slice.end === text.length) {
      yield { start: (previous ?? slice).start, end: slice.end };
    }
    previous = slice;
  }
}

function findBestWindow(
  sections: readonly Section[],
  clauses: readonly Clause[],
): (Matches & { section: Section }) | null {
  let best: (Matches & { section: Section }) | null = null;
  let remainingWindowCount = MAX_WINDOW_COUNT_AFTER_MATCH;
  for (const section of sections) {
    for (const window of listWindows(section.text)) {
      const matches = findMatches(section.text.slice(window.start, window.end), clauses);
      if (matches.clauseCount > (best?.clauseCount ?? 0)) {
        const ranges = matches.ranges.map((range) => shiftRange(range, window.start));
        best = { ...matches, ranges, section };
      }
      if (!best) continue;
      remainingWindowCount -= 1;
      if (best.clauseCount === clauses.length || remainingWindowCount === 0) return best;
    }
  }
  return best;
}

function shiftRange({ start, end }: TextRange, offset: number): TextRange {
  return { start: start + offset, end: end + offset };
}

/** Returns the sentence of `text` that holds `range`, reading only the text near it. */
function findSentence(text: string, range: TextRange): TextRange {
  const offset = alignToCodePoint(text, Math.max(range.start - SLICE_LENGTH, 0));
  const nearbyText = text.slice(offset, alignToCodePoint(text, range.end + SLICE_LENGTH));
  const sentences = splitSentences(nearbyText).map((sentence) => shiftRange(sentence, offset));
  return {
    start: sentences.findLast(({ start }) => start <= range.start)?.start ?? range.start,
    end: sentences.find(({ end }) => end >= range.end)?.end ?? range.end,
  };
}

/** Starts at the sentence if that is near `focusStart`, else at a word shortly before it. */
function findSnippetStart(text: string, sentenceStart: number, focusStart: number): number {
  const earliestStart = focusStart - MAX_LEAD_LENGTH;
  if (sentenceStart >= earliestStart) return sentenceStart;
  const spaceIndex = text.slice(earliestStart, focusStart).search(/\s\S/);
  if (spaceIndex !== -1) return earliestStart + spaceIndex + 1;
  return alignToCodePoint(text, focusStart - MAX_LEAD_LENGTH / 2);
}

/** Returns one line of `text` from `start`, with the parts of `ranges` that fall inside it. */
export function createSnippet(text: string, start: number, ranges: readonly TextRange[]): Snippet {
  const end = alignToCodePoint(text, Math.min(start + MAX_SNIPPET_LENGTH, text.length));
  function formatUpTo(offset: number): string {
    const line = text.slice(start, Math.min(offset, end)).replace(/\s+/g, ' ');
    return start > 0 ? `…${line}` : line;
  }
  return {
    text: end < text.length ? `${formatUpTo(end)}…` : formatUpTo(end).trimEnd(),
    highlights: ranges
      .filter((range) => range.start >= start && range.start < end)
      .map((range) => ({
        start: formatUpTo(range.start).length,
        end: formatUpTo(range.end).length,
      })),
  };
}

/** Finds the part of `sections` that matches the most clauses. */
export function findTextMatch(
  sections: readonly Section[],
  clauses: readonly Clause[],
): TextMatch | null {
  const window = findBestWindow(sections, clauses);
  const focus = window?.ranges[0];
  if (!window || !focus) return null;
  const { text } = window.section;
  const sentence = findSentence(text, focus);
  const start = findSnippetStart(text, sentence.start, focus.start);
  return {
    snippet: createSnippet(text, start, window.ranges),
    sentence: sliceSection(window.section, sentence),
  };
}
