import dayjs from 'dayjs';

import type { ItemDetail } from '@/lib/items/item-detail';
import { getPageTextMissingFromBody, splitLines } from '@/lib/items/item-text';
import { formatDuration } from '@/lib/text/duration';

const INLINE_MARKUP = /[\\`*_[\]<>~]|&(?=#?\w+;)/g;

function escapeMarkup(text: string): string {
  return text.replace(INLINE_MARKUP, '\\$&');
}

function formatDetails({ createdAt, category, tags }: ItemDetail): string {
  const details = [
    dayjs(createdAt).format('YYYY-MM-DD HH:mm'),
    category?.name,
    tags.map(({ tag }) => `#${tag.name}`).join(' '),
  ];
  return escapeMarkup(details.filter(Boolean).join(' · '));
}

function formatQuote(text: string): string {
  return splitLines(escapeMarkup(text))
    .map((line) => `> ${line}`)
    .join('\n');
}

/**
 * Returns the item as a Markdown document. The body is copied as it is, since a note may be
 * Markdown already. With `getMediaLink`, the document shows the pages and links the recordings.
 */
export function formatItemMarkdown(
  item: ItemDetail,
  getMediaLink?: (mediaPath: string) => string,
): string {
  const pageTexts = getPageTextMissingFromBody(item);
  const blocks = [
    `# ${escapeMarkup(item.title)}`,
    formatDetails(item),
    item.summary && formatQuote(item.summary),
    item.body.trimEnd(),
    ...item.pages.flatMap(({ imagePath }, index) => [
      getMediaLink && `![${index + 1}/${item.pages.length}](${getMediaLink(imagePath)})`,
      escapeMarkup(pageTexts[index] ?? ''),
    ]),
    ...item.clips.map(
      ({ durationSec, filePath }) =>
        getMediaLink && `[${formatDuration(durationSec)}](${getMediaLink(filePath)})`,
    ),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
