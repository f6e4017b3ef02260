import { screen } from '@testing-library/react-native';

import { renderApp } from '../render-app';

const ONLY_COPY = /This phone holds the only copy/;
const SCAN = { title: 'Expense policy', source: 'scan' as const, pageTexts: ['Receipts'] };

function createNotes(count: number) {
  return Array.from({ length: count }, (_value, index) => ({ title: `Note ${index}` }));
}

it('moves a library to a new phone', async () => {
  const oldPhone = await renderApp({ items: [SCAN] });
  await oldPhone.press('Settings');
  await oldPhone.press(/Export everything/);
  await oldPhone.press('Create export');
  await oldPhone.press('Save to a folder');
  oldPhone.view.unmount();
  const newPhone = await renderApp({});
  newPhone.services.archivePicker.pickedBytes = oldPhone.services.shareService.savedFiles[0]!.bytes;

  await newPhone.press('Settings');
  await newPhone.press(/Restore from export/);
  await newPhone.press('Choose a file');
  await newPhone.press('Restore');
  await newPhone.press('Go to Home');

  expect(screen.getByText('Expense policy')).toBeOnTheScreen();
});

it('shares an item’s text from its header', async () => {
  const { press, services } = await renderApp({ items: [SCAN] });

  await press(/Expense policy/);
  await press('Share');
  await press(/Markdown/);

  expect(services.shareService.sharedFiles).toMatchObject([{ name: 'Expense policy.md' }]);
});

it('says that nine items are the only copy in Settings, but not on Home', async () => {
  const { press } = await renderApp({ items: createNotes(9) });
  expect(screen.queryByText(ONLY_COPY)).not.toBeOnTheScreen();

  await press('Settings');

  expect(screen.getByText(ONLY_COPY)).toBeOnTheScreen();
});

it('says on Home that ten items are the only copy, until that is dismissed', async () => {
  const { press, services, view } = await renderApp({ items: createNotes(10) });
  expect(screen.getByText(ONLY_COPY)).toBeOnTheScreen();

  await press('Dismiss');
  view.unmount();
  await renderApp({ services });

  expect(screen.queryByText(ONLY_COPY)).not.toBeOnTheScreen();
});
