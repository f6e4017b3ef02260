import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MemoryFileStore } from '../../../test/fakes/memory-file-store';
import { createTransferServices } from './create-transfer-services';

const mockCopy = jest.fn();
const mockDelete = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: function (uri: string) {
    return { copy: (target: unknown) => mockCopy(uri, target), delete: () => mockDelete(uri) };
  },
}));

const fileStore = new MemoryFileStore();
const { shareService, archivePicker } = createTransferServices(fileStore);

beforeEach(() => jest.resetAllMocks());

it('shares a file by its URI and media type', async () => {
  await shareService.shareFile('temporary/Plan.pdf', 'pdf');

  expect(shareAsync).toHaveBeenCalledWith('memory://temporary/Plan.pdf', {
    mimeType: 'application/pdf',
  });
});

describe('saveFiles', () => {
  const directory = { uri: 'content://tree/backups' } as Directory;

  it('copies every file into the picked directory', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(directory);

    await expect(shareService.saveFiles(['1.zip', '2.zip'])).resolves.toBe(true);
    expect(mockCopy.mock.calls).toEqual([
      ['memory://1.zip', directory],
      ['memory://2.zip', directory],
    ]);
  });

  it('resolves to false when the user cancels', async () => {
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({ code });

    await expect(shareService.saveFiles(['1.zip'])).resolves.toBe(false);
  });

  it('rejects with saveFailed when a copy fails', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(directory);
    mockCopy.mockRejectedValue(new Error('No space left on device'));

    await expect(shareService.saveFiles(['1.zip'])).rejects.toMatchObject({ code: 'saveFailed' });
  });
});

describe('pickArchive', () => {
  const asset = { uri: 'picked://Sheaf.zip', name: 'Sheaf.zip', lastModified: 0 };

  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await expect(archivePicker.pickArchive()).resolves.toBeNull();
  });

  it('copies the picked file into the store', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    fileStore.externalFiles.set(asset.uri, Uint8Array.of(1, 2));

    await (await archivePicker.pickArchive())?.copyToStore('temporary/archive.zip');

    expect(await fileStore.getSize('temporary/archive.zip')).toBe(2);
  });

  it('deletes the copy that iOS makes, and never the original that Android hands over', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    (await archivePicker.pickArchive())?.release();

    expect(mockDelete.mock.calls).toEqual(Platform.OS === 'ios' ? [[asset.uri]] : []);
  });
});
