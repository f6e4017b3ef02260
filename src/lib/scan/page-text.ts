import type { RecognizedLine } from '@/services/text-recognizer';

export function composePageText(lines: readonly RecognizedLine[], _aspectRatio: number): string {
  return [...lines]
    .sort((first, second) => first.y - second.y)
    .map((line) => line.text)
    .join('\n');
}
