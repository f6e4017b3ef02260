import fc from 'fast-check';

import { formatRecoveryCode, parseRecoveryCode } from './recovery-code';

const KEY = Uint8Array.from({ length: 32 }, (_value, index) => index);
const CODE = formatRecoveryCode(KEY);

describe('recovery codes', () => {
  it('keeps the code of a key the same in every release', () => {
    expect(CODE).toBe('000G 40R4 0M30 E209 185G R38E 1W81 24GK 2GAH C5RR 34D1 P70X 3RFP 63ED');
  });

  it('returns any key from its code', () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), (key) => {
        expect(parseRecoveryCode(formatRecoveryCode(key))).toEqual(key);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['in lower case', CODE.toLowerCase()],
    ['without spaces', CODE.replaceAll(' ', '')],
    ['with dashes and line breaks', `\n${CODE.replaceAll(' ', ' –\r\n')}.`],
    ['with O for 0 and l for 1', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
    ['with I for 1', CODE.replaceAll('1', 'I')],
    [
      'in full-width characters',
      CODE.replace(/\w/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0)),
    ],
  ])('accepts a code typed %s', (_description, input) => {
    expect(parseRecoveryCode(input)).toEqual(KEY);
  });

  it.each([
    ['codeTooShort', ''],
    ['codeTooShort', CODE.slice(0, -1)],
    ['codeTooLong', `${CODE}7`],
    ['codeMistyped', `Ж${CODE.slice(1)}`],
  ])('reports %s for "%s"', (code, input) => {
    expect(() => parseRecoveryCode(input)).toThrow(expect.objectContaining({ code }));
  });

  it('detects one wrong character at every position', () => {
    const characters = [...CODE.replaceAll(' ', '')];
    for (const [index, character] of characters.entries()) {
      const input = characters.with(index, character === 'A' ? 'B' : 'A').join('');
      expect(() => parseRecoveryCode(input)).toThrow('checksum');
    }
  });
});
