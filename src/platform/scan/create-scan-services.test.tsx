import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';

import type { CameraHandle } from '@/services/camera';

import { createScanServices } from './create-scan-services';

const mockDeletedUris: string[] = [];

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/Camera/photo.jpg' });
    render = () => null;
  },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn((uri: string) => ({ delete: () => mockDeletedUris.push(uri) })),
}));

const { cacheFiles, camera, importPicker } = createScanServices();

describe('camera', () => {
  it('reads an unanswered permission as denied, without prompting', async () => {
    (Camera.getCameraPermissionsAsync as jest.Mock).mockResolvedValue({
      status: 'undetermined',
      granted: false,
    });

    expect(await camera.getPermission()).toBe('denied');
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it("returns the photo's URI", async () => {
    const ref = createRef<CameraHandle>();
    render(<camera.Preview ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />);

    expect(await ref.current!.takePhoto()).toBe('file:///cache/Camera/photo.jpg');
  });
});

describe('importPicker', () => {
  it('limits the photos to maxCount', async () => {
    (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ assets: [] });

    await importPicker.pickPhotos(7);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ selectionLimit: 7 }),
    );
  });

  it('types a photo without a name or type as an image', async () => {
    (launchImageLibraryAsync as jest.Mock).mockResolvedValue({
      assets: [{ uri: 'file:///cache/a' }],
    });

    expect(await importPicker.pickPhotos(1)).toEqual([
      { uri: 'file:///cache/a', name: null, mimeType: 'image/*' },
    ]);
  });

  it('returns no files when the user cancels', async () => {
    (getDocumentAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });

    expect(await importPicker.pickFiles()).toEqual([]);
  });
});

describe('cacheFiles', () => {
  it('deletes only files in the cache directory', async () => {
    await cacheFiles.deleteFile('file:///cache/ImagePicker/a.jpg');
    await cacheFiles.deleteFile('file:///documents/original.jpg');

    expect(mockDeletedUris).toEqual(['file:///cache/ImagePicker/a.jpg']);
  });
});
