import dayjs from 'dayjs';

import type { BillingService, Entitlement, Product } from '@/services/billing-service';
import { CodedError } from '@/services/coded-error';

import { getStoreBillingModule, type StoreSubscription } from '../../modules/store-billing';

/** The subscription's id in App Store Connect and in the Play Console. */
const PRODUCT_ID = 'sheaf.premium.monthly';

const PERIOD_UNITS: Record<string, Product['period']['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function parsePeriod(duration: string): Product['period'] {
  const [, count, designator = ''] = /^P([1-9]\d*)([DWMY])$/.exec(duration) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) throw new CodedError('storeUnreachable', `Unsupported billing period ${duration}`);
  return { count: Number(count), unit };
}

async function getProduct(): Promise<Product> {
  const { price, period } = await getStoreBillingModule().getProduct(PRODUCT_ID);
  return { productId: PRODUCT_ID, price, period: parsePeriod(period) };
}

/** Play reports no expiry, so the next renewal after `now` stands in for it. */
async function getExpiry(subscription: StoreSubscription, now: number): Promise<number> {
  if (subscription.expiresAt !== undefined) return subscription.expiresAt;
  const { count, unit } = (await getProduct()).period;
  const purchasedAt = dayjs(subscription.purchasedAt);
  const elapsedPeriodCount = Math.max(0, Math.floor(dayjs(now).diff(purchasedAt, unit) / count));
  return purchasedAt.add((elapsedPeriodCount + 1) * count, unit).valueOf();
}

async function getEntitlement(): Promise<Entitlement> {
  const subscription = await getStoreBillingModule().getSubscription(PRODUCT_ID);
  const checkedAt = Date.now();
  if (!subscription) return { isPremium: false, productId: null, expiresAt: null, checkedAt };
  const expiresAt = await getExpiry(subscription, checkedAt);
  return { isPremium: true, productId: PRODUCT_ID, expiresAt, checkedAt };
}

export const deviceBilling: BillingService = {
  getProduct,
  getEntitlement,
  purchase: () => getStoreBillingModule().purchaseProduct(PRODUCT_ID),
  async restore() {
    await getStoreBillingModule().syncPurchases();
    return getEntitlement();
  },
  subscribeToChanges(listener) {
    const subscription = getStoreBillingModule().addListener('onPurchasesChange', listener);
    return () => subscription.remove();
  },
  openSubscriptionManagement: () => getStoreBillingModule().openSubscriptionManagement(PRODUCT_ID),
};
