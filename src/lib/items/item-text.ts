import { hashText } from '@/lib/identifiers';
import { collapseWhitespace, isBlank, truncateText } from '@/lib/text/length';

import type { ItemContent, Page } from './item-content';

const MAX_ORGANISE_INPUT_LENGTH = 6_000;
const MAX_PREVIEW_LENGTH = 160;

type ItemText = Pick<ItemContent, 'title' | 'body' | 'pages'>;

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/).map((line) => line.trim());
}

/** Returns, for each page, the recognised lines that are not also in the body. */
export function getPageTextMissingFromBody({ body, pages }: Omit<ItemText, 'title'>): string[] {
  if (pages.length === 0) return [];
  const bodyLines = new Set(['', ...splitLines(body)]);
  return pages.map((page) =>
    splitLines(page.ocrText)
      .filter((line) => !bodyLines.has(line))
      .join('\n'),
  );
}

export function hasRecognisedText({ ocrText }: Page): boolean {
  return ocrText.trim() !== '';
}

export function hasText({ body, pages }: Omit<ItemText, 'title'>): boolean {
  return !isBlank(body) || pages.some((page) => !isBlank(page.ocrText));
}

/** Returns the title, the body and the scanned text once, cut to 6,000 characters. */
export function getOrganiseInput(item: ItemText): string {
  const parts = [item.title, item.body, ...getPageTextMissingFromBody(item)];
  return truncateText(parts.filter(Boolean).join('\n\n'), MAX_ORGANISE_INPUT_LENGTH);
}

export function getOrganiseInputHash(item: ItemText): string {
  return hashText(getOrganiseInput(item));
}

/** Returns the start of the body, without a first line or sentence that repeats the title. */
export function createPreview({ title, body }: Omit<ItemText, 'pages'>): string {
  const start = collapseWhitespace(
    truncateText(body.trimStart(), MAX_PREVIEW_LENGTH + title.length),
  );
  const remainder = start.slice(title.length);
  const repeatsTitle = start.startsWith(title) && /^([\s.!?。]|$)/.test(remainder);
  return truncateText(
    repeatsTitle ? remainder.replace(/^[\s.!?。]+/, '') : start,
    MAX_PREVIEW_LENGTH,
  );
}
