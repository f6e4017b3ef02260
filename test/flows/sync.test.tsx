import { screen } from '@testing-library/react-native';

import { readRecoveryCode } from '@/lib/sync/cloud-copy';

import { addDamagedObject, addNewerObject } from '../../dev/sync/cloud-faults';
import { advanceTime } from '../advance-time';
import { createTestServices } from '../create-test-services';
import { createSyncServices, type MemoryCloud } from '../fakes/sync-fakes';
import { renderApp } from '../render-app';
import { seedItem } from '../seed-item';
import { setUpCloudCopy } from '../sync-device';

const CODE_PATTERN = /^(\w{4} ){13}\w{4}$/;
const CHANGE_DELAY_MS = 5_000;

/** Launches an app that has synced one item, and opens Settings. */
async function launchSyncedApp() {
  const cloud: MemoryCloud = new Map();
  const services = createTestServices(cloud);
  const recoveryCode = await setUpCloudCopy(services);
  const app = await renderApp({
    services,
    items: [{ title: 'Budget' }],
    settings: { syncEnabled: true },
  });
  await app.press('Settings');
  return { ...app, cloud, recoveryCode, cloudStorage: services.cloudStorage };
}

/** Launches an app without a key on a cloud that holds a copy, and opens the join step. */
async function launchJoiningApp() {
  const cloud: MemoryCloud = new Map();
  await setUpCloudCopy(createSyncServices(cloud));
  const app = await renderApp({ services: createTestServices(cloud) });
  await app.pressInOrder('Settings', /^Cloud sync/, 'Set up sync');
  return { ...app, cloud };
}

it('offers the same recovery code when set-up is started again after Back', async () => {
  const { pressInOrder } = await renderApp();
  await pressInOrder('Settings', /^Cloud sync/, 'Set up sync');
  const firstCode: string = screen.getByText(CODE_PATTERN).props.children;

  await pressInOrder('Back', 'Set up sync');

  expect(screen.getByText(firstCode)).toBeOnTheScreen();
});

describe('joining', () => {
  it('asks before Back discards a typed code', async () => {
    const { fill, pressInOrder } = await launchJoiningApp();
    await fill('Recovery code', '5R94 C1KR');

    await pressInOrder('Back', 'Keep typing');

    expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue('5R94 C1KR');
  });

  it('returns to the start of set-up on Back', async () => {
    const { press } = await launchJoiningApp();

    await press('Back');

    expect(screen.getByRole('button', { name: 'Set up sync' })).toBeOnTheScreen();
  });

  it('stays off and names the cause when the code has a typo', async () => {
    const { press, fill, store } = await launchJoiningApp();

    await fill('Recovery code', 'A'.repeat(56));
    await press('Join and sync');

    expect(screen.getByText(/That code has a typo/)).toBeOnTheScreen();
    expect(store.getState().settings.syncEnabled).toBe(false);
  });

  it('erases the cloud copy and shows a new code when the old one is lost', async () => {
    const { pressInOrder, cloud } = await launchJoiningApp();

    await pressInOrder('I lost the code', 'Erase and start again');

    expect(cloud.size).toBe(0);
    expect(screen.getByText(CODE_PATTERN)).toBeOnTheScreen();
  });
});

