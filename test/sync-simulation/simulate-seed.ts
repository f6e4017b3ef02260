import assert from 'node:assert/strict';

import { formatRecoveryCode } from '@/lib/sync/recovery-code';

import { exportBytes, restoreBytes } from '../export-and-restore';
import { readSyncedContent } from '../sync-device';
import {
  assertConvergence,
  assertMediaIntact,
  assertNoCopyWithoutEdit,
  assertNoObsoleteObjects,
  assertNoPlaintext,
  assertNothingLost,
  assertNothingRevived,
} from './invariants';
import { Ledger } from './ledger';
import { Random } from './random';
import { SimulatedDevice, type World } from './simulated-device';
import { NO_FAULTS, type CloudFaults } from './unreliable-cloud-storage';
import { createItem, runUserAction } from './user-actions';

const DEVICE_COUNT = 3;
const STEP_COUNT = 80;
const MAX_SETTLING_ROUND_COUNT = 8;
const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [0, 0, 1, -90_000, 3_600_000, -40 * DAY_MS, 365 * DAY_MS];

type Step = (world: World, devices: SimulatedDevice[]) => Promise<unknown>;

/** Checks each object as it is written, so that a short-lived one is checked too. */
class InspectedCloud extends Map<string, Uint8Array> {
  override set(name: string, bytes: Uint8Array): this {
    assertNoPlaintext(name, bytes);
    return super.set(name, bytes);
  }
}

function pickFaults({ random }: World): CloudFaults {
  if (random.getBoolean(0.5)) return NO_FAULTS;
  return {
    omissionRate: random.pickValue([0, 0.1, 0.5])!,
    failureRate: random.pickValue([0, 0.1])!,
  };
}

function pickDevice({ random }: World, devices: SimulatedDevice[]): SimulatedDevice {
  return random.pickValue(devices)!;
}

function getPresentDevices(world: World, devices: SimulatedDevice[]): SimulatedDevice[] {
  return devices.filter((device) => device.absentUntil <= world.currentTime);
}

function createSyncStep(sync: (world: World, device: SimulatedDevice) => Promise<unknown>): Step {
  return async (world, devices) => {
    const device = world.random.pickValue(getPresentDevices(world, devices));
    if (device) await sync(world, device);
  };
}

/** Syncs every device without faults until a whole round transfers nothing. */
async function settleDevices(devices: SimulatedDevice[]): Promise<void> {
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round += 1) {
    let isSettled = true;
    for (const device of devices) {
      device.cloudStorage.transferCount = 0;
      const report = await device.sync();
      isSettled &&= report?.waitingCount === 0 && device.cloudStorage.transferCount === 0;
    }
    if (isSettled) return;
  }
  assert.fail(`Devices did not settle in ${MAX_SETTLING_ROUND_COUNT} rounds`);
}

async function syncWhileEditing(world: World, devices: SimulatedDevice[]): Promise<void> {
  async function editDevices(): Promise<void> {
    for (let count = 0; count < 3; count += 1)
      await runUserAction(world, pickDevice(world, devices));
  }
  const syncs = getPresentDevices(world, devices).map((device) => device.sync(pickFaults(world)));
  await Promise.all([...syncs, editDevices()]);
}

async function syncWithFullCloud(world: World, device: SimulatedDevice): Promise<void> {
  device.cloudStorage.condition = 'full';
  await device.sync(pickFaults(world));
  device.cloudStorage.condition = 'online';
}

async function startAbsence(world: World, devices: SimulatedDevice[]): Promise<void> {
  pickDevice(world, devices).absentUntil = world.currentTime + 31 * DAY_MS;
}

async function changeClock(world: World, devices: SimulatedDevice[]): Promise<void> {
  pickDevice(world, devices).clockOffsetMs = world.random.pickValue(CLOCK_OFFSETS_MS)!;
}

