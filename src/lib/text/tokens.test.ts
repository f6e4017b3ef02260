import fc from 'fast-check';

import { estimateTokenCount, truncateToTokenCount } from './tokens';

it('estimates one token for each Japanese character and one for three Latin characters', () => {
  expect(estimateTokenCount('予算会議budget')).toBe(6);
});

it('returns a prefix within the token count for any mix of scripts', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', ' ', '予', '😀'),
    maxLength: 300,
    size: 'max',
  });
  fc.assert(
    fc.property(text, fc.nat(100), (input, maxTokenCount) => {
      const prefix = truncateToTokenCount(input, maxTokenCount);
      return input.startsWith(prefix) && estimateTokenCount(prefix) <= maxTokenCount;
    }),
    { seed: 1 },
  );
});
