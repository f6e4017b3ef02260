import { countRemainingQuestions, formatLocalDate } from '@/lib/quota/quota';
import type { RootState } from '@/store/root-reducer';
import type { AppThunk } from '@/store/store-types';
import { selectIsPremium } from '@/store/subscription/entitlement-slice';

import { limitSheetOpened } from './limit-sheet-slice';
import { adCompleted, localDateRead, questionSpent, selectQuota } from './quota-slice';

export type RewardedAdOutcome = 'rewarded' | 'closedEarly' | 'failed';

export function selectCanAskQuestion(state: RootState): boolean {
  return selectIsPremium(state) || countRemainingQuestions(selectQuota(state)) > 0;
}

export function refreshQuota(): AppThunk {
  return (dispatch) => void dispatch(localDateRead(formatLocalDate(Date.now())));
}

/** Returns whether a question may be asked now, and opens the limit sheet when it may not. */
export function checkQuestionAllowed(): AppThunk<boolean> {
  return (dispatch, getState) => {
    dispatch(refreshQuota());
    if (selectCanAskQuestion(getState())) return true;
    dispatch(limitSheetOpened());
    return false;
  };
}

/** Dispatch once for each returned answer. "Not found" and errors are not answers. */
export function questionAnswered(): AppThunk {
  return (dispatch, getState) => {
    dispatch(refreshQuota());
    if (!selectIsPremium(getState())) dispatch(questionSpent());
  };
}

export function watchRewardedAd(): AppThunk<Promise<RewardedAdOutcome>> {
  return async (dispatch, _getState, { services: { ads } }) => {
    try {
      await ads.loadRewarded();
      const { rewarded } = await ads.showRewarded();
      if (!rewarded) return 'closedEarly';
    } catch {
      return 'failed';
    }
    dispatch(refreshQuota());
    dispatch(adCompleted());
    return 'rewarded';
  };
}
