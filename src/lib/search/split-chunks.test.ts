import fc from 'fast-check';

import { estimateTokenCount } from '@/lib/text/tokens';

import { createSection } from './sections';
import { splitSentences } from './sentences';
import { splitIntoChunks } from './split-chunks';

function listChunks(text: string) {
  return [...splitIntoChunks('Title', [createSection(text, null)])];
}

it.each([
  ['One. Two!  Three?', ['One.', 'Two!', 'Three?']],
  ['Costs 7.50, e.g. for soup.', ['Costs 7.50, e.g. for soup.']],
  ['A line that\r\nwraps.\r\n- Point', ['A line that\r\nwraps.', '- Point']],
  ['one\n\ntwo', ['one', 'two']],
  ['会議です。「予算？」未定', ['会議です。', '「予算？」', '未定']],
])('splits %j into sentences', (text, expected) => {
  expect(splitSentences(text).map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});

it('ends each chunk at the end of a sentence', () => {
  const chunks = listChunks('The budget was agreed today. '.repeat(100));

  expect(new Set(chunks.map((chunk) => chunk.text.slice(-6)))).toEqual(new Set(['today.']));
});

it('keeps all text, in chunks within the limits that split no character', () => {
  const run = fc
    .tuple(fc.constantFrom('word ', 'Ends. ', '予算', '😀', 'x', '\n', ' '), fc.nat(600))
    .map(([text, count]) => text.repeat(count));
  fc.assert(
    fc.property(fc.array(run, { maxLength: 5 }), (runs) => {
      const text = runs.join('');
      const chunks = listChunks(text);

      expect(
        chunks
          .map((chunk) => chunk.text)
          .join('')
          .replace(/\s/g, ''),
      ).toBe(text.replace(/\s/g, ''));
      for (const chunk of chunks) {
        expect(text.slice(chunk.start, chunk.end)).toBe(chunk.text);
        expect(chunk.text.length).toBeLessThanOrEqual(800);
        expect(estimateTokenCount(chunk.text)).toBeLessThanOrEqual(240);
        expect(chunk.text).not.toMatch(/\p{Cs}/u);
      }
    }),
    { seed: 1 },
  );
});
