import debounce from 'lodash.debounce';

import type { JobQueueListener } from '@/lib/jobs/job-queue';
import { api } from '@/store/api';
import type { AppDispatch } from '@/store/store-types';

import { refreshAIAvailability } from './ai-listeners';

/** A backlog can complete tens of jobs a second, and each invalidation refetches whole lists. */
const INVALIDATION_INTERVAL_MS = 2_000;
const THROTTLE_OPTIONS = { leading: true, maxWait: INVALIDATION_INTERVAL_MS };

/** Refreshes the screens after the first and the last job of a run, and at intervals between. */
export function createJobQueueListener(getDispatch: () => AppDispatch): JobQueueListener {
  const invalidators = {
    organise: debounce(
      () => getDispatch()(api.util.invalidateTags(['Items', 'Labels'])),
      INVALIDATION_INTERVAL_MS,
      THROTTLE_OPTIONS,
    ),
    embed: debounce(
      () => getDispatch()(api.util.invalidateTags(['Embeddings'])),
      INVALIDATION_INTERVAL_MS,
      THROTTLE_OPTIONS,
    ),
  };

  return {
    onJobComplete: (job) => void invalidators[job.kind](),
    onIdle() {
      for (const invalidator of Object.values(invalidators)) {
        invalidator.flush();
        invalidator.cancel();
      }
    },
    onModelUnavailable: () => void getDispatch()(refreshAIAvailability()),
  };
}
