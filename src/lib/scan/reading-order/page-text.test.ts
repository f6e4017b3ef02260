import fc from 'fast-check';

import type { RecognizedLine } from '@/services/text-recognizer';

import { composePageText } from './page-text';

const CHARACTER_WIDTH = 0.008;
const LINE_HEIGHT = 0.014;
const LINE_PITCH = 0.02;

/** Turns a picture of a page into line boxes. Three spaces in a row separate two boxes. */
function createLines(picture: string, slope = 0): RecognizedLine[] {
  return picture.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: {1,2}\S+)*/g)].map(({ 0: text, index }) => {
      const [x, y, width] = [
        index * CHARACTER_WIDTH,
        rowIndex * LINE_PITCH,
        text.length * CHARACTER_WIDTH,
      ];
      const tiltedY = y + Math.min(slope * x, slope * (x + width));
      return {
        text,
        x: x - slope * y,
        y: tiltedY,
        width,
        height: LINE_HEIGHT + Math.abs(slope) * width,
      };
    }),
  );
}

const TWO_COLUMNS = `
    Minutes of the planning meeting held on the second of March

    The budget for the next quarter   The office move is planned for
    was approved without changes      the last week of June, when the
    after a short discussion of the   lease on the current building
    travel costs.                     comes to an end.`;

const TWO_COLUMNS_TEXT = [
  'Minutes of the planning meeting held on the second of March',
  'The budget for the next quarter was approved without changes after a short discussion of the travel costs.',
  'The office move is planned for the last week of June, when the lease on the current building comes to an end.',
].join('\n\n');

describe('composePageText', () => {
  it('reads a spanning heading, then each column', () => {
    expect(composePageText(createLines(TWO_COLUMNS), 1)).toBe(TWO_COLUMNS_TEXT);
  });

  it('gives the same text for lines in any order', () => {
    const lines = createLines(TWO_COLUMNS);
    const permutations = fc.shuffledSubarray(lines, { minLength: lines.length });

    fc.assert(
      fc.property(permutations, (shuffledLines) => {
        expect(composePageText(shuffledLines, 1)).toBe(TWO_COLUMNS_TEXT);
      }),
      { seed: 1 },
    );
  });

  it.each([-0.06, 0.06])('reads a page that is tilted by a slope of %d', (slope) => {
    expect(composePageText(createLines(TWO_COLUMNS, slope), 1)).toBe(TWO_COLUMNS_TEXT);
  });

  it.each([
    {
      name: 'starts a paragraph at an indent',
      picture: `
        Submit receipts within thirty days
        of the expense.
          Hotels are reimbursed up to the
        agreed nightly rate.`,
      expected:
        'Submit receipts within thirty days of the expense.\n\nHotels are reimbursed up to the agreed nightly rate.',
    },
    {
      name: 'keeps the lines of a list',
      picture: `
        - order paper for the second floor
        - book room four for the workshop
        - call the supplier`,
      expected:
        '- order paper for the second floor\n- book room four for the workshop\n- call the supplier',
    },
    {
      name: 'joins the last line of a sentence that starts with a figure',
      picture: `
        Submit your receipts within
        30 days of the expense.`,
      expected: 'Submit your receipts within 30 days of the expense.',
    },
    {
      name: 'keeps the lines of a list of quantities',
      picture: `
        12 boxes of printer paper
        3 toner cartridges`,
      expected: '12 boxes of printer paper\n3 toner cartridges',
    },
    {
      name: 'keeps the break after a hyphen',
      picture: `
        Send the form to claim a reim-
        bursement from Finance.`,
      expected: 'Send the form to claim a reim-\nbursement from Finance.',
    },
    {
      name: 'joins wrapped Japanese lines without a space',
      picture: `
        来週の予算会議は三階の会議室で
        行います。`,
      expected: '来週の予算会議は三階の会議室で行います。',
    },
    {
      name: 'continues a sentence in the next column',
      picture: `
        The budget for the next quarter   the travel costs, which rose by
        was approved without changes by   a tenth over the year and will
        the board after a discussion of   be reviewed in June.`,
      expected:
        'The budget for the next quarter was approved without changes by the board after a discussion of the travel costs, which rose by a tenth over the year and will be reviewed in June.',
    },
    {
      name: 'reads a table row by row',
      picture: `
        Item      Count   Price
        Toner     2       48.00
        Paper             12.50`,
      expected: 'Item\tCount\tPrice\nToner\t2\t48.00\nPaper\t12.50',
    },
    {
      name: 'keeps a wrapped cell in its row',
      picture: `
        09:30   Welcome and a review of the   Room 4
                figures for last year
        11:00   Workshop                      Room 2`,
      expected:
        '09:30\tWelcome and a review of the figures for last year\tRoom 4\n11:00\tWorkshop\tRoom 2',
    },
    {
      name: 'reads two bulleted lists one after the other',
      picture: `
        For          Against
        - Cheaper    - Slower
        - Nearer     - Smaller`,
      expected: 'For\n- Cheaper\n- Nearer\n\nAgainst\n- Slower\n- Smaller',
    },
    {
      name: 'reads a sidebar after the main text',
      picture: `
        The office move is planned for the    Contacts
        last week of June, when the lease     Reception
        on the building comes to an end.      Security`,
      expected:
        'The office move is planned for the last week of June, when the lease on the building comes to an end.\n\nContacts\nReception\nSecurity',
    },
  ])('$name', ({ picture, expected }) => {
    expect(composePageText(createLines(picture), 1)).toBe(expected);
  });

  it('reads a caption between two columns after both', () => {
    const lines = createLines(`
      The budget for the next quarter   The office move is planned for
      was approved by the                        the last week of June
      board without any         The new site     when the lease on our
      changes, after a                           current building ends
      short discussion of the costs.    and the keys are handed back.`);

    expect(composePageText(lines, 1)).toMatch(
      /^The budget[^]*costs\.\s+The office[^]*back\.\s+The new site$/,
    );
  });

  it('returns no text for a page without lines', () => {
    expect(composePageText([], 0.75)).toBe('');
  });

  it('keeps every line exactly once, whatever the boxes', () => {
    const fraction = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
    const size = fraction.map((value) => value ** 3);
    const boxes = fc.array(fc.record({ x: fraction, y: fraction, width: size, height: size }), {
      maxLength: 40,
      size: 'max',
    });

    fc.assert(
      fc.property(boxes, (pageBoxes) => {
        const lines = pageBoxes.map((box, index) => ({ ...box, text: `line${index}` }));
        const words = composePageText(lines, 0.75).match(/\S+/g) ?? [];
        expect([...words].sort()).toEqual(lines.map((line) => line.text).sort());
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
