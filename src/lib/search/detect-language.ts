export const DEFAULT_LANGUAGE = 'en';

/**
 * Embedders are per script, so one language stands for each script other than Latin.
 * A tie goes to the earlier entry, so Han characters alone are Chinese, and with any kana Japanese.
 */
const SCRIPTS_BY_LANGUAGE = {
  zh: /[\u3400-\u9FFF]+/g,
  ja: /[\u3041-\u30FF\u3400-\u9FFF\uFF66-\uFF9F]+/g,
  ko: /[\u1100-\u11FF\u3400-\u9FFF\uAC00-\uD7A3]+/g,
  ru: /[\u0400-\u04FF]+/g,
  el: /[\u0370-\u03FF]+/g,
  he: /[\u0590-\u05FF]+/g,
  ar: /[\u0600-\u06FF]+/g,
  hi: /[\u0900-\u097F]+/g,
  th: /[\u0E00-\u0E7F]+/g,
};

/** A name or a symbol in another script does not change the language of a Latin text. */
const MIN_NON_LATIN_SHARE = 0.2;
const NON_LATIN_RUN = /[\u0370-\u11FF\u3041-\uD7A3\uFF66-\uFF9F]+/g;

export const LANGUAGES = [DEFAULT_LANGUAGE, ...Object.keys(SCRIPTS_BY_LANGUAGE)];

function joinMatches(text: string, pattern: RegExp): string {
  return text.match(pattern)?.join('') ?? '';
}

/** Returns the language code that selects the embedder for `text`, by its most frequent script. */
export function detectLanguage(text: string): string {
  const nonLatinText = joinMatches(text, NON_LATIN_RUN);
  if (nonLatinText.length <= text.length * MIN_NON_LATIN_SHARE) return DEFAULT_LANGUAGE;

  let best = { language: DEFAULT_LANGUAGE, characterCount: 0 };
  for (const [language, script] of Object.entries(SCRIPTS_BY_LANGUAGE)) {
    const characterCount = joinMatches(nonLatinText, script).length;
    if (characterCount > best.characterCount) best = { language, characterCount };
  }
  return best.language;
}
