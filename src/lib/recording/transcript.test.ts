import {
  applySpeechResult,
  commitInterimText,
  EMPTY_TRANSCRIPT,
  getTranscriptText,
} from './transcript';

const createInterim = (text: string) => ({ text, isFinal: false });
const createFinal = (text: string) => ({ text, isFinal: true });

function applyResults(results: { text: string; isFinal: boolean }[], language = 'en-GB') {
  return results.reduce(
    (transcript, result) => applySpeechResult(transcript, result, language),
    EMPTY_TRANSCRIPT,
  );
}

it('replaces interim words with their revision', () => {
  const transcript = applyResults([createInterim('order pay'), createInterim('order paper')]);

  expect(transcript).toEqual({ finalText: '', interimText: 'order paper' });
});

it('appends each final segment once, in order', () => {
  const transcript = applyResults([
    createInterim('order'),
    createFinal('order paper'),
    createInterim('book'),
    createFinal('book room four'),
  ]);

  expect(transcript).toEqual({ finalText: 'order paper book room four', interimText: '' });
});

it('keeps a sentence that was really said twice', () => {
  expect(applyResults([createFinal('No.'), createFinal('No.')]).finalText).toBe('No. No.');
});

it('joins with one space when iOS prefixes a segment with a space', () => {
  expect(applyResults([createFinal('One.'), createFinal(' Two.')]).finalText).toBe('One. Two.');
});

it.each(['ja-JP', 'zh-CN', 'cmn-Hans-CN', 'yue-CN'])('joins %s without a space', (language) => {
  const transcript = applyResults([createFinal('予算。'), createFinal(' 会議。')], language);

  expect(transcript.finalText).toBe('予算。会議。');
});

it('commits the interim words when the final result is empty', () => {
  const transcript = applyResults([createInterim('order paper'), createFinal('')]);

  expect(transcript).toEqual({ finalText: 'order paper', interimText: '' });
});

it('keeps committed interim words when the next session begins', () => {
  const committed = commitInterimText(applyResults([createInterim('order paper')]));

  const transcript = applySpeechResult(committed, createInterim('book'), 'en-GB');

  expect(getTranscriptText(transcript)).toBe('order paper book');
});
