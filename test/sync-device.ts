import { listChatMessages } from '@/lib/chat/chat-messages';
import { readItemDetail } from '@/lib/items/item-detail';
import { listLabels } from '@/lib/labels/list-labels';
import type { Library } from '@/lib/library';
import { readWorkProfile } from '@/lib/profile/work-profile';
import { chooseSetupStep, createCloudCopy, joinCloudCopy } from '@/lib/sync/cloud-copy';
import { SyncEngine, type SyncReport } from '@/lib/sync/sync-engine';
import type { SyncServices } from '@/services/sync-services';

import { createTestLibrary } from './create-test-library';
import { createSyncServices, type MemoryCloud } from './fakes/sync-fakes';

export const DAY_MS = 86_400_000;

export function runSilentSync(engine: SyncEngine): Promise<SyncReport> {
  return engine.sync({ onProgress() {}, onLibraryChange() {} }, new AbortController().signal);
}

/** Returns all that sync must make equal, as the screens show it. `aiStatus` is per device. */
export async function readSyncedContent({ database }: Library) {
  const items = [];
  for (const { id } of await database.query<{ id: string }>('SELECT id FROM items ORDER BY id')) {
    const { aiStatus, ...item } = (await readItemDetail(database, id))!;
    items.push(item);
  }
  return {
    items,
    categories: await listLabels(database, 'category'),
    tags: await listLabels(database, 'tag'),
    messages: await listChatMessages(database, 0, 1_000),
    profile: await readWorkProfile(database),
  };
}

/** A library with its own clock and key store, on `cloud`. Sync has not been set up. */
export async function createSyncDevice(cloud: MemoryCloud) {
  const clock = { currentTime: Date.UTC(2027, 2, 10) };
  const library = await createTestLibrary({ getCurrentTime: () => clock.currentTime });
  const services = createSyncServices(cloud);
  const engine = new SyncEngine(library, services);
  return {
    clock,
    library,
    services,
    engine,
    sync: () => runSilentSync(engine),
    readItems: async () => (await readSyncedContent(library)).items,
  };
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** Creates the cloud copy as set-up does, and returns its recovery code. */
export async function setUpCloudCopy(services: SyncServices): Promise<string> {
  const step = await chooseSetupStep(services);
  if (step.action !== 'create') throw new Error(`Set-up step is ${step.action}, expected create`);
  await createCloudCopy(services, step.recoveryCode);
  return step.recoveryCode;
}

/** Two empty devices that share a cloud and a key. */
export async function createDevicePair() {
  const cloud: MemoryCloud = new Map();
  const [deviceA, deviceB] = [await createSyncDevice(cloud), await createSyncDevice(cloud)];
  const recoveryCode = await setUpCloudCopy(deviceA.services);
  await joinCloudCopy(deviceB.services, recoveryCode);
  return {
    cloud,
    deviceA,
    deviceB,
    recoveryCode,
    async syncBoth() {
      for (const device of [deviceA, deviceB, deviceA, deviceB]) await device.sync();
    },
  };
}

/** Returns the paths of the record (`r`) or media (`m`) objects. */
export function listObjectPaths(cloud: MemoryCloud, type: 'r' | 'm'): string[] {
  return [...cloud.keys()].filter((path) => path.includes(`-${type}`));
}
