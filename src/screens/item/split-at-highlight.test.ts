import { splitAtHighlight } from './split-at-highlight';

function getTextFromHighlightBlock(text, word) {
  const [, [block]] = splitAtHighlight(text, text.indexOf(word));
  return text.slice(block.start, block.end);
}

it('starts a block at the highlighted line of a list of short lines', () => {
  const text = `${'pens\n'.repeat(30)}blue toner`;
  expect(getTextFromHighlightBlock(text, 'toner')).toBe('blue toner');
});

it('keeps a short paragraph in one block', () => {
  const text = 'Call the supplier. Order toner.';
  expect(getTextFromHighlightBlock(text, 'toner')).toBe(text);
});

it('starts a block at the highlighted sentence of a long paragraph', () => {
  const text = `${'Call the supplier. '.repeat(30)}Order toner.`;
  expect(getTextFromHighlightBlock(text, 'toner')).toBe('Order toner.');
});
