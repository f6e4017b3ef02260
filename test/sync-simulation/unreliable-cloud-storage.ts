import { CodedError } from '@/services/coded-error';

import { FakeCloudStorage } from '../../dev/sync/fake-cloud-storage';
import type { MemoryCloud } from '../fakes/sync-fakes';
import type { Random } from './random';

const MAX_LATENCY_TICKS = 60;

export interface CloudFaults {
  /** The probability that a listing omits an object, or that a read finds it not yet arrived. */
  omissionRate: number;
  /** The probability that a write or deletion takes effect and then reports a failure. */
  failureRate: number;
}

export const NO_FAULTS: CloudFaults = { omissionRate: 0, failureRate: 0 };

/** A cloud connection with random latency, which interleaves concurrent syncs, and with `faults`. */
export class UnreliableCloudStorage extends FakeCloudStorage {
  faults = NO_FAULTS;
  /** The count of reads, writes and deletions. */
  transferCount = 0;

  constructor(
    cloud: MemoryCloud,
    private readonly random: Random,
  ) {
    super(cloud);
  }

  override async listObjects(): Promise<string[]> {
    const names = await super.listObjects();
    return names.filter(() => !this.random.getBoolean(this.faults.omissionRate));
  }

  override async readObject(name: string): Promise<Uint8Array | null> {
    await this.startTransfer();
    const isDelayed = !name.endsWith('-key') && this.random.getBoolean(this.faults.omissionRate);
    return isDelayed ? null : super.readObject(name);
  }

  override async writeObject(name: string, bytes: Uint8Array): Promise<void> {
    await this.startTransfer();
    await super.writeObject(name, bytes);
    this.failRandomly();
  }

  override async deleteObject(name: string): Promise<void> {
    await this.startTransfer();
    await super.deleteObject(name);
    this.failRandomly();
  }

  private async startTransfer(): Promise<void> {
    this.transferCount += 1;
    for (let tick = this.random.getInteger(MAX_LATENCY_TICKS); tick > 0; tick -= 1) await null;
  }

  private failRandomly(): void {
    if (this.random.getBoolean(this.faults.failureRate)) {
      throw new CodedError('offline', 'The simulated response was lost');
    }
  }
}