describe('while sync is on', () => {
  it('shows the time of the last sync in Settings', async () => {
    await launchSyncedApp();

    await advanceTime(150_000);

    expect(screen.getByText('Encrypted · synced 2 min ago')).toBeOnTheScreen();
  });

  it('uploads a change at once when the app leaves the screen', async () => {
    const { library, changeLifecycle, cloudStorage } = await launchSyncedApp();
    await advanceTime(CHANGE_DELAY_MS);
    const writeObject = jest.spyOn(cloudStorage, 'writeObject');
    await seedItem(library);

    await changeLifecycle('background');

    expect(writeObject).toHaveBeenCalledTimes(1);
  });

  it('waits while offline and then syncs by itself', async () => {
    const { pressInOrder, cloudStorage } = await launchSyncedApp();
    cloudStorage.condition = 'offline';
    await pressInOrder(/^Cloud sync/, 'Sync now');
    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();

    cloudStorage.condition = 'online';
    await advanceTime(5_000);

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('reports damaged and newer objects, and repairs the damage', async () => {
    const { press, pressInOrder, cloudStorage } = await launchSyncedApp();
    await addDamagedObject(cloudStorage);
    await addNewerObject(cloudStorage);
    await pressInOrder(/^Cloud sync/, 'Sync now');
    expect(screen.getByText('1 damaged file was skipped')).toBeOnTheScreen();

    await press('Repair');

    expect(screen.queryByText('1 damaged file was skipped')).toBeNull();
    expect(screen.getByText('Update Sheaf')).toBeOnTheScreen();
  });
});

describe('turning off', () => {
  it('keeps the items and makes no further request', async () => {
    const { press, changeLifecycle, cloudStorage } = await launchSyncedApp();
    await press('Cloud sync', 'switch');
    const listObjects = jest.spyOn(cloudStorage, 'listObjects');

    await press('Back');
    await changeLifecycle('active');
    await advanceTime(CHANGE_DELAY_MS);

    expect(listObjects).not.toHaveBeenCalled();
    expect(screen.getByText('Budget')).toBeOnTheScreen();
  });

  it('follows a missing account, and Home says why after a relaunch too', async () => {
    const { view, services, changeLifecycle, cloudStorage } = await launchSyncedApp();
    cloudStorage.account = 'none';
    await changeLifecycle('active');
    view.unmount();

    const { store } = await renderApp({ services });

    expect(store.getState().settings.syncEnabled).toBe(false);
    expect(screen.getByText(/can't reach your iCloud account/)).toBeOnTheScreen();
  });

  it('follows an emptied cloud, which is filled again only after confirmation', async () => {
    const { press, pressInOrder, cloud } = await launchSyncedApp();
    cloud.clear();
    await pressInOrder(/^Cloud sync/, 'Sync now');
    expect(screen.getByText(/The cloud copy is no longer in iCloud/)).toBeOnTheScreen();
    await press('Upload again');
    expect(cloud.size).toBe(0);

    await press('I have saved this code', 'switch');
    await press('Upload and turn on sync');

    expect([...cloud.keys()]).toContainEqual(expect.stringMatching(/-r[0-9a-f]{32}-/));
  });
});

describe('Delete all data', () => {
  async function confirmDeletion({ press, fill }: Awaited<ReturnType<typeof renderApp>>) {
    await press('Delete all data');
    await fill('Type “DELETE” to confirm', 'DELETE');
    await press('Delete everything');
  }

  async function openRemovalSheet() {
    const app = await launchSyncedApp();
    await advanceTime(CHANGE_DELAY_MS);
    await confirmDeletion(app);
    return app;
  }

  it('shows the code of a copy that is kept, and leaves that copy unchanged', async () => {
    const { press, services, cloud, recoveryCode } = await openRemovalSheet();
    const expectedPaths = [...cloud.keys()];
    await press('Keep the cloud copy');
    expect(screen.getByText(recoveryCode)).toBeOnTheScreen();

    await press("I've saved it, delete all data");
    await advanceTime(CHANGE_DELAY_MS);

    expect([...cloud.keys()]).toEqual(expectedPaths);
    expect(await readRecoveryCode(services)).toBeNull();
  });

  it('does not promise a current cloud copy while sync is off', async () => {
    const app = await launchSyncedApp();
    await app.press('Cloud sync', 'switch');

    await confirmDeletion(app);

    expect(screen.getByText(/holds an older copy of your library, or none/)).toBeOnTheScreen();
  });

  it('removes the cloud copy on request', async () => {
    const { press, cloud } = await openRemovalSheet();

    await press('Remove the cloud copy');
    await advanceTime(CHANGE_DELAY_MS);

    expect(cloud.size).toBe(0);
  });

  it('keeps the key and sync when the removal fails and the user cancels', async () => {
    const { press, services, store, cloudStorage, recoveryCode } = await openRemovalSheet();
    cloudStorage.condition = 'offline';
    await press('Remove the cloud copy');
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();

    await press('Cancel');

    expect(await readRecoveryCode(services)).toBe(recoveryCode);
    expect(store.getState().settings.syncEnabled).toBe(true);
  });
});
