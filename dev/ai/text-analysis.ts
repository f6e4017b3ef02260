import { stopwords } from '@orama/stopwords/english';
import { stemmer } from 'stemmer';

const STOP_WORDS = new Set([
  ...stopwords,
  ...`also ask asked can get just know like long main many may much must need needs next note noted notes
    one per please points said save saved say says still tell two will within`.split(/\s+/),
  // The filler words of transcripts.
  ...'ah hmm mm oh okay uh um yeah'.split(' '),
]);

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** Joins a line to the previous one when it continues a sentence, as on a scanned page. */
export function splitSentences(text: string): string[] {
  const unwrappedText = text.replace(/(?<=[^\s.!?:])[ \t]*\n(?=[\p{Ll}$£€])/gu, ' ');
  return [...sentenceSegmenter.segment(unwrappedText)]
    .map(({ segment }) => segment.trim().replace(/^[-•*]\s+/, ''))
    .filter(Boolean);
}

export function isCompleteSentence(sentence: string): boolean {
  return /[.!?。！？]$/.test(sentence);
}

/** Returns the lower-case words that carry meaning. Words of hiragana alone are grammar. */
export function listContentWords(text: string): string[] {
  return [...wordSegmenter.segment(text.toLowerCase())]
    .filter(({ isWordLike }) => isWordLike)
    .map(({ segment }) => segment)
    .filter(
      (word) => word.length > 1 && !STOP_WORDS.has(word) && !/^\p{sc=Hiragana}+$/u.test(word),
    );
}

export function collectStems(text: string): Set<string> {
  return new Set(listContentWords(text).map((word) => stemmer(word)));
}

/** Joins sentences into a paragraph, and ends those that lack a full stop. */
export function joinSentences(sentences: readonly string[]): string {
  return sentences
    .map((sentence) => (isCompleteSentence(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}
