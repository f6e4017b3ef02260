import fc from 'fast-check';

import { splitTextBlocks } from './text-blocks';

function splitTexts(text, maxLength) {
  return splitTextBlocks(text, maxLength).map(({ start, end }) => text.slice(start, end));
}

it('prefers a line break to a space', () => {
  expect(splitTexts('first line\nnext line', 16)).toEqual(['first line\n', 'next line']);
});

it('covers any text with well-formed blocks within the length', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', ' ', '\n', '。', '😀'),
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(text, fc.integer({ min: 4, max: 40 }), (input, maxLength) => {
      const blocks = splitTexts(input, maxLength);
      return (
        blocks.join('') === input &&
        blocks.every((block) => block.length <= maxLength && block.isWellFormed())
      );
    }),
    { seed: 1 },
  );
});
