import { extractKeywords } from './extract-keywords';

it.each([
  ['When is the fire drill?', 'fire drill'],
  ["What's the TN-2420 price?", 'TN-2420 price'],
])('reduces "%s" to "%s"', (question, expectedKeywords) => {
  expect(extractKeywords(question)).toBe(expectedKeywords);
});
