import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { EMPTY_WORK_PROFILE, saveWorkProfile } from '@/lib/profile/work-profile';
import { loadSyncDeviceId } from '@/lib/sync/sync-state';

import { createTestLibrary, runQueuedJobs } from '../../../test/create-test-library';
import { MemoryFileStore } from '../../../test/fakes/memory-file-store';
import { MemoryKeyValueStore } from '../../../test/fakes/memory-key-value-store';
import { createSqliteDatabase } from '../../../test/fakes/sqlite-database';
import { seedDraft, seedItem } from '../../../test/seed-item';
import { eraseAllDataIfRequested, requestErasure } from './erase-all-data';

const SECRET_WORD = 'zyxwqvut';

let directory: string;
beforeEach(() => void (directory = mkdtempSync(path.join(tmpdir(), 'sheaf-erase-'))));
afterEach(() => rmSync(directory, { recursive: true }));

function openConnection() {
  return createSqliteDatabase(new Sqlite(path.join(directory, 'library.db')));
}

function readDatabaseBytes() {
  return readdirSync(directory)
    .map((name) => readFileSync(path.join(directory, name), 'latin1'))
    .join('');
}

/** Returns the services of a closed library that has `SECRET_WORD` in every kind of content. */
async function createFilledDevice() {
  const fileStore = new MemoryFileStore();
  const keyValueStore = new MemoryKeyValueStore();
  const library = await createTestLibrary({ database: openConnection(), fileStore });
  const content = { title: SECRET_WORD, body: SECRET_WORD, tagNames: [SECRET_WORD] };
  await seedItem(library, { ...content, pageTexts: [SECRET_WORD], clipDurationsSec: [5] });
  await seedDraft(library, { ...content, pageTexts: [SECRET_WORD] });
  await saveWorkProfile(library, { ...EMPTY_WORK_PROFILE, duties: SECRET_WORD });
  await library.database.run(
    "INSERT INTO chat_messages (id, role, text, created_at) VALUES ('1', 'user', ?, 1)",
    [SECRET_WORD],
  );
  await runQueuedJobs(library);
  const deviceId = await loadSyncDeviceId(library);
  await library.database.close();
  await fileStore.writeBytes('temporary/shared.pdf', Uint8Array.of(1));
  await fileStore.writeBytes('sync-downloads/part', Uint8Array.of(1));
  fileStore.externalFiles.set('cache://photo.jpg', Uint8Array.of(1));
  await keyValueStore.setItem('settings', '{}');
  await keyValueStore.setItem('quota', '{}');

  const openDatabase = async () => openConnection();
  return { fileStore, keyValueStore, openDatabase, deviceId };
}

async function eraseFilledDevice() {
  const device = await createFilledDevice();
  await requestErasure(device.keyValueStore);
  await eraseAllDataIfRequested(device, ['settings']);
  return device;
}

it('changes nothing without a request', async () => {
  const device = await createFilledDevice();
  const fileCount = device.fileStore.files.size;

  await eraseAllDataIfRequested(device, ['settings']);

  expect(readDatabaseBytes()).toContain(SECRET_WORD);
  expect(device.fileStore.files.size).toBe(fileCount);
});

it("leaves no word in the database's files", async () => {
  await eraseFilledDevice();

  expect(readDatabaseBytes()).not.toContain(SECRET_WORD);
});

it('deletes all files and cached copies', async () => {
  const { fileStore } = await eraseFilledDevice();

  expect([...fileStore.files.keys(), ...fileStore.externalFiles.keys()]).toEqual([]);
});

it('removes the given keys and the request, and keeps the other keys', async () => {
  const { keyValueStore } = await eraseFilledDevice();

  expect([...keyValueStore.values.keys()]).toEqual(['quota']);
});

it('leaves a library that is a new device to sync, with no deletion to upload', async () => {
  const { deviceId } = await eraseFilledDevice();

  const library = await createTestLibrary({ database: openConnection() });

  expect(await loadSyncDeviceId(library)).not.toBe(deviceId);
  expect(await library.database.query('SELECT * FROM tombstones')).toEqual([]);
  expect(await library.database.query('SELECT * FROM record_changes')).toEqual([]);
});

it.each(['DROP table IF EXISTS "items"', 'VACUUM'])(
  'finishes at the next launch after an interruption at %s',
  async (failingSql) => {
    const device = await createFilledDevice();
    const connection = openConnection();
    const openDatabase = async () => ({
      ...connection,
      execute: (sql: string) =>
        sql === failingSql ? Promise.reject(new Error('interrupted')) : connection.execute(sql),
    });
    await requestErasure(device.keyValueStore);
    await expect(eraseAllDataIfRequested({ ...device, openDatabase }, [])).rejects.toMatchObject({
      code: 'erasureFailed',
    });

    await eraseAllDataIfRequested(device, []);

    expect(readDatabaseBytes()).not.toContain(SECRET_WORD);
  },
);
