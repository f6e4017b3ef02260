export interface SamplePage {
  layout: 'print' | 'whiteboard';
  /** The issuing team, printed at the foot of the text. */
  issuer?: string;
  heading: string;
  paragraphs: string[];
}

/** The text of the images in pages/. After a change, run `npx tsx dev/samples/render-pages.ts`. */
export const SAMPLE_PAGES = {
  'expense-policy-1': {
    layout: 'print',
    issuer: 'Finance',
    heading: 'Expense policy, revised',
    paragraphs: [
      'Effective 1 February. Submit receipts within 30 days of the expense.',
      "Hotels are reimbursed up to $180 a night. Rail is preferred for trips under four hours. Anything above $500 needs a manager's approval in advance.",
      'Meals away from the office are covered up to $45 a day. Alcohol, fines and seat upgrades are not reimbursed.',
      'This version replaces all earlier ones and applies to employees and contractors alike.',
    ],
  },
  'expense-policy-2': {
    layout: 'print',
    issuer: 'Finance',
    heading: 'Booking a trip',
    paragraphs: [
      'Every trip is charged to the travel budget of the department that booked it.',
      'Book flights through the travel desk at least 14 days ahead. Economy class applies to flights under six hours.',
      'Private cars are paid at 45 cents a mile. Keep a log of the date, route and purpose of each journey.',
    ],
  },
  'expense-policy-3': {
    layout: 'print',
    issuer: 'Finance',
    heading: 'Making a claim',
    paragraphs: [
      'Use form EX-12 and attach one receipt for each line. A photograph is accepted if the total and date are legible.',
      'Claims approved by the 20th are paid with that month’s salary. Late claims need a written reason.',
      'If a receipt is lost, a card statement and a signed declaration are accepted once a year.',
    ],
  },
  'roadmap-whiteboard': {
    layout: 'whiteboard',
    heading: 'Roadmap',
    paragraphs: [
      'Phase 1: pilot with two warehouses in March.',
      'Phase 2: barcode scanners for the northern region by June.',
      'Phase 3: all sites live before the October peak.',
      'Risk: Wi-Fi is weak in the loading bays.',
    ],
  },
  'negotiation-seminar-1': {
    layout: 'print',
    issuer: 'Learning and Development',
    heading: 'Negotiation seminar handout',
    paragraphs: [
      'Decide your walk-away point before the meeting, and write down your best alternative to a deal.',
      'Ask open questions first. The side that understands the other’s constraints usually shapes the agreement.',
      'Never give a concession without asking for one. Payment terms and delivery dates are often cheaper to trade than price.',
    ],
  },
  'negotiation-seminar-2': {
    layout: 'print',
    issuer: 'Learning and Development',
    heading: 'After the negotiation',
    paragraphs: [
      'Send a written summary within 24 hours, and list what remains open.',
      'Review the contract after 90 days against the promised service levels.',
      'The follow-up workshop is on 12 March in training room B. Bring one live case.',
    ],
  },
  'packaging-quote': {
    layout: 'print',
    issuer: 'Quotation Q-2291',
    heading: 'Packaging quote',
    paragraphs: [
      'Double-wall cartons, 600 x 400 mm, cost $1.12 each for orders of 5,000 or more.',
      'Recycled paper tape costs $2.40 a roll. Delivery is free above $2,000 and takes ten working days.',
      'Prices hold for 60 days. Payment is due 30 days after the invoice date.',
    ],
  },
  'remote-working': {
    layout: 'print',
    issuer: 'Human Resources',
    heading: 'Remote working guidelines',
    paragraphs: [
      'Staff may work from home up to three days a week. Tuesday is a shared office day for every team.',
      'Core hours are 10:00 to 15:00. Use the company VPN on any network outside the office.',
      'A one-off allowance of $300 covers a chair or a monitor. Working from abroad needs approval from HR.',
    ],
  },
  'label-printer': {
    layout: 'print',
    issuer: 'IT Service Desk',
    heading: 'Label printer quick guide',
    paragraphs: [
      'Load the roll with the labels facing up, and close the lid until it clicks.',
      'A flashing red light means a paper jam. Hold the feed button for five seconds to recalibrate.',
      'Clean the print head with an alcohol wipe after every third roll. For repairs, call extension 4410.',
    ],
  },
} satisfies Record<string, SamplePage>;

export type SamplePageName = keyof typeof SAMPLE_PAGES;

export const SAMPLE_PAGE_SIZE = { width: 1000, height: 1360 };

export function getPageText({ heading, paragraphs }: SamplePage): string {
  return [heading, ...paragraphs].join('\n\n');
}
