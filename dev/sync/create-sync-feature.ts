import type { SyncServices } from '@/services/sync-services';

import type { DevFeature } from '../dev-control';
import type { FeatureContext } from '../feature-context';

export function createSyncFeature(_context: FeatureContext): DevFeature<SyncServices> {
  return { title: 'Sync', services: {}, controls: [] };
}
