import type { Library } from '@/lib/library';
import type { Services } from '@/services/services';

export interface SyncDependencies {}

export function createSyncDependencies(_library: Library, _services: Services): SyncDependencies {
  return {};
}
