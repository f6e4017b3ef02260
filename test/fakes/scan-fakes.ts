import { useEffect, useImperativeHandle } from 'react';

import type { Camera, CameraPermission, CameraPreviewProps } from '@/services/camera';
import { CodedError } from '@/services/coded-error';
import type { JpegOptions } from '@/services/image-processor';
import type { ExternalFile } from '@/services/import-picker';

import { FakeShareInbox } from '../../dev/scan/fake-share-inbox';
import type { MemoryFileStore } from './memory-file-store';

/** A fake image is JSON. `label` tells images apart after they have been processed. */
export interface FakeImage {
  label: string;
  width: number;
  height: number;
}

/** A fake PDF is JSON too. A null page is a damaged one. */
export interface FakePdf {
  pageLabels: (string | null)[];
  isProtected?: boolean;
}

let cachedFileCount = 0;

/** Puts `content` in the cache, as the camera and the pickers do. An object is stored as JSON. */
export function createCachedFile(
  fileStore: MemoryFileStore,
  name: string,
  content: FakeImage | FakePdf | Uint8Array | string,
): ExternalFile {
  const isJson = typeof content === 'object' && !ArrayBuffer.isView(content);
  const uri = `cache://${++cachedFileCount}`;
  fileStore.externalFiles.set(uri, Buffer.from(isJson ? JSON.stringify(content) : content));
  return { uri, name, mimeType: null };
}

export function createCachedPhoto(fileStore: MemoryFileStore, label: string): ExternalFile {
  return createCachedFile(fileStore, `${label}.jpg`, { label, width: 3000, height: 4000 });
}

function parseJson<Value>(bytes: Uint8Array | undefined, errorCode: string): Value {
  try {
    return JSON.parse(Buffer.from(bytes ?? []).toString());
  } catch {
    throw new CodedError(errorCode, 'The fake file is not JSON');
  }
}

export function readImageLabel(fileStore: MemoryFileStore, imagePath: string): string {
  return parseJson<FakeImage>(fileStore.files.get(imagePath), 'fileMissing').label;
}

/** Its photos are labelled `photo 1`, `photo 2` and so on. */
function createFakeCamera(fileStore: MemoryFileStore) {
  let photoCount = 0;
  const state = {
    permission: 'granted' as CameraPermission,
    isPresent: true,
    isOn: false,
    isTorchOn: false,
  };

  function Preview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => createCachedPhoto(fileStore, `photo ${++photoCount}`).uri,
    }));
    useEffect(() => {
      Object.assign(state, { isOn: true, isTorchOn });
      if (state.isPresent) onReady();
      else onError();
      return () => void Object.assign(state, { isOn: false, isTorchOn: false });
    });
    return null;
  }

  const getPermission = async () => state.permission;
  return Object.assign(state, {
    getPermission,
    requestPermission: getPermission,
    Preview,
  } satisfies Camera);
}

function createFakeImageProcessor(fileStore: MemoryFileStore) {
  return {
    async createJpeg(sourceUri: string, { maxSidePixels, rotationDegrees }: JpegOptions) {
      const bytes =
        fileStore.externalFiles.get(sourceUri) ??
        fileStore.files.get(sourceUri.replace('memory://', ''));
      const source = parseJson<FakeImage>(bytes, 'imageUnreadable');
      const scale = Math.min(1, maxSidePixels / Math.max(source.width, source.height));
      const sides = [source.width, source.height].map((side) => Math.round(side * scale));
      const [width, height] = (rotationDegrees === 90 ? sides.reverse() : sides) as [
        number,
        number,
      ];
      const { uri } = createCachedFile(fileStore, 'output.jpg', { ...source, width, height });
      return { uri, width, height };
    },
  };
}

function createFakePdfRenderer(fileStore: MemoryFileStore) {
  function readPageLabels(pdfPath: string) {
    const pdf = parseJson<FakePdf>(fileStore.files.get(pdfPath), 'pdfDamaged');
    if (pdf.isProtected) throw new CodedError('pdfProtected', `${pdfPath} needs a password`);
    return pdf.pageLabels;
  }

  return {
    getPageCount: async (pdfPath: string) => readPageLabels(pdfPath).length,
    async renderPage(pdfPath: string, pageIndex: number, maxSidePixels: number) {
      const label = readPageLabels(pdfPath)[pageIndex];
      if (!label) throw new CodedError('pdfDamaged', `pageIndex ${pageIndex} is damaged`);
      const image = { label, width: maxSidePixels * 0.75, height: maxSidePixels };
      return createCachedFile(fileStore, 'page.jpg', image).uri;
    },
  };
}

export function createScanFakes(fileStore: MemoryFileStore) {
  return {
    cacheFiles: {
      async deleteFile(uri: string) {
        if (uri.startsWith('cache://')) fileStore.externalFiles.delete(uri);
      },
    },
    camera: createFakeCamera(fileStore),
    imageProcessor: createFakeImageProcessor(fileStore),
    importPicker: {
      /** What the user chooses in the next picker. */
      selectedFiles: [] as ExternalFile[],
      async pickPhotos(maxCount: number) {
        return this.selectedFiles.slice(0, maxCount);
      },
      async pickFiles() {
        return this.selectedFiles;
      },
    },
    pdfRenderer: createFakePdfRenderer(fileStore),
    shareInbox: new FakeShareInbox(),
  };
}
