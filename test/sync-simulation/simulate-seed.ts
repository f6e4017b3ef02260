import assert from 'node:assert/strict';

import { formatRecoveryCode } from '@/lib/sync/recovery-code';

import { exportBytes, restoreBytes } from '../export-and-restore';
import { DAY_MS, readSyncedContent } from '../sync-device';
import {
  assertConvergence,
  assertMediaIntact,
  assertNoCopyWithoutEdit,
  assertNoObsoleteObjects,
  assertNoPlaintext,
  assertNothingLost,
  assertNothingRevived,
} from './invariants';
import { Random } from './random';
import { SimulatedDevice, type Simulation } from './simulated-device';
import { TestOracle } from './test-oracle';
import { NO_FAULTS, type CloudFaults } from './unreliable-cloud-storage';
import { createItem, runUserAction } from './user-actions';

const DEVICE_COUNT = 3;
const STEP_COUNT = 80;
const MAX_ROUND_COUNT = 8;
const CLOCK_OFFSETS_MS = [0, 0, 1, -90_000, 3_600_000, -40 * DAY_MS, 365 * DAY_MS];

type Step = (simulation: Simulation, devices: SimulatedDevice[]) => Promise<unknown>;

/** Checks each object as it is written, so that a short-lived one is checked too. */
class InspectedCloud extends Map<string, Uint8Array> {
  override set(name: string, bytes: Uint8Array): this {
    assertNoPlaintext(name, bytes);
    return super.set(name, bytes);
  }
}

function pickFaults({ random }: Simulation): CloudFaults {
  if (random.getBoolean(0.5)) return NO_FAULTS;
  return {
    omissionRate: random.pickValue([0, 0.1, 0.5])!,
    failureRate: random.pickValue([0, 0.1])!,
  };
}

function pickDevice({ random }: Simulation, devices: SimulatedDevice[]): SimulatedDevice {
  return random.pickValue(devices)!;
}

function getPresentDevices(simulation: Simulation, devices: SimulatedDevice[]): SimulatedDevice[] {
  return devices.filter((device) => device.absentUntil <= simulation.currentTime);
}

function createSyncStep(
  sync: (simulation: Simulation, device: SimulatedDevice) => Promise<unknown>,
): Step {
  return async (simulation, devices) => {
    const device = simulation.random.pickValue(getPresentDevices(simulation, devices));
    if (device) await sync(simulation, device);
  };
}

/** Syncs every device without faults until a whole round transfers nothing. */
async function syncUntilIdle(devices: SimulatedDevice[]): Promise<void> {
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    let isIdle = true;
    for (const device of devices) {
      device.cloudStorage.transferCount = 0;
      const report = await device.sync();
      isIdle &&= report?.waitingCount === 0 && device.cloudStorage.transferCount === 0;
    }
    if (isIdle) return;
  }
  assert.fail(`Devices still transfer objects after ${MAX_ROUND_COUNT} rounds`);
}

async function syncWhileEditing(simulation: Simulation, devices: SimulatedDevice[]): Promise<void> {
  async function editDevices(): Promise<void> {
    for (let count = 0; count < 3; count += 1)
      await runUserAction(simulation, pickDevice(simulation, devices));
  }
  const syncs = getPresentDevices(simulation, devices).map((device) =>
    device.sync(pickFaults(simulation)),
  );
  await Promise.all([...syncs, editDevices()]);
}

function createCloudConditionStep(condition: 'full' | 'uploading'): Step {
  return createSyncStep(async (simulation, device) => {
    device.cloudStorage.condition = condition;
    await device.sync(pickFaults(simulation));
    device.cloudStorage.condition = 'online';
  });
}

async function syncWithFullDisk(simulation: Simulation, device: SimulatedDevice): Promise<void> {
  const { freeBytes } = device.fileStore;
  device.fileStore.freeBytes = 0;
  await device.sync(pickFaults(simulation));
  device.fileStore.freeBytes = freeBytes;
}

async function startAbsence(simulation: Simulation, devices: SimulatedDevice[]): Promise<void> {
  pickDevice(simulation, devices).absentUntil = simulation.currentTime + 31 * DAY_MS;
}

