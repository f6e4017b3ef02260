export const DEFAULT_LANGUAGE = 'en';

/** Embedders are per script, so one language stands for each script other than Latin. */
const SCRIPTS_BY_LANGUAGE = {
  ja: /[\u3041-\u30FF\uFF66-\uFF9F]/,
  ko: /[\uAC00-\uD7A3]/,
  zh: /[\u3400-\u9FFF]/,
  ru: /[\u0400-\u04FF]/,
  el: /[\u0370-\u03FF]/,
  he: /[\u0590-\u05FF]/,
  ar: /[\u0600-\u06FF]/,
  hi: /[\u0900-\u097F]/,
  th: /[\u0E00-\u0E7F]/,
};

/** A name or a symbol in another script does not change the language of a Latin text. */
const MIN_NON_LATIN_SHARE = 0.2;
const NON_LATIN_RUN = /[\u0370-\u0E7F\u3041-\uD7A3\uFF66-\uFF9F]+/g;

export const LANGUAGES = [DEFAULT_LANGUAGE, ...Object.keys(SCRIPTS_BY_LANGUAGE)];

/** Returns the language code that selects the embedder for `text`. */
export function detectLanguage(text: string): string {
  const nonLatinText = text.match(NON_LATIN_RUN)?.join('') ?? '';
  if (nonLatinText.length <= text.length * MIN_NON_LATIN_SHARE) return DEFAULT_LANGUAGE;
  const entry = Object.entries(SCRIPTS_BY_LANGUAGE).find(([, script]) => script.test(nonLatinText));
  return entry?.[0] ?? DEFAULT_LANGUAGE;
}
