import { extractAnswer } from './extract-answer';

const passages = [
  { number: 1, title: 'Stand-up', text: 'Cut the stand-up to ten minutes.' },
  {
    number: 2,
    title: 'Expense policy',
    text: 'Submit receipts within 30 days. Hotels are reimbursed up\nto $180 a night.',
  },
];

describe('extractAnswer', () => {
  it('answers with the matching sentence and cites its passage', () => {
    expect(extractAnswer({ passages, question: 'How much can I spend on a hotel?' })).toEqual({
      found: true,
      answer: 'Hotels are reimbursed up to $180 a night.',
      sources: [2],
    });
  });

  it('finds nothing when no sentence shares the words of the question', () => {
    expect(extractAnswer({ passages, question: 'When is the fire drill?' })).toEqual({
      found: false,
      answer: '',
      sources: [],
    });
  });

  it('answers a question about a title from the item with that title', () => {
    const question = 'What are the main points of “Expense policy”?';

    expect(extractAnswer({ passages, question }).sources).toEqual([2]);
  });

  it('takes the topic of the previous question when the question has none', () => {
    const prompt = { passages, previousQuestion: 'Which receipts?', question: 'And when?' };

    expect(extractAnswer(prompt).answer).toBe('Submit receipts within 30 days.');
  });
});
