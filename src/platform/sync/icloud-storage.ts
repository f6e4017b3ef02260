import {
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
  CloudStorage as ICloudClient,
} from 'react-native-cloud-storage';

import type { CloudErrorCode, CloudStorage } from '@/services/cloud-storage';
import { CodedError, getErrorCode } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';

/** The library moves binary data only between files. Each launch empties the parent directory. */
const TRANSFER_DIRECTORY = 'temporary/icloud';

/** iCloud lists a file that it has not downloaded under this name. */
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
    if (!(await this.client.exists(name).catch(throwCloudError))) {
      // This only starts the download, and fails for an object that has been deleted.
      await this.client.triggerSync(name).catch(() => undefined);
      return null;
    }
    return this.runWithTransferFile(name, new Uint8Array(), async (path) => {
      // `downloadFile` needs the directory to exist and the file not to.
      await this.fileStore.deleteFile(path);
      await this.client.downloadFile(name, this.getAbsolutePath(path)).catch(throwCloudError);
      return this.fileStore.readBytes(path);
    });
  }

  writeObject(name: string, bytes: Uint8Array): Promise<void> {
    return this.runWithTransferFile(name, bytes, (path) =>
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
