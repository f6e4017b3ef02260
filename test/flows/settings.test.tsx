import { act, screen } from '@testing-library/react-native';

import { EMPTY_WORK_PROFILE, readWorkProfile, saveWorkProfile } from '@/lib/profile/work-profile';
import { libraryChanged } from '@/store/lifecycle-slice';
import { questionAnswered } from '@/store/quota/quota-thunks';

import { advanceTime, waitForScreen } from '../advance-time';
import { createTestServices } from '../create-test-services';
import { renderApp } from '../render-app';

const ONBOARDING_TITLE = 'What you save stays on this phone';
const EMPTY_HOME = 'Nothing saved yet — scan a document or record a memo.';

afterEach(() => jest.restoreAllMocks());

describe('onboarding', () => {
  const FIRST_RUN = { settings: { onboarded: false } };

  it('is shown on the first run only', async () => {
    const { pressInOrder, view, services } = await renderApp(FIRST_RUN);
    await pressInOrder('Continue', 'Skip');
    expect(screen.getByText('AI features available')).toBeOnTheScreen();
    await pressInOrder('Start using Sheaf');
    view.unmount();

    await renderApp({ services });

    expect(screen.getByText(EMPTY_HOME)).toBeOnTheScreen();
  });

  it('saves the work profile on Continue', async () => {
    const { pressInOrder, fill, library } = await renderApp(FIRST_RUN);
    await pressInOrder('Continue');
    await fill('Department', ' Purchasing ');

    await pressInOrder('Continue');

    expect(await readWorkProfile(library.database)).toMatchObject({ department: 'Purchasing' });
  });

  it('leaves nothing to sync when the profile is continued empty', async () => {
    const { pressInOrder, library } = await renderApp(FIRST_RUN);

    await pressInOrder('Continue', 'Continue');

    expect(await library.database.query('SELECT * FROM record_changes')).toEqual([]);
  });

  it('gives the reason and what still works when AI is unsupported', async () => {
    const services = createTestServices();
    services.localAI.availability = { isAvailable: false, reason: 'languageNotSupported' };
    const { pressInOrder } = await renderApp({ ...FIRST_RUN, services });

    await pressInOrder('Continue', 'Skip');

    expect(screen.getByText('AI features not supported on this device/language')).toBeOnTheScreen();
    expect(screen.getByText(/doesn't cover the language/)).toBeOnTheScreen();
    expect(screen.getByText('Keyword search')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('shows a saved work profile in its row', async () => {
    const { pressInOrder, fill } = await renderApp();
    await pressInOrder('Settings', /^Work profile/);
    await fill('Department', 'Purchasing');
    await fill('Role', 'Team lead');

    await pressInOrder('Save');

    expect(screen.getByText('Purchasing · Team lead')).toBeOnTheScreen();
  });

  it('keeps overlong duties whole and refuses to save them', async () => {
    const { pressInOrder, fill } = await renderApp();
    await pressInOrder('Settings', /^Work profile/);

    await fill('Duties', 'a'.repeat(1_001));

    expect(screen.getByText('Shorten this to 1,000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duties')).toHaveDisplayValue('a'.repeat(1_001));
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps duties that arrive by sync while the role is being edited', async () => {
    const { pressInOrder, fill, library, store } = await renderApp();
    await pressInOrder('Settings', /^Work profile/);
    await fill('Role', 'Team lead');
    await saveWorkProfile(library, { ...EMPTY_WORK_PROFILE, duties: 'Tenders' });
    await act(async () => store.dispatch(libraryChanged()));
    await waitForScreen();

    await pressInOrder('Save');

    expect(await readWorkProfile(library.database)).toMatchObject({
      role: 'Team lead',
      duties: 'Tenders',
    });
  });

  it('asks before leaving an edited profile', async () => {
    const { pressInOrder, fill } = await renderApp();
    await pressInOrder('Settings', /^Work profile/);
    await fill('Role', 'Team lead');

    await pressInOrder('Back', 'Keep editing');

    expect(screen.getByLabelText('Role')).toHaveDisplayValue('Team lead');
  });

  it('downloads the model on a second attempt after a failure', async () => {
    const services = createTestServices();
    services.localAI.availability = { isAvailable: false, reason: 'modelDownloadable' };
    jest.spyOn(services.localAI, 'downloadModel').mockRejectedValueOnce(new Error('offline'));
    const { pressInOrder } = await renderApp({ services });
    await pressInOrder('Settings', /^On-device AI/, 'Download model');
    expect(screen.getByText(/The download didn't finish/)).toBeOnTheScreen();

    await pressInOrder('Download model');

    expect(screen.getByText('AI features available')).toBeOnTheScreen();
  });
});

describe('a copy outside the app', () => {
  const ONLY_COPY = /This phone holds the only copy/;
  const SCAN = { title: 'Expense policy', source: 'scan' as const, pageTexts: ['Receipts'] };
  const createNotes = (length: number) => Array.from({ length }, () => ({ title: 'Note' }));

  it('moves a library to a new phone', async () => {
    const { pressInOrder, services, view } = await renderApp({ items: [SCAN] });
    await pressInOrder('Settings', /^Export everything/, 'Create export', 'Save to a folder');
    view.unmount();
    const newPhone = await renderApp();
    newPhone.services.archivePicker.pickedBytes = services.shareService.savedFiles[0]!.bytes;

    await newPhone.pressInOrder('Settings', /^Restore/, 'Choose a file', 'Restore', 'Go to Home');

    expect(screen.getByText('Expense policy')).toBeOnTheScreen();
  });

  it("is shared from an item's header", async () => {
    const { pressInOrder, services } = await renderApp({ items: [SCAN] });

    await pressInOrder(/Expense policy/, 'Share', /Markdown/);

    expect(services.shareService.sharedFiles).toMatchObject([{ name: 'Expense policy.md' }]);
  });

  it('is suggested for nine items in Settings, but not on Home', async () => {
    const { press } = await renderApp({ items: createNotes(9) });
    expect(screen.queryByText(ONLY_COPY)).toBeNull();

    await press('Settings');

    expect(screen.getByText(ONLY_COPY)).toBeOnTheScreen();
  });

  it('is suggested for ten items on Home, until that is dismissed', async () => {
    const { press, services, view } = await renderApp({ items: createNotes(10) });
    expect(screen.getByText(ONLY_COPY)).toBeOnTheScreen();

    await press('Dismiss');
    view.unmount();
    await renderApp({ services });

    expect(screen.queryByText(ONLY_COPY)).toBeNull();
  });
});

describe('Delete all data', () => {
  async function openDeletion(services = createTestServices()) {
    const app = await renderApp({ services, items: [{ title: 'Budget', pageTexts: ['Page'] }] });
    await app.pressInOrder('Settings', 'Delete all data');
    return {
      ...app,
      async confirmDeletion() {
        await app.fill('Type “DELETE” to confirm', 'delete ');
        await app.press('Delete everything');
        await advanceTime();
      },
    };
  }

  it('is disabled until the word is typed', async () => {
    const { fill } = await openDeletion();

    await fill('Type “DELETE” to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('returns to onboarding and then to an empty library', async () => {
    const { confirmDeletion, pressInOrder, services } = await openDeletion();

    await confirmDeletion();

    expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
    await pressInOrder('Continue', 'Skip', 'Start using Sheaf');
    expect(screen.getByText(EMPTY_HOME)).toBeOnTheScreen();
    expect(services.fileStore.files.size).toBe(0);
  });

  it("keeps the subscription and today's quota", async () => {
    const { confirmDeletion, services, store } = await openDeletion();
    await act(async () => {
      store.dispatch(questionAnswered());
      await services.billing.approvePendingPurchase();
    });
    await advanceTime();
    services.billing.outcome = 'time out';

    await confirmDeletion();

    const readStoredSlice = (name: string) => JSON.parse(services.keyValueStore.values.get(name)!);
    expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
    expect(readStoredSlice('quota')).toMatchObject({ used: 1 });
    expect(readStoredSlice('entitlement')).toMatchObject({ isPremium: true });
  });

  it('rejects a write from work that began before it', async () => {
    const { confirmDeletion, library } = await openDeletion();

    await confirmDeletion();

    const lateWrite = library.database.run(
      "INSERT INTO chat_messages (id, role, text, created_at) VALUES ('1', 'assistant', 'Late', 1)",
    );
    await expect(lateWrite).rejects.toThrow(/closed/);
  });
});
