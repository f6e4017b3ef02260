import type { SampleItem } from './sample-item';

/** Five weeks of a purchasing team lead's papers, newest first. */
export const SAMPLE_LIBRARY: SampleItem[] = [
  {
    title: 'Budget review follow-ups',
    body: 'Notes from the budget review. Travel is capped at twelve percent of the third-quarter budget. I need to send Finance the draft by Friday, and check whether the training line stays with us or moves to HR.',
    durationSec: 134,
    time: '09:32',
    organised: {
      summary:
        'Travel is capped at 12% of the Q3 budget. The draft goes to Finance by Friday, and the training line still needs an owner.',
      category: 'Meetings',
      tags: ['budget', 'travel', 'q3'],
    },
  },
  {
    title: 'Expense policy, revised',
    pageNames: ['expense-policy-1', 'expense-policy-2', 'expense-policy-3'],
    time: '08:50',
    organised: {
      summary:
        'Receipts are due within 30 days. Hotels up to $180 a night and meals up to $45 a day are reimbursed, and anything above $500 needs approval first.',
      category: 'Policies',
      tags: ['expenses', 'travel', 'receipts'],
    },
  },
  {
    title: 'Roadmap whiteboard',
    pageNames: ['roadmap-whiteboard'],
    daysAgo: 1,
    time: '15:10',
    organised: {
      summary:
        'Three launch phases, pilot with two warehouses in March and all sites by October. Weak Wi-Fi in the loading bays is the main risk.',
      category: 'Meetings',
      tags: ['roadmap', 'warehouse'],
    },
  },
  {
    title: 'Supplier call questions',
    body: 'Ask about lead times for cartons in the October peak.\nIs the minimum order still 5,000 units?\nWho owns returns when a pallet arrives damaged?\nCan payment terms move from 30 to 45 days?',
    daysAgo: 3,
    time: '11:05',
    organised: {
      summary: 'Lead times, minimum order, who owns returns, and longer payment terms.',
      category: 'Purchasing',
      tags: ['suppliers', 'packaging'],
    },
  },
  {
    title: 'Try a shorter stand-up',
    body: 'Idea from the train. Cut the stand-up to ten minutes and only talk about what is blocked. Status updates can go on the board beforehand. Try it for two weeks, then let the team vote.',
    durationSec: 41,
    daysAgo: 4,
    time: '08:12',
    organised: {
      summary: 'Limit the stand-up to ten minutes on blockers for a two-week trial, then vote.',
      category: 'Ideas',
      tags: ['team', 'stand-up'],
    },
  },
  {
    title: 'Packaging quote',
    pageNames: ['packaging-quote'],
    daysAgo: 6,
    time: '14:20',
    organised: {
      summary:
        'Cartons cost $1.12 each from 5,000 units, with free delivery above $2,000. Prices hold for 60 days.',
      category: 'Purchasing',
      tags: ['packaging', 'suppliers', 'prices'],
    },
  },
  {
    title: 'Operations weekly',
    body: 'On-time delivery was 94 percent, up two points.\n\nThe stocktake moves to the last Saturday of the month. Logistics will hire four temporary pickers for it.\n\nActions\n- Purchasing renews the forklift lease before it ends on the 28th.\n- IT surveys the Wi-Fi in the loading bays.',
    daysAgo: 8,
    time: '10:00',
    organised: {
      summary:
        'On-time delivery rose to 94%. The stocktake moves to the last Saturday, and the forklift lease must be renewed by the 28th.',
      category: 'Meetings',
      tags: ['warehouse', 'stocktake'],
    },
  },
  {
    title: 'Negotiation seminar handout',
    pageNames: ['negotiation-seminar-1', 'negotiation-seminar-2'],
    daysAgo: 11,
    time: '16:45',
    organised: {
      summary:
        'Set a walk-away point, trade every concession and confirm in writing within a day. The follow-up workshop is on 12 March.',
      category: 'Training',
      tags: ['negotiation', 'suppliers'],
    },
  },
  {
    title: 'After the warehouse visit',
    body: 'Just left the north warehouse. Damaged cartons are mostly from the bottom layer of each pallet, so the single-wall boxes are too weak. The site manager wants a trial of double-wall cartons on aisle six. Get two more quotes before we decide.',
    durationSec: 72,
    daysAgo: 14,
    time: '17:25',
    organised: {
      summary:
        'Single-wall cartons collapse at the bottom of pallets. Trial double-wall ones on aisle six and get two more quotes.',
      category: 'Purchasing',
      tags: ['packaging', 'warehouse'],
    },
  },
  {
    title: 'Remote working guidelines',
    pageNames: ['remote-working'],
    daysAgo: 18,
    time: '09:15',
    organised: {
      summary:
        'Up to three days a week at home, with Tuesdays in the office and core hours from 10:00 to 15:00. A $300 allowance covers equipment.',
      category: 'Policies',
      tags: ['remote work', 'hr'],
    },
  },
  {
    title: 'Offsite planning',
    body: 'One day in May, somewhere we can reach by train. There is no budget yet for travel, ask in March.\n\nMorning: what slowed us down this year. Afternoon: a supplier scorecard that everyone can explain.',
    daysAgo: 21,
    time: '13:40',
    organised: {
      summary: 'A one-day team offsite in May, reachable by train. Ask for the budget in March.',
      category: 'Ideas',
      tags: ['team', 'travel', 'budget'],
    },
  },
  {
    title: 'One-to-one with the director',
    body: 'The director wants a second source for every critical part by September. The junior buyer role is approved, and interviews can start next month. I should present the supplier scorecard at the third-quarter review.',
    durationSec: 58,
    daysAgo: 25,
    time: '12:05',
    organised: {
      summary:
        'Find a second source for critical parts by September. The junior buyer role is approved.',
      category: 'Meetings',
      tags: ['hiring', 'suppliers', 'q3'],
    },
  },
  {
    title: 'Label printer quick guide',
    pageNames: ['label-printer'],
    daysAgo: 30,
    time: '10:30',
    organised: {
      summary:
        'How to load the roll, clear a jam and clean the print head. Repairs are on extension 4410.',
      category: 'Training',
      tags: ['equipment', 'warehouse'],
    },
  },
  {
    title: 'Year-end ordering deadlines',
    body: 'Purchase orders above $10,000 need two signatures and three quotes.\nThe last day to raise an order in this financial year is 20 March.\nGoods must be received by 31 March to count against this year.',
    daysAgo: 36,
    time: '15:55',
    organised: {
      summary:
        'Raise orders by 20 March and receive goods by 31 March. Orders above $10,000 need two signatures and three quotes.',
      category: 'Policies',
      tags: ['deadlines', 'budget'],
    },
  },
];
