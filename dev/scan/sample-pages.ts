/** Each page is a heading and its paragraphs, with the line breaks of the printed sheet. */
const SAMPLE_PAGES = [
  [
    'Expense policy, revised',
    'Effective 1 February. Submit receipts within\n30 days of the expense.',
    "Hotels are reimbursed up to $180 a night.\nRail is preferred for trips under four hours.\nAnything above $500 needs a manager's\napproval in advance.",
    'Meals with clients are covered when the\nreceipt lists everyone who attended.',
  ],
  [
    'How to claim',
    'Fill in one claim form for each trip and attach\nthe receipts in date order.',
    'Finance pays approved claims on the last\nworking day of the month. Late claims move\nto the following month.',
    'Send questions to the Finance desk on the\nthird floor.',
  ],
  [
    'Fire drill notice',
    'The next drill is on Thursday at ten. Leave by\nthe nearest stairs and do not use the lifts.',
    'Gather in the north car park, where your floor\nwarden will check the attendance list.',
  ],
];

const PHOTO_WIDTH = 1200;
const PHOTO_HEIGHT = 1700;
const LINE_HEIGHT = 58;

/** Draws a printed sheet that lies on a desk, and returns it as a data URI. */
export function drawSamplePage(photoIndex: number): string {
  const [heading = '', ...paragraphs] = SAMPLE_PAGES[photoIndex % SAMPLE_PAGES.length] ?? [];
  const canvas = document.createElement('canvas');
  canvas.width = PHOTO_WIDTH;
  canvas.height = PHOTO_HEIGHT;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');

  context.fillStyle = '#6B7482';
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
  context.translate(122, 190);
  context.rotate(-0.012);
  context.fillStyle = '#F4F2EE';
  context.fillRect(0, 0, 940, 1330);

  context.fillStyle = '#1A1E25';
  context.font = 'bold 60px sans-serif';
  context.fillText(heading, 80, 160);
  context.font = '37px sans-serif';
  paragraphs
    .join('\n\n')
    .split('\n')
    .forEach((line, index) => context.fillText(line, 80, 280 + index * LINE_HEIGHT));
  return canvas.toDataURL('image/jpeg');
}
