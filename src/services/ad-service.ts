export interface RewardedAdResult {
  rewarded: boolean;
}

/** A request to show one of the ads that are bundled with the app. */
export interface HouseAdRequest {
  resolve(result: RewardedAdResult): void;
}

/** No method takes content, so no ad can depend on it. */
export interface AdService {
  /** Rejects when no ad can be loaded. */
  loadRewarded(): Promise<void>;
  /** `rewarded` is false when the ad was closed before its end. */
  showRewarded(): Promise<RewardedAdResult>;
  bannerEnabled(): boolean;
  /** `listener` shows the ad and resolves the request. Returns a function that removes it. */
  subscribeToHouseAds(listener: (request: HouseAdRequest) => void): () => void;
}
