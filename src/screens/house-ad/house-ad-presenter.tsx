import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { Coverable } from '@/components/organisms/coverable';
import { useDependencies } from '@/hooks/use-dependencies';
import type { HouseAdRequest } from '@/services/ad-service';

import { RewardedAdScreen } from './rewarded-ad-screen';

/** Shows the rewarded ad over `children` when the ad service requests it. */
export function HouseAdPresenter({ children }: { children: ReactNode }): ReactElement {
  const { ads } = useDependencies().services;
  const [request, setRequest] = useState<HouseAdRequest | null>(null);

  useEffect(() => ads.subscribeToHouseAds(setRequest), [ads]);

  function closeAd(rewarded: boolean): void {
    request?.resolve({ rewarded });
    setRequest(null);
  }

  return (
    <Coverable cover={request && <RewardedAdScreen onClose={closeAd} />}>{children}</Coverable>
  );
}
