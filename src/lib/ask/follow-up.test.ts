import { isFollowUp } from './follow-up';

it.each(['and the hotel?', 'When is it due?', 'Who approved that?', 'Why?', 'それはいつですか'])(
  'treats %j as a follow-up',
  (question) => expect(isFollowUp(question)).toBe(true),
);

it.each([
  'When is the fire drill?',
  'What is due this week?',
  'How do I reach IT?',
  'Android rollout?',
])('treats %j as a new subject', (question) => expect(isFollowUp(question)).toBe(false));
