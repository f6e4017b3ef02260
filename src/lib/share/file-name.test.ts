import fc from 'fast-check';

import { toSafeFileName } from './file-name';

it.each([
  ['Budget review', 'Budget review'],
  ['Q3/Q4: plan?', 'Q3 Q4 plan'],
  ['../../secrets', 'secrets'],
  ['50% off #1', '50 off 1'],
  ['Minutes...', 'Minutes'],
  ['CON', 'CON_'],
  ['aux.notes', 'aux_.notes'],
  ['Contract', 'Contract'],
  ['会議メモ 📎', '会議メモ 📎'],
  ['invoice\u202Efdp', 'invoicefdp'],
  ['???', 'Sheaf'],
])('turns the title %j into %j', (title, expectedName) => {
  expect(toSafeFileName(title)).toBe(expectedName);
});

it('cuts a long title at a whole character within 200 bytes', () => {
  expect(toSafeFileName('会'.repeat(120))).toBe('会'.repeat(66));
});

it('returns a name that survives a file URI for any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), (title) => {
      const name = toSafeFileName(title);

      expect(decodeURIComponent(new URL(`file:///${name}.md`).pathname)).toBe(`/${name}.md`);
    }),
    { seed: 7 },
  );
});
