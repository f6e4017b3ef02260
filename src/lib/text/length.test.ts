import { abbreviateText, countCharacters, truncateText } from './length';

it('counts a character outside the Basic Multilingual Plane once', () => {
  expect(countCharacters('a😀𠮷')).toBe(3);
});

it.each([
  ['a surrogate pair', 'ab😀c', 3, 'ab😀'],
  ['a joined emoji', 'ab👩‍💻', 4, 'ab'],
  ['a skin tone', 'ab👍🏽', 3, 'ab'],
  ['a flag', 'ab🇯🇵', 3, 'ab'],
  ['a combining accent', 'cafe\u0301', 4, 'caf'],
])('does not split %s', (_name, text, maxLength, expectedText) => {
  expect(truncateText(text, maxLength)).toBe(expectedText);
});

it('abbreviates at a word boundary', () => {
  expect(abbreviateText('Receipts are due within thirty days', 20)).toBe('Receipts are due…');
});
