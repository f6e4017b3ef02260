import type { MemoryCloud } from '../../../test/fakes/sync-fakes';
import { editItem, seedItem } from '../../../test/seed-item';
import { createDevicePair, createSyncDevice, setUpCloudCopy } from '../../../test/sync-device';
import {
  chooseSetupStep,
  createCloudCopy,
  deleteOwnCloudCopy,
  eraseCloudCopy,
  joinCloudCopy,
  readRecoveryCode,
} from './cloud-copy';
import { formatRecoveryCode, getKeyFingerprint, parseRecoveryCode } from './recovery-code';

const FOREIGN_CODE = formatRecoveryCode(new Uint8Array(32).fill(9));

function getFingerprint(recoveryCode: string): string {
  return getKeyFingerprint(parseRecoveryCode(recoveryCode));
}

async function createPairWithTenItems() {
  const pair = await createDevicePair();
  for (let count = 0; count < 10; count += 1) await seedItem(pair.deviceA.library);
  await pair.syncBoth();
  return pair;
}

/** Two devices that each created a copy and uploaded an item before seeing the other. */
async function createCompetingDevices() {
  const cloud: MemoryCloud = new Map();
  const devices = [];
  const hiddenObjects = [];
  for (const title of ['First', 'Second']) {
    const device = await createSyncDevice(cloud);
    const recoveryCode = await setUpCloudCopy(device.services);
    await seedItem(device.library, { title, pageTexts: [title] });
    await device.sync();
    devices.push({ ...device, recoveryCode, fingerprint: getFingerprint(recoveryCode) });
    hiddenObjects.push(...cloud);
    cloud.clear();
  }
  for (const [path, bytes] of hiddenObjects) cloud.set(path, bytes);
  const [winner, loser] = devices.sort((left, right) =>
    left.fingerprint < right.fingerprint ? -1 : 1,
  );
  return { cloud, winner: winner!, loser: loser! };
}

describe('set-up', () => {
  it('stores and writes nothing until the user confirms', async () => {
    const cloud: MemoryCloud = new Map();
    const { services } = await createSyncDevice(cloud);

    expect(await chooseSetupStep(services)).toMatchObject({ action: 'create' });
    expect([cloud.size, await readRecoveryCode(services)]).toEqual([0, null]);
  });

  it('resumes on a device that has the key', async () => {
    const { deviceB } = await createDevicePair();

    expect(await chooseSetupStep(deviceB.services)).toEqual({ action: 'resume' });
  });

  it('asks for the code when objects have arrived without their marker', async () => {
    const { cloud, recoveryCode } = await createPairWithTenItems();
    cloud.delete(`first/${getFingerprint(recoveryCode)}-key`);

    expect(await chooseSetupStep((await createSyncDevice(cloud)).services)).toEqual({
      action: 'join',
    });
  });

  it('creates no second copy when one appeared while the code was on screen', async () => {
    const { cloud } = await createDevicePair();
    const { services } = await createSyncDevice(cloud);

    expect(await createCloudCopy(services, FOREIGN_CODE)).toBe(false);
    expect([cloud.size, await readRecoveryCode(services)]).toEqual([1, null]);
  });

  it('keeps the stored key when the code belongs to another library', async () => {
    const { deviceB, recoveryCode } = await createDevicePair();

    await expect(joinCloudCopy(deviceB.services, FOREIGN_CODE)).rejects.toMatchObject({
      code: 'codeUnknown',
    });
    expect(await readRecoveryCode(deviceB.services)).toBe(recoveryCode);
  });

  it('lets a wiped device join, receive everything and edit it', async () => {
    const { cloud, deviceA, recoveryCode } = await createPairWithTenItems();
    const wipedDevice = await createSyncDevice(cloud);
    await joinCloudCopy(wipedDevice.services, recoveryCode);
    await wipedDevice.sync();

    await editItem(wipedDevice.library, (await wipedDevice.readItems())[0]!.id, { body: 'Edited' });
    await wipedDevice.sync();
    await deviceA.sync();

    expect(await deviceA.readItems()).toMatchObject([{ body: 'Edited' }, ...Array(9).fill({})]);
  });
});

