import { storeAIAvailability } from '@/lib/organise/ai-status';
import { enqueueStaleEmbeddings } from '@/lib/search/embed-chunks';
import { api, isCompletedMutation } from '@/store/api';
import {
  appUnmounted,
  isBackgroundTransition,
  isLaunchOrForeground,
  libraryChanged,
  selectLifecycleState,
} from '@/store/lifecycle-slice';
import { settingsChanged } from '@/store/settings-slice';
import type { AppThunk, StartListening } from '@/store/store-types';

import { aiAvailabilityChecked } from './ai-slice';

/** Asks the platform whether AI is available, and stores the answer. A failed check changes nothing. */
export function refreshAIAvailability(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { library, jobQueue }) => {
    const availability = await library.localAI.available().catch(() => null);
    if (!availability) return;
    if (!availability.isAvailable) jobQueue.pause();
    dispatch(settingsChanged({ aiAvailable: availability.isAvailable }));
    dispatch(aiAvailabilityChecked(availability));
  };
}

export function startAIListeners(startListening: StartListening): void {
  startListening({
    predicate: isLaunchOrForeground,
    async effect(_action, { dispatch, getState, extra }) {
      await dispatch(refreshAIAvailability());
      const isActive = selectLifecycleState(getState()) === 'active';
      if (isActive && getState().settings.aiAvailable) extra.jobQueue.resume();
    },
  });

  startListening({
    actionCreator: aiAvailabilityChecked,
    async effect({ payload }, { dispatch, getOriginalState, extra: { library, jobQueue } }) {
      const wasAvailable = getOriginalState().ai.availability?.isAvailable;
      // Runs at every check, so a write that fails on a full disk is repeated.
      const hasChanged = await storeAIAvailability(library, payload.isAvailable);
      if (hasChanged) dispatch(api.util.invalidateTags(['Items']));
      if (!payload.isAvailable) return;
      if (!wasAvailable) jobQueue.resume();
      await enqueueStaleEmbeddings(library);
      dispatch(api.util.invalidateTags(['Embeddings']));
      jobQueue.wake();
    },
  });

  // The platform models refuse requests from the background.
  startListening({
    predicate: (action) => appUnmounted.match(action) || isBackgroundTransition(action),
    effect: (_action, { extra }) => extra.jobQueue.pause(),
  });

  startListening({
    predicate: (action) => libraryChanged.match(action) || isCompletedMutation(action),
    effect: (_action, { extra }) => extra.jobQueue.wake(),
  });
}
