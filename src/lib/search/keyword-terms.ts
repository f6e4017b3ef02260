import { foldText } from './fold-text';
import { sliceText } from './slice-text';
import { listReadings, type Token } from './tokenize';

/** A term that no query contains, so that no phrase matches across it. */
const PHRASE_BARRIER = ' ¦ ';
const SLICE_LENGTH = 8_000;

function joinTerms(tokens: readonly Token[]): string {
  return tokens.map((token) => token.term).join(' ');
}

/** Returns a short text as the value of a column of `item_index`. */
export function createKeywordTerms(text: string): string {
  const { main, alternatives } = listReadings(foldText(text));
  return [main, ...alternatives].map(joinTerms).join(PHRASE_BARRIER);
}

/** Like `createKeywordTerms` for texts of any length. It awaits `pause` between slices. */
export async function createKeywordTermsInSlices(
  texts: readonly string[],
  pause: () => Promise<void>,
): Promise<string> {
  const readings: string[] = [];
  let lengthSincePause = 0;
  for (const text of texts) {
    const mainSlices: string[] = [];
    for (const { start, end } of sliceText(text, SLICE_LENGTH)) {
      const { main, alternatives } = listReadings(foldText(text.slice(start, end)));
      mainSlices.push(joinTerms(main));
      if (alternatives.length > 0) readings.push(alternatives.map(joinTerms).join(PHRASE_BARRIER));
      lengthSincePause += end - start;
      if (lengthSincePause < SLICE_LENGTH) continue;
      await pause();
      lengthSincePause = 0;
    }
    readings.push(mainSlices.join(' '));
  }
  return readings.join(PHRASE_BARRIER);
}
