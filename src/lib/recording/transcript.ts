import type { SpeechResult } from '@/services/speech-recognizer';

export interface Transcript {
  finalText: string;
  /** Words that the recogniser may still revise. Starts with its separator from `finalText`. */
  interimText: string;
}

export const EMPTY_TRANSCRIPT: Transcript = { finalText: '', interimText: '' };

/** Chinese and Japanese, in the tags that both platforms use, put no space between sentences. */
const UNSPACED_LANGUAGE = /^(ja|zh|cmn|yue|wuu)(-|$)/i;

export function getTranscriptText({ finalText, interimText }: Transcript): string {
  return finalText + interimText;
}

/** Keeps the interim words of a session that ended without a final result. */
export function commitInterimText(transcript: Transcript): Transcript {
  return { finalText: getTranscriptText(transcript), interimText: '' };
}

/** An empty result never erases words that were heard. */
export function applySpeechResult(
  transcript: Transcript,
  { text, isFinal }: SpeechResult,
  language: string,
): Transcript {
  const { finalText } = transcript;
  const segment = text.trim();
  const separator = finalText === '' || UNSPACED_LANGUAGE.test(language) ? '' : ' ';
  const revised = segment === '' ? transcript : { finalText, interimText: separator + segment };
  return isFinal ? commitInterimText(revised) : revised;
}
