import Sqlite from 'better-sqlite3';

import { purgeExpiredTombstones } from '@/lib/items/delete-item';
import type { Library } from '@/lib/library';
import { deleteOrphanFiles } from '@/lib/media/media-files';
import { createCloudCopy } from '@/lib/sync/cloud-copy';
import { parseRecoveryCode } from '@/lib/sync/recovery-code';
import { SyncEngine, type SyncReport } from '@/lib/sync/sync-engine';
import { getErrorCode } from '@/services/coded-error';

import { createTestLibrary, type TestLibrary } from '../create-test-library';
import { MemoryFileStore } from '../fakes/memory-file-store';
import { createSqliteDatabase } from '../fakes/sqlite-database';
import { createSyncServices, type MemoryCloud } from '../fakes/sync-fakes';
import { runSilentSync } from '../sync-device';
import type { Random } from './random';
import { SimulatedProcess } from './simulated-process';
import type { TestOracle } from './test-oracle';
import { NO_FAULTS, UnreliableCloudStorage, type CloudFaults } from './unreliable-cloud-storage';

const FAULT_ERROR_CODES = ['offline', 'cloudFull', 'diskFull', 'markerMissing'];

export interface Simulation {
  random: Random;
  oracle: TestOracle;
  cloud: MemoryCloud;
  recoveryCode: string;
  /** The latest export of any device. */
  archive: Uint8Array | null;
  currentTime: number;
}

/** A phone whose database, files and key outlive its processes. */
export class SimulatedDevice {
  readonly fileStore = new MemoryFileStore();
  readonly cloudStorage: UnreliableCloudStorage;
  library!: TestLibrary;
  clockOffsetMs = 0;
  /** The device does not sync before this time. */
  absentUntil = 0;
  private readonly connection = new Sqlite(':memory:');
  private readonly database = createSqliteDatabase(this.connection);
  private readonly services;
  private process!: SimulatedProcess;
  private engine!: SyncEngine;

  private constructor(private readonly simulation: Simulation) {
    this.cloudStorage = new UnreliableCloudStorage(simulation.cloud, simulation.random);
    this.services = { ...createSyncServices(), cloudStorage: this.cloudStorage };
  }

  static async create(simulation: Simulation): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(simulation);
    await device.services.keyStore.setKey('current', parseRecoveryCode(simulation.recoveryCode));
    await device.launchApp();
    return device;
  }

  /** The library as the user's actions reach it, recorded in the oracle. */
  getUserLibrary(): Library {
    return this.simulation.oracle.observeLibrary(this.library);
  }

  /** Returns null when a fault ended the sync. */
  async sync(faults: CloudFaults = NO_FAULTS): Promise<SyncReport | null> {
    this.cloudStorage.faults = faults;
    try {
      return await runSilentSync(this.engine);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (!FAULT_ERROR_CODES.includes(errorCode)) throw error;
      if (errorCode === 'markerMissing') await this.confirmUpload();
      return null;
    }
  }

  async syncUntilKilled(faults: CloudFaults, callCount: number): Promise<void> {
    await this.process.runUntilKilled(callCount, () => this.sync(faults));
    if (this.process.isKilled) await this.launchApp();
  }

  close(): void {
    this.connection.close();
  }

  private async confirmUpload(): Promise<void> {
    this.cloudStorage.faults = NO_FAULTS;
    this.cloudStorage.condition = 'online';
    await createCloudCopy(this.services, this.simulation.recoveryCode);
  }

  private async launchApp(): Promise<void> {
    if (this.connection.inTransaction) this.connection.exec('ROLLBACK');
    this.process = new SimulatedProcess();
    this.library = await createTestLibrary({
      database: this.process.attachService(this.database),
      fileStore: this.process.attachService(this.fileStore),
      createId: () => this.simulation.random.createId(),
      getCurrentTime: () => this.simulation.currentTime + this.clockOffsetMs,
    });
    const cloudStorage = this.process.attachService(this.cloudStorage);
    this.engine = new SyncEngine(this.library, { ...this.services, cloudStorage });
    await deleteOrphanFiles(this.library);
    await purgeExpiredTombstones(this.library);
  }
}
