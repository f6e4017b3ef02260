import type { KeyValueStore } from '@/services/key-value-store';
import type { Services } from '@/services/services';

import { createChoice, type DevFeature } from '../dev-control';
import { AD_OUTCOMES, FakeAdService } from '../FakeAdService';
import { BILLING_OUTCOMES, FakeBilling } from '../FakeBilling';

/** Billing and ads, which are fakes in a browser and on a phone. */
export function createStoreFeature(
  keyValueStore: KeyValueStore,
): DevFeature<Pick<Services, 'billing' | 'ads'>> {
  const billing = new FakeBilling(keyValueStore);
  const ads = new FakeAdService();

  return {
    title: 'Subscription and ads',
    services: { billing, ads },
    controls: [
      createChoice('Billing', billing, 'outcome', BILLING_OUTCOMES),
      { label: 'Approve pending purchase', run: () => billing.approvePendingPurchase() },
      { label: 'Subscribe on another device', run: () => billing.storeSubscription() },
      { label: 'End subscription', run: () => billing.endSubscription() },
      createChoice('Rewarded ad', ads, 'outcome', AD_OUTCOMES),
      createChoice('Banner ad, from the next launch', ads, 'banner', ['on', 'off']),
    ],
  };
}
