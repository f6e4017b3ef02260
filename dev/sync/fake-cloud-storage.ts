import type { CloudErrorCode, CloudProvider, CloudStorage } from '@/services/cloud-storage';
import { CodedError } from '@/services/coded-error';

const MAX_OBJECT_BYTE_COUNT = 4 * 2 ** 20;

/** `uploading` is `online` with writes that the provider has accepted and not yet uploaded. */
export const CLOUD_CONDITIONS = ['online', 'offline', 'full', 'unavailable', 'uploading'] as const;
export const CLOUD_ACCOUNTS = ['first', 'second', 'none'] as const;

type MaybePromise<Value> = Value | Promise<Value>;

/** The storage that devices share, with each object under `<account>/<name>`. A `Map` is one. */
export interface CloudBackend {
  keys(): MaybePromise<Iterable<string>>;
  get(path: string): MaybePromise<Uint8Array | undefined>;
  set(path: string, bytes: Uint8Array): unknown;
  delete(path: string): unknown;
}

function createCloudError(code: CloudErrorCode): CodedError {
  return new CodedError(code, `FakeCloudStorage is set to fail with ${code}`);
}

/** One device's connection to a cloud. `condition` and `account` are that device's switches. */
export class FakeCloudStorage implements CloudStorage {
  provider: CloudProvider = 'iCloud';
  condition: (typeof CLOUD_CONDITIONS)[number] = 'online';
  account: (typeof CLOUD_ACCOUNTS)[number] = 'first';

  constructor(private readonly backend: CloudBackend) {}

  async signIn(): Promise<void> {
    this.getAccountPrefix();
  }

  async listObjects(): Promise<string[]> {
    const prefix = this.getAccountPrefix();
    const paths = [...(await this.backend.keys())].filter((path) => path.startsWith(prefix));
    return paths.map((path) => path.slice(prefix.length));
  }

  async readObject(name: string): Promise<Uint8Array | null> {
    return (await this.backend.get(this.getAccountPrefix() + name))?.slice() ?? null;
  }

  async writeObject(name: string, bytes: Uint8Array): Promise<void> {
    const path = this.getAccountPrefix() + name;
    if (this.condition === 'full') throw createCloudError('cloudFull');
    if (bytes.length > MAX_OBJECT_BYTE_COUNT) {
      throw new RangeError(`${name} has ${bytes.length} bytes, above ${MAX_OBJECT_BYTE_COUNT}`);
    }
    await this.backend.set(path, bytes.slice());
  }

  async deleteObject(name: string): Promise<void> {
    await this.backend.delete(this.getAccountPrefix() + name);
  }

  async hasPendingUploads(): Promise<boolean> {
    return this.condition === 'uploading';
  }

  /** Throws what a request would, when it cannot reach the account. */
  private getAccountPrefix(): string {
    if (this.account === 'none') throw createCloudError('accountMissing');
    if (this.condition === 'offline') throw createCloudError('offline');
    if (this.condition === 'unavailable') throw createCloudError('cloudUnavailable');
    return `${this.account}/`;
  }
}
