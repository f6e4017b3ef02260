import type { Library } from '@/lib/library';
import { SyncEngine } from '@/lib/sync/sync-engine';
import { SyncScheduler } from '@/lib/sync/sync-scheduler';
import type { Services } from '@/services/services';

export interface SyncDependencies {
  syncEngine: SyncEngine;
  syncScheduler: SyncScheduler;
}

export function createSyncDependencies(library: Library, services: Services): SyncDependencies {
  return { syncEngine: new SyncEngine(library, services), syncScheduler: new SyncScheduler() };
}
