import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { commitFile } from '../../../modules/atomic-file';
import { deviceFileStore as fileStore } from './device-file-store';
import { deleteIfExists, getLibraryDirectory, getStagingDirectory } from './library-directory';

jest.mock('../../../modules/atomic-file');
jest.mock('expo-application', () => ({ applicationId: 'app.example' }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const PATH = 'media/page.jpg';

async function readNumbers(path, range?) {
  return [...(await fileStore.readBytes(path, range))];
}

function createCacheFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(7, 8));
  return file;
}

beforeEach(() => {
  jest.restoreAllMocks();
  deleteIfExists(getLibraryDirectory());
  jest
    .mocked(commitFile)
    .mockImplementation((sourceUri, destinationUri) =>
      new File(sourceUri).move(new File(destinationUri), { overwrite: true }),
    );
});

describe('writing', () => {
  it('stores files in the directory that is excluded from backups', async () => {
    await fileStore.writeBytes(PATH, Uint8Array.of(1));

    expect(new File(getLibraryDirectory(), PATH).exists).toBe(true);
    expect(fileStore.getUri(PATH)).toBe(`${Paths.document.uri}library/${PATH}`);
  });

  it('replaces a longer file completely', async () => {
    await fileStore.writeBytes(PATH, Uint8Array.of(1, 2, 3));
    await fileStore.writeBytes(PATH, Uint8Array.of(4));

    expect(await readNumbers(PATH)).toEqual([4]);
  });

  it('keeps the earlier file and no staging file when a write fails', async () => {
    await fileStore.writeBytes(PATH, Uint8Array.of(1));
    jest.mocked(commitFile).mockRejectedValue(new Error('EIO'));

    await expect(fileStore.writeBytes(PATH, Uint8Array.of(2))).rejects.toThrow('EIO');

    expect(await readNumbers(PATH)).toEqual([1]);
    expect(getStagingDirectory().list()).toEqual([]);
  });

  it('appends, and creates the file at the first call', async () => {
    await fileStore.appendBytes(PATH, Uint8Array.of(1));
    await fileStore.appendBytes(PATH, Uint8Array.of(2, 3));

    expect(await readNumbers(PATH)).toEqual([1, 2, 3]);
  });

  it('overwrites bytes at an offset without truncating', async () => {
    await fileStore.writeBytes(PATH, Uint8Array.of(1, 2, 3));

    await fileStore.overwriteBytes(PATH, 1, Uint8Array.of(9));

    expect(await readNumbers(PATH)).toEqual([1, 9, 3]);
  });

  it('copies an external file and leaves the source', async () => {
    const source = createCacheFile('Camera/photo.jpg');

    await fileStore.copyFromUri(source.uri, PATH);

    expect(await readNumbers(PATH)).toEqual([7, 8]);
    expect(source.exists).toBe(true);
  });

  it('moves a file into a directory that does not exist yet', async () => {
    await fileStore.writeBytes('temporary/page.jpg', Uint8Array.of(1, 2));

    await fileStore.moveFile('temporary/page.jpg', PATH);

    expect(await fileStore.getSize(PATH)).toBe(2);
    expect(await fileStore.getSize('temporary/page.jpg')).toBeNull();
  });
});

describe('a full disk', () => {
  const setFreeBytes = (byteCount) =>
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);

  it.each([
    ['writeBytes', () => fileStore.writeBytes(PATH, Uint8Array.of(1, 2))],
    ['appendBytes', () => fileStore.appendBytes(PATH, Uint8Array.of(1, 2))],
    ['copyFromUri', () => fileStore.copyFromUri(createCacheFile('photo.jpg').uri, PATH)],
  ])('rejects %s before it writes', async (_name, write) => {
    setFreeBytes(1);

    await expect(write()).rejects.toMatchObject({ code: 'diskFull' });

    expect(await fileStore.getSize(PATH)).toBeNull();
  });

  it('is the cause of a failure when little space is free', async () => {
    setFreeBytes(4096);
    jest.mocked(commitFile).mockRejectedValue(new Error('A localised message'));

    await expect(fileStore.writeBytes(PATH, Uint8Array.of(1))).rejects.toMatchObject({
      code: 'diskFull',
    });
  });

  it('is the cause of ENOSPC, whatever the reported free space', async () => {
    jest.mocked(commitFile).mockRejectedValue(new Error('ENOSPC (No space left on device)'));

    await expect(fileStore.writeBytes(PATH, Uint8Array.of(1))).rejects.toMatchObject({
      code: 'diskFull',
    });
  });
});

describe('reading', () => {
  it.each([
    [{ offset: 1, length: 2 }, [2, 3]],
    [{ offset: 3, length: 10 }, [4]],
    [{ offset: 4, length: 1 }, []],
  ])('returns the range %j', async (range, expectedBytes) => {
    await fileStore.writeBytes(PATH, Uint8Array.of(1, 2, 3, 4));

    expect(await readNumbers(PATH, range)).toEqual(expectedBytes);
  });

  it.each([
    ['readBytes', () => fileStore.readBytes(PATH)],
    ['overwriteBytes', () => fileStore.overwriteBytes(PATH, 0, Uint8Array.of(1))],
    ['moveFile', () => fileStore.moveFile(PATH, 'media/other.jpg')],
    ['copyFromUri', () => fileStore.copyFromUri(`${Paths.cache.uri}absent.jpg`, PATH)],
  ])('rejects %s of a missing file with fileMissing', async (_name, call) => {
    await expect(call()).rejects.toMatchObject({ code: 'fileMissing' });
  });

  it('lists only the files directly in a directory, by relative path', async () => {
    await fileStore.writeBytes(PATH, Uint8Array.of(1));
    await fileStore.writeBytes('media/nested/page.jpg', Uint8Array.of(1));

    expect(await fileStore.listFiles('media')).toEqual([PATH]);
  });
});

describe('deleting', () => {
  it.each([
    ['a file', () => fileStore.deleteFile(PATH)],
    ['a directory', () => fileStore.deleteDirectory('media')],
  ])('deletes %s, and resolves when it is gone already', async (_name, deleteEntry) => {
    await fileStore.writeBytes(PATH, Uint8Array.of(1));

    await deleteEntry();
    await deleteEntry();

    expect(await fileStore.listFiles('media')).toEqual([]);
  });

  it.each([
    'Camera',
    'DocumentPicker',
    'ImageManipulator',
    'ImagePicker',
    'expo-sharing',
    'PdfPages',
  ])('clears the %s cache', async (name) => {
    createCacheFile(`${name}/copy`);

    await fileStore.clearCaches();

    expect(new Directory(Paths.cache, name).exists).toBe(false);
  });

  it('deletes the copies in the inbox of the document picker, which only iOS has', async () => {
    const copy = new File(Paths.document.parentDirectory, 'tmp/app.example-Inbox/minutes.pdf');
    copy.create({ intermediates: true });

    await fileStore.clearCaches();

    expect(copy.exists).toBe(Platform.OS !== 'ios');
  });

  it('keeps the caches that hold no content', async () => {
    const fontFile = createCacheFile('ExponentAsset-font.ttf');

    await fileStore.clearCaches();

    expect(fontFile.exists).toBe(true);
  });
});
