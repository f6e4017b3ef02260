import dayjs from 'dayjs';

import { countRemainingAds, countRemainingQuestions, formatLocalDate } from '@/lib/quota/quota';
import type { AppRuntime } from '@/store/create-store';
import { adCompleted, localDateRead, questionSpent } from '@/store/quota/quota-slice';
import { entitlementReceived } from '@/store/subscription/entitlement-slice';

import type { ControlGroup } from '../dev-environment';

/** Shortcuts to the states that otherwise take a day of questions, or a month of waiting. */
export function createQuotaControls(getStore: () => AppRuntime['store']): ControlGroup {
  function spendAllQuestions(): void {
    const store = getStore();
    while (countRemainingQuestions(store.getState().quota) > 0) store.dispatch(questionSpent());
  }

  function spendAllAds(): void {
    const store = getStore();
    while (countRemainingAds(store.getState().quota) > 0) store.dispatch(adCompleted());
    spendAllQuestions();
  }

  function startNextDay(): void {
    const nextDay = dayjs(getStore().getState().quota.date).add(1, 'day');
    getStore().dispatch(localDateRead(formatLocalDate(nextDay.valueOf())));
  }

  /** With Billing set to "time out", Premium then lapses by the offline rule. */
  function approachOfflineDeadline(): void {
    const expiresAt = dayjs().subtract(72, 'hour').add(10, 'second').valueOf();
    getStore().dispatch(
      entitlementReceived({ isPremium: true, productId: null, expiresAt, checkedAt: expiresAt }),
    );
  }

  return {
    title: 'Quota',
    controls: [
      { label: 'Use up the questions', run: spendAllQuestions },
      { label: 'Use up the questions and ads', run: spendAllAds },
      { label: 'Start the next quota day', run: startNextDay },
      { label: 'Premium with 10 s of offline grace left', run: approachOfflineDeadline },
    ],
  };
}
