import { createLabel, deleteLabel, mergeLabel, renameLabel } from '@/lib/labels/edit-labels';
import { listLabels } from '@/lib/labels/list-labels';
import type { LabelKind } from '@/lib/labels/label';

import {
  createTestLibrary,
  runQueuedJobs,
  type TestLibrary,
} from '../../../test/create-test-library';
import { listHits, listHitTitles, sliceRanges } from '../../../test/list-search-hits';
import { seedItem } from '../../../test/seed-item';
import { searchItems } from './search-items';

let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
});

/** Saves an item that the fake model files under Meetings, with the tags planning and q3. */
async function seedOrganisedItem(title: string, body = 'Travel is capped.') {
  await seedItem(library, { title, body });
  await runQueuedJobs(library);
}

async function getLabelId(kind: LabelKind, name: string) {
  const labels = await listLabels(library.database, kind);
  return labels.find((label) => label.name === name)!.id;
}

describe('ranking', () => {
  it('puts a title match before any number of body matches', async () => {
    await seedItem(library, { title: 'Budget', body: 'Other words. '.repeat(2_000) });
    await seedItem(library, { title: 'Memo', body: 'budget '.repeat(50) });

    expect(await listHitTitles(library, 'budget')).toEqual(['Budget', 'Memo']);
  });

  it.each([0, 7, 20, 23])(
    'pages through every match once, with %i in titles',
    async (titleMatchCount) => {
      for (let index = 0; index < 25; index += 1) {
        await seedItem(library, {
          title: index < titleMatchCount ? 'Budget' : 'Memo',
          body: 'Budget.',
        });
      }
      const request = { text: 'budget', mode: 'keyword', filters: {} } as const;

      const pages = [
        await searchItems(library, request, 0),
        await searchItems(library, request, 1),
      ];

      expect(pages.map((page) => [page.totalCount, page.hits.length])).toEqual([
        [25, 20],
        [25, 5],
      ]);
      expect(new Set(pages.flatMap((page) => page.hits.map((hit) => hit.item.id))).size).toBe(25);
    },
  );
});

describe('labels and summary', () => {
  beforeEach(() => seedOrganisedItem('Memo'));

  it.each(['meet', '#planning', 'summary', 'planning travel memo'])('finds by %j', async (text) => {
    expect(await listHitTitles(library, text)).toEqual(['Memo']);
  });

  it.each([
    ['Études', 'etudes'],
    ['Meet ings', 'ings'],
  ])('finds a category that was renamed to %j', async (name, text) => {
    await renameLabel(library, 'category', await getLabelId('category', 'Meetings'), name);

    expect(await listHitTitles(library, text)).toEqual(['Memo']);
  });

  it('finds a merged tag by the name of its target only', async () => {
    const target = await createLabel(library, 'tag', 'roadmap');
    await mergeLabel(library, 'tag', await getLabelId('tag', 'planning'), target.id);

    expect(await listHitTitles(library, 'roadmap')).toEqual(['Memo']);
    expect(await listHitTitles(library, 'planning')).toEqual([]);
  });

  it('does not find by a deleted tag', async () => {
    await deleteLabel(library, 'tag', await getLabelId('tag', 'planning'));

    expect(await listHitTitles(library, 'planning')).toEqual([]);
  });

  it('shows a match in the summary, with no passage', async () => {
    const [{ snippet, passage }] = await listHits(library, 'summary');

    expect(sliceRanges(snippet.text, snippet.highlights)).toEqual(['summary']);
    expect(passage).toBeNull();
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await seedItem(library, { title: 'Filed', body: 'Budget.', createdAt: 2_000 });
    await runQueuedJobs(library);
    await seedItem(library, { title: 'Old', body: 'Budget.', source: 'voice', createdAt: 1_000 });
    await seedItem(library, { title: 'New', body: 'Canteen.', source: 'voice', createdAt: 3_000 });
  });

  it('lists everything, newest first, for a blank text', async () => {
    expect(await listHitTitles(library, '  ')).toEqual(['New', 'Filed', 'Old']);
  });

  it('combines a filter with the text', async () => {
    expect(await listHitTitles(library, 'budget', { filters: { source: 'voice' } })).toEqual([
      'Old',
    ]);
  });

  it('includes the start of a date range and excludes its end', async () => {
    const filters = { createdFrom: 2_000, createdBefore: 3_000 };

    expect(await listHitTitles(library, '', { filters })).toEqual(['Filed']);
  });

  it('filters by category', async () => {
    const filters = { categoryId: await getLabelId('category', 'Meetings') };

    expect(await listHitTitles(library, '', { filters })).toEqual(['Filed']);
  });

  it('counts the items of a deleted category as uncategorised', async () => {
    const options = { filters: { categoryId: null } };
    expect(await listHitTitles(library, '', options)).toEqual(['New', 'Old']);

    await deleteLabel(library, 'category', await getLabelId('category', 'Meetings'));

    expect(await listHitTitles(library, '', options)).toEqual(['New', 'Filed', 'Old']);
  });

  it('follows a merge when filtering by tag', async () => {
    const target = await createLabel(library, 'tag', 'roadmap');
    await mergeLabel(library, 'tag', await getLabelId('tag', 'planning'), target.id);

    expect(await listHitTitles(library, '', { filters: { tagId: target.id } })).toEqual(['Filed']);
  });
});

describe('hits', () => {
  const filler = 'Nothing of interest here. '.repeat(200);

  it('highlights the title', async () => {
    await seedItem(library, { title: 'Café budget' });

    const [hit] = await listHits(library, 'cafe');

    expect(sliceRanges(hit.item.title, hit.titleHighlights)).toEqual(['Café']);
  });

  it('opens at the sentence of a match deep in the body', async () => {
    const body = `😀 ${filler}Travel is capped. ${filler}`;
    await seedItem(library, { title: 'Memo', body });

    const [{ passage, snippet }] = await listHits(library, 'capped');

    expect(sliceRanges(body, [passage!])).toEqual(['Travel is capped.']);
    expect(snippet.text).toMatch(/^…Travel is capped\. Nothing.*…$/);
  });

  it('prefers the passage that has every word', async () => {
    const body = `Travel is hard. ${filler.slice(0, 26 * 30)}The travel budget is set.`;
    await seedItem(library, { title: 'Memo', body });

    const [{ snippet }] = await listHits(library, 'budget travel');

    expect(sliceRanges(snippet.text, snippet.highlights)).toEqual(['travel', 'budget']);
  });

  it('names the page that shows a match in the body', async () => {
    const pageTexts = ['Cover sheet.', 'Hotel limits.'];
    await seedItem(library, { source: 'scan', body: pageTexts.join('\n\n'), pageTexts });

    const [hit] = await listHits(library, 'hotel');

    expect(hit).toMatchObject({ pageNumber: 2, passage: { pageIndex: null } });
  });

  it('finds scanned text that was removed from the body', async () => {
    await seedItem(library, { body: 'Mine.', pageTexts: ['Cover.', 'Mine.\nHotel limits.'] });

    const [hit] = await listHits(library, 'hotel');

    expect(hit.passage).toEqual({ pageIndex: 1, start: 6, end: 19 });
  });
});