describe.each([
  ['an emptied cloud', 'first'],
  ['a different account', 'second'],
] as const)('%s', (_description, account) => {
  async function createDeviceWithoutCopy() {
    const { cloud, deviceA, recoveryCode } = await createPairWithTenItems();
    if (account === 'first') cloud.clear();
    deviceA.services.cloudStorage.account = account;
    return {
      deviceA,
      recoveryCode,
      listObjects: () => deviceA.services.cloudStorage.listObjects(),
    };
  }

  it('stops sync, keeps the items and receives no upload', async () => {
    const { deviceA, listObjects } = await createDeviceWithoutCopy();

    await expect(deviceA.sync()).rejects.toMatchObject({ code: 'markerMissing' });

    expect(await deviceA.readItems()).toHaveLength(10);
    expect(await listObjects()).toEqual([]);
  });

  it('receives everything, under the same code, once the user confirms', async () => {
    const { deviceA, recoveryCode, listObjects } = await createDeviceWithoutCopy();

    expect(await setUpCloudCopy(deviceA.services)).toBe(recoveryCode);
    await deviceA.sync();

    expect(await listObjects()).toHaveLength(11);
  });
});

describe('a key marker', () => {
  it('that only the listing omits does not stop sync', async () => {
    const { deviceA } = await createDevicePair();
    jest.spyOn(deviceA.services.cloudStorage, 'listObjects').mockResolvedValueOnce([]);

    await expect(deviceA.sync()).resolves.toMatchObject({ waitingCount: 0 });
  });

  it('that another device replaced after erasing the copy stops sync', async () => {
    const { cloud, deviceA } = await createPairWithTenItems();
    const { services } = await createSyncDevice(cloud);
    await eraseCloudCopy(services);
    await setUpCloudCopy(services);

    await expect(deviceA.sync()).rejects.toMatchObject({ code: 'markerChanged' });
    expect(cloud.size).toBe(1);
  });
});

describe('two keys', () => {
  it('pause only the device with the higher fingerprint', async () => {
    const { winner, loser } = await createCompetingDevices();

    await expect(winner.sync()).resolves.toMatchObject({ waitingCount: 0 });
    await expect(loser.sync()).rejects.toMatchObject({ code: 'keyConflict' });
  });

  it('become one library under the lower key once its code is entered', async () => {
    const { cloud, winner, loser } = await createCompetingDevices();

    await joinCloudCopy(loser.services, winner.recoveryCode);
    await loser.sync();
    await winner.sync();

    expect((await winner.readItems()).map((item) => item.title).sort()).toEqual([
      'First',
      'Second',
    ]);
    expect([...cloud.keys()].filter((path) => !path.includes(winner.fingerprint))).toEqual([]);
  });

  it('lose nothing that exists only under the higher key', async () => {
    const { cloud, winner, loser } = await createCompetingDevices();
    const newDevice = await createSyncDevice(cloud);
    await joinCloudCopy(newDevice.services, loser.recoveryCode);

    await joinCloudCopy(newDevice.services, winner.recoveryCode);
    await newDevice.sync();
    await winner.sync();

    expect(await winner.readItems()).toHaveLength(2);
  });

  it('lose nothing under the higher key that one listing omits', async () => {
    const { cloud, winner, loser } = await createCompetingDevices();
    const newDevice = await createSyncDevice(cloud);
    await joinCloudCopy(newDevice.services, loser.recoveryCode);
    await joinCloudCopy(newDevice.services, winner.recoveryCode);
    const { cloudStorage } = newDevice.services;
    const names = await cloudStorage.listObjects();
    const partialListing = names.filter((name) => !name.startsWith(`${loser.fingerprint}-r`));
    jest.spyOn(cloudStorage, 'listObjects').mockResolvedValueOnce(partialListing);

    await newDevice.sync();
    await newDevice.sync();

    expect(await newDevice.readItems()).toHaveLength(2);
  });

  it('keep the objects of the higher key until their replacements are uploaded', async () => {
    const { cloud, winner, loser } = await createCompetingDevices();
    await joinCloudCopy(loser.services, winner.recoveryCode);
    loser.services.cloudStorage.condition = 'uploading';

    await loser.sync();

    expect([...cloud.keys()].filter((path) => path.includes(loser.fingerprint))).toHaveLength(3);
  });

  it('do not accept the code that the paused device already has', async () => {
    const { loser } = await createCompetingDevices();

    await expect(joinCloudCopy(loser.services, loser.recoveryCode)).rejects.toMatchObject({
      code: 'codeReplaced',
    });
  });

  it("keep the other key's objects when a device removes its own copy", async () => {
    const { cloud, winner, loser } = await createCompetingDevices();

    await deleteOwnCloudCopy(loser.services);

    expect([...cloud.keys()]).toEqual(Array(3).fill(expect.stringContaining(winner.fingerprint)));
  });
});
