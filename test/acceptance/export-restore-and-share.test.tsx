import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../render-app';

const ONLY_COPY = /This phone holds the only copy/;
const SCAN = { title: 'Expense policy', source: 'scan' as const, pageTexts: ['Receipts'] };

async function launchApp(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  return {
    ...app,
    async pressButtons(...names: (string | RegExp)[]) {
      for (const name of names) {
        await app.user.press(screen.getAllByRole('button', { name }).at(-1)!);
        await advanceTime(0);
        await advanceTime();
      }
    },
  };
}

function createNotes(count: number) {
  return Array.from({ length: count }, (_value, index) => ({ title: `Note ${index}` }));
}

it('moves a library to a new phone', async () => {
  const oldPhone = await launchApp({ items: [SCAN] });
  await oldPhone.pressButtons('Settings', /Export everything/, 'Create export', 'Save to a folder');
  oldPhone.view.unmount();
  const newPhone = await launchApp({});
  newPhone.services.archivePicker.pickedBytes = oldPhone.services.shareService.savedFiles[0]!.bytes;

  await newPhone.pressButtons('Settings', /Restore from export/, 'Choose a file');
  await newPhone.pressButtons('Restore', 'Go to Home');

  expect(screen.getByText('Expense policy')).toBeOnTheScreen();
});

it('shares an item’s text from its header', async () => {
  const { pressButtons, services } = await launchApp({ items: [SCAN] });

  await pressButtons(/Expense policy/, 'Share', /Markdown/);

  expect(services.shareService.sharedFiles).toMatchObject([{ name: 'Expense policy.md' }]);
});

it('says that nine items are the only copy in Settings, but not on Home', async () => {
  const { pressButtons } = await launchApp({ items: createNotes(9) });
  expect(screen.queryByText(ONLY_COPY)).not.toBeOnTheScreen();

  await pressButtons('Settings');

  expect(screen.getByText(ONLY_COPY)).toBeOnTheScreen();
});

it('says on Home that ten items are the only copy, until that is dismissed', async () => {
  const { pressButtons, services, view } = await launchApp({ items: createNotes(10) });
  expect(screen.getByText(ONLY_COPY)).toBeOnTheScreen();

  await pressButtons('Dismiss');
  view.unmount();
  await launchApp({ services });

  expect(screen.queryByText(ONLY_COPY)).not.toBeOnTheScreen();
});
