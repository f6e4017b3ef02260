import type { JobQueue } from '@/lib/jobs/job-queue';
import type { Library } from '@/lib/library';
import type { Services } from '@/services/services';

import type { SyncDependencies } from './sync/sync-dependencies';

/** The extra argument of thunks, listeners and endpoints. */
export interface StoreDependencies extends SyncDependencies {
  services: Services;
  library: Library;
  jobQueue: JobQueue;
}
