import { HouseAdService } from '@/platform/house-ad-service';
import type { RewardedAdResult } from '@/services/ad-service';

import { delay } from './delay';

export const AD_OUTCOMES = ['reward', 'close early', 'fail to load', 'show house ad'] as const;

export const FAKE_AD_DURATION_MS = 1_000;

/** Resolves after a second without showing anything, unless `outcome` asks for the house ad. */
export class FakeAdService extends HouseAdService {
  outcome: (typeof AD_OUTCOMES)[number] = 'reward';
  banner: 'on' | 'off' = 'on';

  override async loadRewarded(): Promise<void> {
    if (this.outcome === 'fail to load') throw new Error('outcome is "fail to load"');
  }

  override async showRewarded(): Promise<RewardedAdResult> {
    if (this.outcome === 'show house ad') return super.showRewarded();
    await delay(FAKE_AD_DURATION_MS);
    return { rewarded: this.outcome === 'reward' };
  }

  override bannerEnabled(): boolean {
    return this.banner === 'on';
  }
}
