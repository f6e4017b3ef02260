export type CloudProvider = 'iCloud' | 'googleDrive';

/**
 * - `accountMissing`: nobody is signed in, or the account has withdrawn the app's access.
 * - `signInCancelled`: the user closed the account screen.
 * - `offline`: the request did not reach the provider.
 * - `cloudFull`: the account has no storage left.
 * - `cloudUnavailable`: the provider refused or failed, and a later request can succeed.
 */
export type CloudErrorCode =
  'accountMissing' | 'signInCancelled' | 'offline' | 'cloudFull' | 'cloudUnavailable';

/**
 * A flat directory of immutable objects of at most 4 MiB in the user's own cloud account. Every
 * method rejects with a `CloudErrorCode`.
 */
export interface CloudStorage {
  readonly provider: CloudProvider;
  /** The only method that may show the provider's account screen. */
  signIn(): Promise<void>;
  /** Returns each name once. A listing can omit objects that exist. */
  listObjects(): Promise<string[]>;
  /** Returns null when the object does not exist or has not reached this device yet. */
  readObject(name: string): Promise<Uint8Array | null>;
  /** On iCloud the upload follows later, and `hasPendingUploads` reports it. */
  writeObject(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves when the object does not exist, too. */
  deleteObject(name: string): Promise<void>;
  /**
   * Returns whether an object that this device wrote, in any launch, has yet to reach the provider.
   * Rejects with code `cloudFull` when one exceeds the account's quota.
   */
  hasPendingUploads(): Promise<boolean>;
}
