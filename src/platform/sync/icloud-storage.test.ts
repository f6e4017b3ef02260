import { CodedError } from '@/services/coded-error';

import { getUploadStates } from '../../../modules/icloud-uploads';
import { MemoryFileStore } from '../../../test/fakes/memory-file-store';
import { ICloudStorage } from './icloud-storage';

const BYTES = Uint8Array.of(0, 255, 128);
const LIBRARY_PATH = '/var/My Library/';

let mockClient;

jest.mock('../../../modules/icloud-uploads');
jest.mock('react-native-cloud-storage', () => ({
  ...jest.requireActual('react-native-cloud-storage'),
  CloudStorage: jest.fn(() => mockClient),
}));

/** The client follows the package's Swift source: decoded paths, and no download over a file. */
function createStorage() {
  const fileStore = new MemoryFileStore();
  fileStore.getUri = (path) => `file://${encodeURI(LIBRARY_PATH + path)}`;
  const container = new Map<string, Uint8Array>();
  mockClient = {
    isCloudAvailable: jest.fn(async () => true),
    readdir: jest.fn(async () => [...container.keys()]),
    exists: async (name) => container.has(name),
    triggerSync: jest.fn(async () => {}),
    unlink: async (name) => void container.delete(name),
    uploadFile: jest.fn(async (name, localPath) => {
      container.set(name, await fileStore.readBytes(localPath.replace(LIBRARY_PATH, '')));
    }),
    async downloadFile(name, localPath) {
      const path = localPath.replace(LIBRARY_PATH, '');
      if (fileStore.files.has(path)) throw new CodedError('ERR_FILE_EXISTS', localPath);
      await fileStore.writeBytes(path, container.get(name)!);
    },
  };
  return { storage: new ICloudStorage(fileStore), container, fileStore };
}

function mockUploadStates(statesByName) {
  jest
    .mocked(getUploadStates)
    .mockImplementation(async (names) => names.map((name) => statesByName[name]));
}

describe('ICloudStorage', () => {
  it('reads what it wrote', async () => {
    const { storage } = createStorage();

    await storage.writeObject('object', BYTES);

    expect(await storage.readObject('object')).toEqual(BYTES);
  });

  it('leaves no transfer file', async () => {
    const { storage, fileStore } = createStorage();

    await storage.writeObject('object', BYTES);
    await storage.readObject('object');

    expect([...fileStore.files.keys()]).toEqual(['icloud-pending-uploads/object']);
  });

  it('lists an object that is not downloaded under its own name', async () => {
    const { storage, container } = createStorage();
    container.set('.remote.icloud', BYTES).set('local', BYTES);

    expect(await storage.listObjects()).toEqual(['remote', 'local']);
  });

  it('starts the download of an object that has not arrived', async () => {
    const { storage, container } = createStorage();
    container.set('.remote.icloud', BYTES);

    expect(await storage.readObject('remote')).toBeNull();
    expect(mockClient.triggerSync).toHaveBeenCalledWith('remote');
  });

  it('starts the download of an object that exists without its data', async () => {
    const { storage, container } = createStorage();
    container.set('remote', BYTES);
    mockClient.downloadFile = jest
      .fn()
      .mockRejectedValue(new CodedError('ERR_WRITE_ERROR', 'copyItem failed'));

    expect(await storage.readObject('remote')).toBeNull();
    expect(mockClient.triggerSync).toHaveBeenCalledWith('remote');
  });

  it.each(['object', '.object.icloud'])('deletes an object stored as %s', async (fileName) => {
    const { storage, container } = createStorage();
    container.set(fileName, BYTES);

    await storage.deleteObject('object');

    expect(container.size).toBe(0);
  });

  it('reports a missing account when nobody is signed in', async () => {
    const { storage } = createStorage();
    mockClient.isCloudAvailable.mockResolvedValue(false);

    await expect(storage.listObjects()).rejects.toMatchObject({ code: 'accountMissing' });
  });

  it.each([
    ['ERR_DIRECTORY_NOT_FOUND', 'accountMissing'],
    ['ERR_READ_ERROR', 'cloudUnavailable'],
  ])('reports %s as %s', async (nativeCode, code) => {
    const { storage } = createStorage();
    mockClient.readdir.mockRejectedValue(new CodedError(nativeCode, 'Native failure'));

    await expect(storage.listObjects()).rejects.toMatchObject({ code });
  });
});

describe('ICloudStorage.hasPendingUploads', () => {
  it.each([
    ['pending', true],
    ['uploaded', false],
    ['absent', false],
  ])('for an object that is %s, returns %s', async (state, expectedResult) => {
    const { storage } = createStorage();
    await storage.writeObject('object', BYTES);
    mockUploadStates({ object: state });

    expect(await storage.hasPendingUploads()).toBe(expectedResult);
  });

  it('includes an object that an earlier launch wrote', async () => {
    const { storage, fileStore } = createStorage();
    await storage.writeObject('object', BYTES);
    await fileStore.deleteDirectory('temporary');
    mockUploadStates({ object: 'pending' });

    expect(await new ICloudStorage(fileStore).hasPendingUploads()).toBe(true);
  });

  it('queries only the objects that are still unconfirmed', async () => {
    const { storage } = createStorage();
    const statesByName = { first: 'uploaded', second: 'pending', third: 'absent' };
    for (const name of Object.keys(statesByName)) await storage.writeObject(name, BYTES);
    mockUploadStates(statesByName);

    await storage.hasPendingUploads();
    await storage.hasPendingUploads();

    expect(getUploadStates).toHaveBeenLastCalledWith(['second']);
  });

  it('rejects with cloudFull for as long as an object exceeds the quota', async () => {
    const { storage } = createStorage();
    await storage.writeObject('object', BYTES);
    mockUploadStates({ object: 'overQuota' });

    await expect(storage.hasPendingUploads()).rejects.toMatchObject({ code: 'cloudFull' });
    await expect(storage.hasPendingUploads()).rejects.toMatchObject({ code: 'cloudFull' });
  });
});
