import {
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
  CloudStorage as ICloudClient,
} from 'react-native-cloud-storage';

import type { CloudErrorCode, CloudStorage } from '@/services/cloud-storage';
import { CodedError, getErrorCode } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';

import { getUploadStates } from '../../../modules/icloud-uploads';

/** The library moves binary data only between files. Each launch empties the parent directory. */
const TRANSFER_DIRECTORY = 'temporary/icloud';

/** Holds an empty file for each unconfirmed upload, so that only those objects are queried. */
const PENDING_UPLOAD_DIRECTORY = 'icloud-pending-uploads';

/** Until iOS 17, iCloud lists a file that it has not downloaded under this name. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

/** Objects in the app's iCloud Drive container, which iOS uploads and downloads in its own time. */
export class ICloudStorage implements CloudStorage {
  readonly provider = 'iCloud';
  private readonly client = new ICloudClient(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.AppData,
  });

  /** Numbers the transfer files, because two items can upload the same media at once. */
  private transferCount = 0;

  constructor(private readonly fileStore: FileStore) {}

  /** iOS has no account screen for apps: the user signs in in Settings. */
  async signIn(): Promise<void> {
    if (!(await this.client.isCloudAvailable())) {
      throw new CodedError<CloudErrorCode>('accountMissing', 'isCloudAvailable returned false');
    }
  }

  async listObjects(): Promise<string[]> {
    await this.signIn();
    const names = await this.client.readdir('/').catch(throwCloudError);
    return [...new Set(names.map((name) => name.replace(PLACEHOLDER_PATTERN, '$1')))];
  }

  async readObject(name: string): Promise<Uint8Array | null> {
    const isListed = await this.client.exists(name).catch(throwCloudError);
    const bytes = isListed ? await this.readContainerFile(name) : null;
    // This only starts the download, and fails for an object that has been deleted.
    if (!bytes) await this.client.triggerSync(name).catch(() => undefined);
    return bytes;
  }

  async writeObject(name: string, bytes: Uint8Array): Promise<void> {
    await this.fileStore.appendBytes(`${PENDING_UPLOAD_DIRECTORY}/${name}`, new Uint8Array());
    await this.runWithTransferFile(name, bytes, (path) =>
      this.client
        .uploadFile(name, this.getAbsolutePath(path), { mimeType: 'application/octet-stream' })
        .catch(throwCloudError),
    );
  }

  async deleteObject(name: string): Promise<void> {
    for (const path of [name, `.${name}.icloud`]) {
      if (await this.client.exists(path).catch(throwCloudError)) {
        await this.client.unlink(path).catch(throwCloudError);
      }
    }
  }

  async hasPendingUploads(): Promise<boolean> {
    const paths = await this.fileStore.listFiles(PENDING_UPLOAD_DIRECTORY);
    const names = paths.map((path) => path.slice(PENDING_UPLOAD_DIRECTORY.length + 1));
    const states = await getUploadStates(names);
    for (const [index, path] of paths.entries()) {
      const isSettled = states[index] === 'uploaded' || states[index] === 'absent';
      if (isSettled) await this.fileStore.deleteFile(path);
    }
    if (states.includes('overQuota')) {
      throw new CodedError<CloudErrorCode>('cloudFull', 'An upload exceeds the iCloud quota');
    }
    return states.includes('pending');
  }

  /** From iOS 17 a file exists before it is downloaded. Returns null when its copy then fails. */
  private readContainerFile(name: string): Promise<Uint8Array | null> {
    return this.runWithTransferFile(name, new Uint8Array(), async (path) => {
      // `downloadFile` needs the directory to exist and the file not to.
      await this.fileStore.deleteFile(path);
      try {
        await this.client.downloadFile(name, this.getAbsolutePath(path));
      } catch (error) {
        if (getErrorCode(error) === CloudStorageErrorCode.WRITE_ERROR) return null;
        throwCloudError(error);
      }
      return this.fileStore.readBytes(path);
    });
  }

  private getAbsolutePath(path: string): string {
    return decodeURIComponent(this.fileStore.getUri(path).replace(/^file:\/\//, ''));
  }

  private async runWithTransferFile<Result>(
    name: string,
    bytes: Uint8Array,
    task: (path: string) => Promise<Result>,
  ): Promise<Result> {
    this.transferCount += 1;
    const path = `${TRANSFER_DIRECTORY}/${this.transferCount}-${name}`;
    await this.fileStore.writeBytes(path, bytes);
    try {
      return await task(path);
    } finally {
      await this.fileStore.deleteFile(path);
    }
  }
}

function throwCloudError(cause: unknown): never {
  const nativeCode = getErrorCode(cause);
  // The container has no directory while iCloud Drive is off for the app.
  const isAccountMissing = nativeCode === CloudStorageErrorCode.DIRECTORY_NOT_FOUND;
  throw new CodedError<CloudErrorCode>(
    isAccountMissing ? 'accountMissing' : 'cloudUnavailable',
    `iCloud failed with ${nativeCode}`,
    { cause },
  );
}
