import type { AdService, HouseAdRequest, RewardedAdResult } from '@/services/ad-service';

/** Serves the ads that are bundled with the app. It makes no network request. */
export class HouseAdService implements AdService {
  private listener: ((request: HouseAdRequest) => void) | null = null;

  /** A bundled ad is always loaded. */
  async loadRewarded(): Promise<void> {}

  showRewarded(): Promise<RewardedAdResult> {
    return new Promise((resolve, reject) => {
      if (this.listener) this.listener({ resolve });
      else reject(new Error('showRewarded needs a listener from subscribeToHouseAds'));
    });
  }

  bannerEnabled(): boolean {
    return true;
  }

  subscribeToHouseAds(listener: (request: HouseAdRequest) => void): () => void {
    this.listener = listener;
    return () => {
      if (this.listener === listener) this.listener = null;
    };
  }
}
