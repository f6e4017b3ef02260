import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '@/lib/limits';
import { truncateText } from '@/lib/text/length';

import type { SampleItem } from './sample-item';
import { SAMPLE_LIBRARY } from './sample-library';
import { SAMPLE_PAGES } from './sample-pages';

const BULK_ITEMS_PER_DAY = 10;

const PARAGRAPHS = Object.values(SAMPLE_PAGES).flatMap((page) => page.paragraphs);

function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
  return elements[index % elements.length] as Element;
}

/** Creates organised notes that recombine the sample library's text. */
export function createBulkItems(itemCount: number): SampleItem[] {
  return Array.from({ length: itemCount }, (_, index) => {
    const { title, body = title, organised } = getCyclicElement(SAMPLE_LIBRARY, index);
    return {
      title: `${title} ${index + 1}`,
      body: `${body}\n\n${getCyclicElement(PARAGRAPHS, index)}`,
      daysAgo: Math.floor(index / BULK_ITEMS_PER_DAY),
      organised,
    };
  });
}

/** Text at the length limits, text with no spaces, and Japanese. */
export const LONG_AND_JAPANESE_ITEMS: SampleItem[] = [
  {
    title:
      'Consolidated minutes of the cross-departmental procurement, logistics and facilities steering committee, second session',
    body: Array.from(
      { length: 120 },
      (_, index) => `${index + 1}. ${getCyclicElement(PARAGRAPHS, index)}`,
    ).join('\n\n'),
    organised: {
      summary:
        'The committee went through expense limits, trip booking, claims, the warehouse roadmap, negotiation training, packaging prices, remote working and printer maintenance. Receipts are due within 30 days, the pilot starts in March with two warehouses, carton prices hold for 60 days, and Tuesday remains the shared office day. Every open action returns to the next session with a named owner.',
      category: 'Cross-departmental steering committees',
      tags: [
        'procurement-and-logistics-2027',
        'facilities management review',
        'interdepartmental dependencies',
        'quarterly planning',
        'minutes',
      ],
    },
  },
  {
    title: 'PO-2027-000418-NORTH-WAREHOUSE-REPLACEMENT-CONVEYOR-BELT-ASSEMBLY-REVISION-C',
    body: `Tracking reference ${'0123456789ABCDEF'.repeat(12)}`,
    organised: {
      summary: 'The tracking reference for the replacement conveyor belt.',
      category: 'Purchasing',
      tags: ['orders'],
    },
  },
  {
    title: '第3四半期の予算会議の議事録',
    body: '出張費は第3四半期予算の12％を上限とする。予算案は金曜日までに経理部へ提出する。\n\n研修費を人事部へ移管するかどうかは、次回の会議で決定する。倉庫の棚卸しは月末の土曜日に実施する。',
    organised: {
      summary:
        '出張費の上限は予算の12％。予算案は金曜日までに経理部へ提出し、研修費の扱いは次回決める。',
      category: '会議',
      tags: ['予算', '出張', '棚卸し'],
    },
  },
  {
    title: '取引先への確認事項',
    body: '段ボールの納期と最小発注数量を確認する。破損品の返品はどちらが負担するのか、契約書に明記してもらう。',
    durationSec: 27,
    organised: {
      summary: '納期、最小発注数量、返品の負担を取引先に確認する。',
      category: '購買',
      tags: ['取引先', '納期'],
    },
  },
];

const noteSchema = z.object({ title: z.string(), body: z.string() });

/** Parses one `{ title, body }` object a line. */
export function parseJsonLines(text: string): SampleItem[] {
  return text.split('\n').flatMap((line, lineIndex) => {
    if (line.trim() === '') return [];
    try {
      const { title, body } = noteSchema.parse(JSON.parse(line.trim()));
      return [{ title: truncateText(title, MAX_TITLE_LENGTH), body }];
    } catch {
      throw new Error(`Line ${lineIndex + 1} is not a JSON object with a title and a body`);
    }
  });
}
