import type { SampleItem } from '../../../dev/samples/sample-item';
import type { Scene } from '../scene';

const ITEMS_IN_EACH_STATE: SampleItem[] = [
  { title: 'Door codes', body: 'The loading bay code changes on Mondays.', isPinned: true },
  { title: 'Door codes', body: 'The loading bay code changes on the first of the month.' },
  { title: 'Corridor memo', body: '', durationSec: 12 },
  { title: 'Roadmap whiteboard', pageNames: ['roadmap-whiteboard'] },
];

export const scenes: Scene[] = [
  {
    name: 'item-states',
    choices: { Embedder: 'not ready' },
    async run({ page, press, addItems, runSql, refreshLibrary, takeShot, waitForText }) {
      await addItems(ITEMS_IN_EACH_STATE);
      await runSql(`UPDATE pages SET image_path = 'media/missing.jpg'`);
      await runSql(`UPDATE items SET conflict_of_id = (SELECT id FROM items WHERE is_pinned)
         WHERE source = 'manual' AND NOT is_pinned`);
      await refreshLibrary();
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
      await page.getByLabel('Open page 1').scrollIntoViewIfNeeded();
      await waitForText('Missing');
      await takeShot('missing-page');
      await press('Open page 1');
      await waitForText('no longer on this phone');
      await takeShot('missing-page-viewer');
      await press('Close');
      await runSql(`DELETE FROM items WHERE source = 'scan'`);
      await refreshLibrary();
      await waitForText('This item was deleted');
      await takeShot('deleted');
    },
  },
  {
    name: 'drafts',
    async run({ page, press, fill, runSql, takeShot, waitForText }) {
      for (const text of ['Order toner', 'Book room 4', 'Call the courier', 'Renew badges']) {
        await press('New note');
        await fill('Text', text);
        await press('Close');
        await press('Keep draft');
      }
      await page
        .getByText('Show all 4 drafts')
        .evaluate((label) => label.scrollIntoView({ block: 'center' }));
      await takeShot('collapsed');
      await runSql('DELETE FROM drafts');
      await press(/^Book room 4/);
      await waitForText('This draft is gone');
      await takeShot('missing');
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
  {
    name: 'crash',
    expectedConsoleOutput: /Element type is invalid|React.jsx: type is invalid/,
    async run({ addItems, runSql, refreshLibrary, waitForText, takeShot }) {
      await addItems([{ title: 'Budget', body: 'Travel is capped.' }]);
      // No icon exists for this source, so the item's row throws while it renders.
      await runSql('PRAGMA ignore_check_constraints = ON');
      await runSql(`UPDATE items SET source = 'unknown'`);
      await refreshLibrary();
      await waitForText('Something went wrong');
      await takeShot();
    },
  },
];
