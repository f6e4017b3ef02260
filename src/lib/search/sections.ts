import type { ItemContent } from '@/lib/items/item-content';
import { getPageTextMissingFromBody } from '@/lib/items/item-text';
import type { Passage } from '@/lib/items/passage';

import type { TextRange } from './sentences';

/** A continuous part of an item's body or of one page's recognised text. */
export interface Section extends Passage {
  text: string;
}

export type ItemText = Pick<ItemContent, 'body' | 'pages'>;

export function createSection(text: string, pageIndex: number | null): Section {
  return { pageIndex, start: 0, end: text.length, text };
}

/** Locates `lines` in `text`, and merges those that only whitespace separates. */
function findLineRanges(text: string, lines: readonly string[]): TextRange[] {
  const ranges: TextRange[] = [];
  for (const line of lines) {
    const previous = ranges.at(-1);
    const start = text.indexOf(line, previous?.end);
    const end = start + line.length;
    if (previous && text.slice(previous.end, start).trim() === '') previous.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}

/** Returns the body, and then the recognised text that the body does not repeat. */
export function listSections({ body, pages }: ItemText): Section[] {
  const pageSections = getPageTextMissingFromBody({ body, pages }).flatMap((missing, pageIndex) => {
    const ocrText = pages[pageIndex]?.ocrText ?? '';
    return findLineRanges(ocrText, missing.split('\n').filter(Boolean)).map((range) => ({
      pageIndex,
      ...range,
      text: ocrText.slice(range.start, range.end),
    }));
  });
  return [createSection(body, null), ...pageSections];
}

/** Returns the part of `section` at `range`, whose offsets are relative to the section's text. */
export function sliceSection(section: Section, { start, end }: TextRange): Section {
  return {
    pageIndex: section.pageIndex,
    start: section.start + start,
    end: section.start + end,
    text: section.text.slice(start, end),
  };
}

export function toPassage({ pageIndex, start, end }: Passage): Passage {
  return { pageIndex, start, end };
}
