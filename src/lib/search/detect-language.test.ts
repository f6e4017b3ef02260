import { detectLanguage } from './detect-language';

it.each([
  ['en', 'The budget review with the 東京 office'],
  ['ja', '来週の予算会議'],
  ['ja', 'ﾌﾟﾘﾝﾀｰ'],
  ['zh', '下周的预算会议'],
  ['ko', '예산 회의'.normalize('NFD')],
  ['ko', '예산 會議 일정'],
  ['ru', 'Обзор бюджета ・ пятница'],
  ['el', 'Προϋπολογισμός για το Москва'],
  ['th', 'ประชุมงบประมาณ 東京'],
])('returns %s for %j', (expectedLanguage, text) => {
  expect(detectLanguage(text)).toBe(expectedLanguage);
});
