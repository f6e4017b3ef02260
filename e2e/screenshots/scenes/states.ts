import type { Page } from '@playwright/test';

import type { SampleItem } from '../../../dev/samples/sample-item';
import type { Scene } from '../scene';

const LIBRARY_CHANGED = { type: 'lifecycle/libraryChanged' };

const ITEMS_IN_EACH_STATE: SampleItem[] = [
  { title: 'Door codes', body: 'The loading bay code changes on Mondays.', isPinned: true },
  { title: 'Door codes', body: 'The loading bay code changes on the first of the month.' },
  { title: 'Corridor memo', body: '', durationSec: 12 },
  { title: 'Roadmap whiteboard', pageNames: ['roadmap-whiteboard'] },
];

function runSql(page: Page, sql: string): Promise<void> {
  return page.evaluate(
    (statement) => window.devSession!.getRuntime().dependencies.library.database.run(statement),
    sql,
  );
}

export const scenes: Scene[] = [
  {
    name: 'item-states',
    choices: { Embedder: 'not ready' },
    async run({ page, press, addItems, dispatch, takeShot, waitForText }) {
      await addItems(ITEMS_IN_EACH_STATE);
      await runSql(page, `UPDATE pages SET image_path = 'media/missing.jpg'`);
      await runSql(
        page,
        `UPDATE items SET conflict_of_id = (SELECT id FROM items WHERE is_pinned)
         WHERE source = 'manual' AND NOT is_pinned`,
      );
      await dispatch(LIBRARY_CHANGED);
      await waitForText('Conflict copy');
      await takeShot('home');
      await press(/^Door codes, Note, Conflict copy/);
      await waitForText('Open the other version');
      await takeShot('conflict-copy');
      await press('Back');
      await press(/^Corridor memo/);
      await waitForText('no transcript yet');
      await takeShot('no-transcript');
      await press('Back');
      await press(/^Roadmap whiteboard/);
      await waitForText('Missing');
      await takeShot('missing-page');
      await press('Open page 1');
      await waitForText('no longer on this phone');
      await takeShot('missing-page-viewer');
      await press('Close');
      await runSql(page, `DELETE FROM items WHERE source = 'scan'`);
      await dispatch(LIBRARY_CHANGED);
      await waitForText('This item was deleted');
      await takeShot('deleted');
    },
  },
  {
    name: 'premium',
    hasSampleLibrary: true,
    settings: { isOnlyCopyNoticeDismissed: true },
    async run({ press, takeShot }) {
      await press(/^Ad: /);
      await press('Buy Premium');
      await press('Done');
      await takeShot('home');
    },
  },
  {
    name: 'queries',
    async run({ page, press, takeShot, waitForText }) {
      await waitForText('Nothing saved yet');
      await page.evaluate(() => {
        const { database } = window.devSession!.getRuntime().dependencies.library;
        database.query = () =>
          new Promise((_resolve, reject) => window.addEventListener('failQueries', reject));
      });
      await press('Organise');
      await page.getByLabel('Loading').waitFor();
      await takeShot('loading');
      await page.evaluate(() => window.dispatchEvent(new Event('failQueries')));
      await waitForText("This didn't load");
      await takeShot('load-error');
    },
  },
  { name: 'startup-error', choices: { Database: 'fails to open' } },
];
