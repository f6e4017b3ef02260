import fc from 'fast-check';

import { getHammingDistances } from './vectors';

function countDifferingBits(left, right) {
  const digits = left.map((word, index) => ((word ^ right[index]) >>> 0).toString(2)).join('');
  return digits.replaceAll('0', '').length;
}

it.each([1, 3, 4, 6, 16])('returns the Hamming distances of rows of %i words', (wordCount) => {
  const row = fc.array(fc.integer(), { minLength: wordCount, maxLength: wordCount });
  fc.assert(
    fc.property(row, fc.array(row), (query, rows) => {
      const distances = getHammingDistances(Int32Array.from(query), Int32Array.from(rows.flat()));

      expect([...distances]).toEqual(rows.map((words) => countDifferingBits(query, words)));
    }),
    { seed: 1, numRuns: 20 },
  );
});
