import { estimateTokenCount } from '@/lib/text/tokens';

import { sliceSection, type Section } from './sections';
import { alignToCodePoint, findSentenceBoundaries, trimRange } from './sentences';

const MAX_CHUNK_LENGTH = 800;
/** The platform embedders read about 256 tokens. */
const MAX_CHUNK_TOKEN_COUNT = 240;

export interface Chunk extends Section {
  /** The item's title in its first chunk, else empty, so a new title re-embeds only one chunk. */
  heading: string;
}

function getMaxChunkLength(text: string): number {
  const tokenCount = estimateTokenCount(text);
  if (tokenCount <= MAX_CHUNK_TOKEN_COUNT) return text.length;
  const length = Math.floor((text.length * MAX_CHUNK_TOKEN_COUNT) / tokenCount);
  return getMaxChunkLength(text.slice(0, length));
}

/** Ends the chunk after its last whole sentence, or failing that after its last whole word. */
function findChunkEnd(text: string, start: number): number {
  const maxLength = getMaxChunkLength(text.slice(start, start + MAX_CHUNK_LENGTH));
  if (start + maxLength === text.length) return text.length;
  // The character after the limit decides whether a sentence ends at the limit.
  const window = text.slice(start, start + maxLength + 1);
  const length =
    findSentenceBoundaries(window).findLast((boundary) => boundary <= maxLength) ??
    window.lastIndexOf(' ', maxLength - 1) + 1;
  return alignToCodePoint(text, start + (length || maxLength));
}

/** Packs whole sentences into chunks. An item without text gets one empty chunk for its title. */
export function* splitIntoChunks(title: string, sections: readonly Section[]): Generator<Chunk> {
  let isFirst = true;
  for (const section of sections) {
    for (let start = 0; start < section.text.length;) {
      const end = findChunkEnd(section.text, start);
      const part = sliceSection(section, trimRange(section.text, { start, end }));
      start = end;
      if (part.text === '') continue;
      yield { ...part, heading: isFirst ? title : '' };
      isFirst = false;
    }
  }
  if (isFirst) yield { pageIndex: null, start: 0, end: 0, text: '', heading: title };
}

export function getEmbeddingInput({ heading, text }: Pick<Chunk, 'heading' | 'text'>): string {
  return `${heading}\n${text}`.trim();
}
