import { extractKeywords } from './extract-keywords';

it.each([
  ['When is the fire drill?', 'fire drill'],
  ["What's the TN-2420 price?", 'TN-2420 price'],
  ['What’s in the ‘budget review’?', 'budget review'],
  ['出張の予算はいくらですか？', '出張 予算'],
])('reduces "%s" to "%s"', (question, expectedKeywords) => {
  expect(extractKeywords(question)).toBe(expectedKeywords);
});
