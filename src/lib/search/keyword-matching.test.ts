import fc from 'fast-check';

import { createTestLibrary } from '../../../test/create-test-library';
import { listHits, sliceRanges } from '../../../test/list-search-hits';
import { seedItem } from '../../../test/seed-item';

async function searchBody(body: string, query: string) {
  const library = await createTestLibrary();
  await seedItem(library, { title: '※', body });
  return listHits(library, query);
}

type MatchCase = [body: string, query: string, expectedHighlights: string[]];

const MATCHES: Record<string, MatchCase[]> = {
  'case, accents and widths': [
    ['Budget review', 'budg', ['Budget']],
    ['Menu du café', 'CAFE', ['café']],
    ['Menu du cafe\u0301', 'café', ['cafe\u0301']],
    ['Réunion à Łódź', 're\u0301union lodz', ['Réunion', 'Łódź']],
    ['Hauptstraße 5, Tromsø', 'hauptstrasse tromso', ['Hauptstraße', 'Tromsø']],
    ['İstanbul Iğdır', 'istanbul igdir', ['İstanbul', 'Iğdır']],
    ['ΟΔΟΣ Ёлка', 'οδός елка', ['ΟΔΟΣ', 'Ёлка']],
    ['ＵＳＢ　１０本 ﾌﾟﾘﾝﾀｰ', 'usb 10 プリンター', ['ＵＳＢ', '１０', 'ﾌﾟﾘﾝﾀｰ']],
    ['Ofﬁce ﬂoor plan', 'office floor', ['Ofﬁce', 'ﬂoor']],
    ['😀 bud\u200Bget re\u00ADview', 'budget review', ['bud\u200Bget', 're\u00ADview']],
    ['Done ✅', '✅', ['✅']],
  ],
  'unspaced scripts': [
    ['来週の予算会議は三階です', '予算会議', ['予算会議']],
    ['来週の予算会議は三階です', '階', ['階']],
    ['来週の予算会議は三階です', 'す', ['す']],
    ['予算会\r\n議', '会議', ['会\r\n議']],
    ['第3会議室です', '3会議', ['3会議']],
    ['型号：AB120，数量：35。', 'AB120 35', ['AB120', '35']],
    ['Wi-Fiのパスワード', 'wifiパスワード', ['Wi-Fi', 'パスワード']],
    ['𠮷野家で昼食', '𠮷', ['𠮷']],
    ['다음 주 예산회의를', '예산'.normalize('NFD'), ['예산']],
    ['ประชุมงบประมาณวันจันทร์', 'งบประมาณ', ['งบประมาณ']],
  ],
  'codes, amounts and addresses': [
    ['C++ style guide', 'c++', ['C++']],
    ['C# onboarding', 'C#', ['C#']],
    ['Toner TN-2420', 'tn2420', ['TN-2420']],
    ['Toner TN-2420', '2420', ['2420']],
    ['Toner TN‑2420', 'TN-2420', ['TN‑2420']],
    ['Toner TN 2420', 'tn2420', ['TN 2420']],
    ['Drum DR2421', 'dr-2421', ['DR2421']],
    ['Call 020-7946-0958', '02079460958', ['020-7946-0958']],
    ['Call 02079460958', '020-7946-0958', ['02079460958']],
    ['Total 7,50', '7.50', ['7,50']],
    ['Price 1,250.00', '1250', ['1,250.00']],
    ['Price 1,250.00', '1,2', ['1,250.00']],
    ['Price 1.250,00 €', '1,250.00', ['1.250,00']],
    ['Price 1\u202F250 €', '1250', ['1\u202F250']],
    ['Price 1250', '1,250', ['1250']],
    ['Due 12.03.2027', '2027', ['2027']],
    ['Due 12.03.2027', '12/03/2027', ['12.03.2027']],
    ['Write to help-desk@example.com', 'help-desk@example.com', ['help-desk@example.com']],
    ['Write to help-desk@example.com', 'help-desk', ['help-desk']],
    ['Write to help-desk@example.com', 'example.com', ['example.com']],
    ['Don’t forget', "don't", ['Don’t']],
    ['Don’t forget', 'dont', ['Don’t']],
  ],
  'words split across lines': [
    ['reim-\nbursement', 'reimbursement', ['reim-\nbursement']],
    ['reim-\rbursement', 'reimbursement', ['reim-\rbursement']],
    ['reim- \r\n bursement', 'reimbursement', ['reim- \r\n bursement']],
    ['reim\u00AD\nbursement', 'reimbursement', ['reim\u00AD\nbursement']],
    ['a follow-\nup visit', 'follow-up', ['follow-\nup']],
    ['a follow-\nup visit', 'up', ['up']],
    ['for reim-\nbursement today', '"for reimbursement today"', ['for reim-\nbursement today']],
  ],
  phrases: [
    ['The budget review', '"budget review"', ['budget review']],
    ['The budget review', '“budget review”', ['budget review']],
    ['The budget review', '"budget rev', ['budget review']],
    ['A monitor of 27 inches', '27" monitor', ['monitor', '27']],
  ],
};

describe.each(Object.entries(MATCHES))('%s', (_kind, cases) => {
  it.each(cases)('finds %j by %j', async (body, query, expectedHighlights) => {
    const [hit] = await searchBody(body, query);

    expect(sliceRanges(hit.snippet.text, hit.snippet.highlights)).toEqual(
      expectedHighlights.map((text) => text.replace(/\s+/g, ' ')),
    );
  });
});

it.each([
  ['来週の予算会議は三階です', '会計'],
  ['地域と社会。計画は未定', '会計'],
  ['カス', 'ガス'],
  ['Canteen menu', 'C++'],
  ['C# onboarding', 'C++'],
  ['Total 17,50', '7,50'],
  ['Room 7, 50 seats', '7,50'],
  ['Allow 3-5 days', '35'],
  ['A 4-day week', 'a4'],
  ['The budget review', '"review budget"'],
  ['The budget review', '‘review budget’'],
  ['The budget review', '"budget rev"'],
  ['The budget review', 'budget canteen'],
  ['The budget review', 'budget OR'],
  ['The budget review', 'text: budget'],
  ['The budget review', '*'],
  ['The budget review', '"'],
  ['The budget review', '""'],
  ['The budget review', 'NEAR('],
])('does not find %j by %j', async (body, query) => {
  expect(await searchBody(body, query)).toEqual([]);
});

const arbitraryText = fc
  .array(
    fc.oneof(
      fc.constantFrom(
        ...'"\'“”*^-+#.,:()\\\n\r\0 §¦予算ｶﾞﬁß1a',
        ' OR ',
        '\uD83D',
        '\u0301',
        '\u00AD',
      ),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
    { maxLength: 12 },
  )
  .map((parts) => parts.join(''));

it('accepts any query, and keeps highlights inside the snippet', async () => {
  const library = await createTestLibrary();
  await fc.assert(
    fc.asyncProperty(arbitraryText, async (text) => {
      await seedItem(library, { body: `x ${text}` });

      for (const { snippet } of await listHits(library, text)) {
        const invalidRanges = snippet.highlights.filter(
          ({ start, end }) => start < 0 || start > end || end > snippet.text.length,
        );
        expect(invalidRanges).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('finds an item by its own text', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryText, async (text) => {
      expect(await searchBody(`budget ${text}`, `budget ${text}`)).toHaveLength(1);
    }),
    { seed: 2, numRuns: 150 },
  );
});

it('finds an item by a pasted page of its text', async () => {
  const text = Array.from({ length: 2_000 }, (_, index) => `${index}x`).join(' ');

  expect(await searchBody(text, text)).toHaveLength(1);
});