async function changeClock(simulation: Simulation, devices: SimulatedDevice[]): Promise<void> {
  pickDevice(simulation, devices).clockOffsetMs = simulation.random.pickValue(CLOCK_OFFSETS_MS)!;
}

/** Replaces a device that has synced everything with an empty one, as after "Delete all data". */
async function wipeDevice(simulation: Simulation, devices: SimulatedDevice[]): Promise<void> {
  await syncUntilIdle(devices);
  devices.shift()!.close();
  devices.push(await SimulatedDevice.create(simulation));
}

async function listMessageIds({ library }: SimulatedDevice): Promise<string[]> {
  return (await readSyncedContent(library)).messages.map((message) => message.id);
}

/** Restores the latest export on any device, however much has changed since it was made. */
async function exportOrRestore(simulation: Simulation, devices: SimulatedDevice[]): Promise<void> {
  const device = pickDevice(simulation, devices);
  if (!simulation.archive || !simulation.random.getBoolean(0.7)) {
    simulation.archive = await exportBytes(device.library);
    return;
  }
  const previousIds = await listMessageIds(device);
  await restoreBytes(device.getUserLibrary(), simulation.archive);
  for (const id of await listMessageIds(device)) {
    if (!previousIds.includes(id)) simulation.oracle.restoredMessageIds.add(id);
  }
}

const WEIGHTED_STEPS: [number, Step][] = [
  [100, (simulation, devices) => runUserAction(simulation, pickDevice(simulation, devices))],
  [46, createSyncStep((simulation, device) => device.sync(pickFaults(simulation)))],
  [
    20,
    createSyncStep((simulation, device) =>
      device.syncUntilKilled(pickFaults(simulation), simulation.random.getInteger(250)),
    ),
  ],
  [12, syncWhileEditing],
  [3, createCloudConditionStep('full')],
  [6, createCloudConditionStep('uploading')],
  [6, createSyncStep(syncWithFullDisk)],
  [6, exportOrRestore],
  [4, startAbsence],
  [7, async (simulation) => (simulation.currentTime += 31 * DAY_MS)],
  [6, changeClock],
  [1, async (simulation) => simulation.cloud.clear()],
  [1, wipeDevice],
];

async function runScenario(simulation: Simulation, devices: SimulatedDevice[]): Promise<void> {
  while (devices.length < DEVICE_COUNT) devices.push(await SimulatedDevice.create(simulation));
  for (const device of devices) await createItem(simulation, device.getUserLibrary());
  if (simulation.random.getBoolean(0.7)) await syncUntilIdle(devices);

  for (let step = 0; step < STEP_COUNT; step += 1) {
    // Time often stands still, which makes ties.
    simulation.currentTime += simulation.random.pickValue([0, 0, 1, 60_000])!;
    await simulation.random.pickWeighted(WEIGHTED_STEPS)(simulation, devices);
    for (const device of devices) await assertMediaIntact(simulation, device);
  }
  await syncUntilIdle(devices);

  // A device that joins last has only the cloud to learn from.
  const newDevice = await SimulatedDevice.create(simulation);
  devices.push(newDevice);
  await newDevice.sync();

  // Every invariant is checked, because the first violation may only follow from another.
  const results = await Promise.allSettled([
    ...devices.flatMap((device) => [
      assertNothingRevived(simulation, device),
      assertNothingLost(simulation, device),
      assertNoCopyWithoutEdit(simulation, device),
      assertMediaIntact(simulation, device),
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
  const simulation: Simulation = {
    random,
    oracle: new TestOracle(),
    cloud: new InspectedCloud(),
    recoveryCode: formatRecoveryCode(Uint8Array.from({ length: 32 }, () => random.getInteger(256))),
    archive: null,
    currentTime: Date.UTC(2027, 0, 4),
  };
  const devices: SimulatedDevice[] = [];
  try {
    await runScenario(simulation, devices);
    return null;
  } catch (error) {
    return (error as Error).message;
  } finally {
    for (const device of devices) device.close();
  }
}