/** Replaces a device that has synced everything with an empty one, as after "Delete all data". */
async function wipeDevice(world: World, devices: SimulatedDevice[]): Promise<void> {
  await settleDevices(devices);
  devices.shift()!.close();
  devices.push(await SimulatedDevice.create(world));
}

async function listMessageIds({ library }: SimulatedDevice): Promise<string[]> {
  return (await readSyncedContent(library)).messages.map((message) => message.id);
}

/** Restores the latest export on any device, however much has changed since it was made. */
async function exportOrRestore(world: World, devices: SimulatedDevice[]): Promise<void> {
  const device = pickDevice(world, devices);
  if (!world.archive || !world.random.getBoolean(0.7)) {
    world.archive = await exportBytes(device.library);
    return;
  }
  const previousIds = await listMessageIds(device);
  await restoreBytes(device.getUserLibrary(), world.archive);
  for (const id of await listMessageIds(device)) {
    if (!previousIds.includes(id)) world.ledger.restoredMessageIds.add(id);
  }
}

const WEIGHTED_STEPS: [number, Step][] = [
  [100, (world, devices) => runUserAction(world, pickDevice(world, devices))],
  [46, createSyncStep((world, device) => device.sync(pickFaults(world)))],
  [
    20,
    createSyncStep((world, device) =>
      device.syncUntilKilled(pickFaults(world), world.random.getInteger(250)),
    ),
  ],
  [12, syncWhileEditing],
  [3, createSyncStep(syncWithFullCloud)],
  [6, exportOrRestore],
  [4, startAbsence],
  [7, async (world) => (world.currentTime += 31 * DAY_MS)],
  [6, changeClock],
  [1, async (world) => world.cloud.clear()],
  [1, wipeDevice],
];

async function runScenario(world: World, devices: SimulatedDevice[]): Promise<void> {
  while (devices.length < DEVICE_COUNT) devices.push(await SimulatedDevice.create(world));
  for (const device of devices) await createItem(world, device.getUserLibrary());
  if (world.random.getBoolean(0.7)) await settleDevices(devices);

  for (let step = 0; step < STEP_COUNT; step += 1) {
    // Time often stands still, which makes ties.
    world.currentTime += world.random.pickValue([0, 0, 1, 60_000])!;
    await world.random.pickWeighted(WEIGHTED_STEPS)(world, devices);
    for (const device of devices) await assertMediaIntact(world, device);
  }
  await settleDevices(devices);

  // A device that joins last has only the cloud to learn from.
  const newDevice = await SimulatedDevice.create(world);
  devices.push(newDevice);
  await newDevice.sync();

  // Every invariant is checked, because the first violation may only follow from another.
  const results = await Promise.allSettled([
    ...devices.flatMap((device) => [
      assertNothingRevived(world, device),
      assertNothingLost(world, device),
      assertNoCopyWithoutEdit(world, device),
      assertMediaIntact(world, device),
    ]),
    assertConvergence(devices),
    assertNoObsoleteObjects(newDevice),
  ]);
  const failures = results.filter((result) => result.status === 'rejected');
  const messages = new Set(failures.map(({ reason }) => (reason as Error).message));
  assert(messages.size === 0, [...messages].join('\n'));
}

/** Runs the scenario that `seed` determines. Returns the violated invariants, or null. */
export async function simulateSeed(seed: number): Promise<string | null> {
  const random = new Random(seed);
  const world: World = {
    random,
    ledger: new Ledger(),
    cloud: new InspectedCloud(),
    recoveryCode: formatRecoveryCode(Uint8Array.from({ length: 32 }, () => random.getInteger(256))),
    archive: null,
    currentTime: Date.UTC(2027, 0, 4),
  };
  const devices: SimulatedDevice[] = [];
  try {
    await runScenario(world, devices);
    return null;
  } catch (error) {
    return (error as Error).message;
  } finally {
    for (const device of devices) device.close();
  }
}
