import { deriveTitle } from './derive-title';

it.each([
  ['the first line', 'Expense policy\nReceipts are due.', 'Expense policy'],
  ['a line after marks and numbers', '\r\n---\r\n12\r\nFire drill', 'Fire drill'],
  ['a heading without its marker', '## Agenda', 'Agenda'],
  ['a Japanese line', '予算会議\n三階', '予算会議'],
  [
    'the first sentence of a long line',
    `Notes from the budget review. ${'Travel is capped '.repeat(5)}`,
    'Notes from the budget review',
  ],
  ['nothing from text without words', '123\n***', null],
])('takes %s', (_name, body, expectedTitle) => {
  expect(deriveTitle(body)).toBe(expectedTitle);
});
