import dayjs from 'dayjs';

import type {
  BillingErrorCode,
  BillingService,
  Entitlement,
  Product,
  PurchaseOutcome,
} from '@/services/billing-service';
import { CodedError } from '@/services/coded-error';
import type { KeyValueStore } from '@/services/key-value-store';

import { delay } from './delay';

export const BILLING_OUTCOMES = ['succeed', 'cancel', 'time out', 'refuse', 'pending'] as const;

const FAKE_BILLING_TIMEOUT_MS = 10_000;

const STORAGE_KEY = 'fakeBilling';

const PRODUCT: Product = {
  productId: 'sheaf.premium.monthly',
  price: '$4.99',
  period: { count: 1, unit: 'month' },
};

function createFreeEntitlement(): Entitlement {
  return { isPremium: false, productId: null, expiresAt: null, checkedAt: Date.now() };
}

/** An app store whose subscription lasts one month and does not renew. */
export class FakeBilling implements BillingService {
  outcome: (typeof BILLING_OUTCOMES)[number] = 'succeed';
  private readonly listeners = new Set<() => void>();

  constructor(private readonly keyValueStore: KeyValueStore) {}

  async getProduct(): Promise<Product> {
    await this.connectToStore();
    return PRODUCT;
  }

  async purchase(): Promise<PurchaseOutcome> {
    await this.connectToStore();
    this.throwIfRefusing();
    if (this.outcome === 'cancel') return 'cancelled';
    if (this.outcome === 'pending') return 'pending';
    await this.storeSubscription();
    return 'purchased';
  }

  async restore(): Promise<Entitlement> {
    this.throwIfRefusing();
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.connectToStore();
    const json = await this.keyValueStore.getItem(STORAGE_KEY);
    const stored: Entitlement = json ? JSON.parse(json) : createFreeEntitlement();
    const isActive = stored.expiresAt !== null && Date.now() <= stored.expiresAt;
    return isActive ? { ...stored, checkedAt: Date.now() } : createFreeEntitlement();
  }

  subscribeToChanges(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openSubscriptionManagement(): Promise<void> {
    await this.connectToStore();
  }

  /** Records a subscription without telling the app, as a purchase on another device does. */
  async storeSubscription(): Promise<void> {
    const entitlement: Entitlement = {
      isPremium: true,
      productId: PRODUCT.productId,
      expiresAt: dayjs().add(PRODUCT.period.count, PRODUCT.period.unit).valueOf(),
      checkedAt: Date.now(),
    };
    await this.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(entitlement));
  }

  async approvePendingPurchase(): Promise<void> {
    await this.storeSubscription();
    this.emitChange();
  }

  async endSubscription(): Promise<void> {
    await this.keyValueStore.removeItem(STORAGE_KEY);
    this.emitChange();
  }

  private emitChange(): void {
    for (const listener of this.listeners) listener();
  }

  private async connectToStore(): Promise<void> {
    if (this.outcome !== 'time out') return;
    await delay(FAKE_BILLING_TIMEOUT_MS);
    throw new CodedError<BillingErrorCode>('storeUnreachable', 'outcome is "time out"');
  }

  private throwIfRefusing(): void {
    if (this.outcome !== 'refuse') return;
    throw new CodedError<BillingErrorCode>('purchaseRefused', 'outcome is "refuse"');
  }
}
