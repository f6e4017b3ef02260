import { parseModelOutput } from '@/lib/generation/generate-output';

import { organiseOutputSchema } from './organise-output';

const OUTPUT = { summary: 'Travel is capped.', category: 'Finance', tags: ['travel'] };

function parseOutput(overrides) {
  return parseModelOutput(JSON.stringify({ ...OUTPUT, ...overrides }), organiseOutputSchema);
}

it('reads an output inside a code fence', () => {
  const rawOutput = `Here you go:\n\`\`\`json\n${JSON.stringify(OUTPUT)}\n\`\`\``;
  expect(parseModelOutput(rawOutput, organiseOutputSchema)).toEqual(OUTPUT);
});

it('shortens a summary to 400 characters', () => {
  expect(parseOutput({ summary: 'x'.repeat(500) }).summary).toBe(`${'x'.repeat(399)}…`);
});

it('shortens a category to 40 characters', () => {
  expect(parseOutput({ category: 'x'.repeat(50) }).category).toBe('x'.repeat(40));
});

it('keeps the first five distinct tags', () => {
  expect(parseOutput({ tags: ['A', '#a', 'b', 'c', 'd', 'e', 'f'] }).tags).toEqual([
    'a',
    'b',
    'c',
    'd',
    'e',
  ]);
});

it('splits tags that arrive as one string', () => {
  expect(parseOutput({ tags: 'travel, q3' }).tags).toEqual(['travel', 'q3']);
});

it.each([{ summary: ' ' }, { category: undefined }, { tags: [] }, { tags: ['#'] }])(
  'rejects %j',
  (overrides) => {
    expect(parseOutput(overrides)).toBeNull();
  },
);
