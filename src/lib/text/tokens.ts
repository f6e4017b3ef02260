import { countCharacters, truncateText } from './length';

/** Scripts in which the platform models spend about one token on each character. */
const DENSE_SCRIPT = /[\u0E00-\u0E7F\u3000-\u9FFF\uAC00-\uD7AF\uF900-\uFAFF\uFF00-\uFFEF]/g;
const CHARACTERS_PER_TOKEN = 3;

export function estimateTokenCount(text: string): number {
  const denseCount = text.match(DENSE_SCRIPT)?.length ?? 0;
  return denseCount + Math.ceil((text.length - denseCount) / CHARACTERS_PER_TOKEN);
}

export function truncateToTokenCount(text: string, maxTokenCount: number): string {
  const tokenCount = estimateTokenCount(text);
  if (tokenCount <= Math.max(maxTokenCount, 0)) return text;
  const maxLength = Math.floor((countCharacters(text) * maxTokenCount) / tokenCount);
  return truncateToTokenCount(truncateText(text, Math.max(maxLength, 0)), maxTokenCount);
}
