import { listContentStems } from './content-terms';
import { sliceSection, type Section } from './sections';
import { splitSentences } from './sentences';

/**
 * Returns the sentence of `sections` that shares the most stems with `text`, or null when none
 * shares any. A stem counts for less the more of the sentences have it.
 */
export function findBestSentence(sections: readonly Section[], text: string): Section | null {
  const sentences = sections
    .flatMap((section) => splitSentences(section.text).map((range) => sliceSection(section, range)))
    .map((sentence) => ({ sentence, stems: new Set(listContentStems(sentence.text)), score: 0 }));
  for (const stem of new Set(listContentStems(text))) {
    const matching = sentences.filter(({ stems }) => stems.has(stem));
    for (const entry of matching) entry.score += 1 / matching.length;
  }
  const [best] = sentences.sort((left, right) => right.score - left.score);
  return best && best.score > 0 ? best.sentence : null;
}
