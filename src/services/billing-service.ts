export interface Product {
  productId: string;
  /** The store's localised price, such as `$4.99`. */
  price: string;
  period: { count: number; unit: 'day' | 'week' | 'month' | 'year' };
}

/** Times are milliseconds since the Unix epoch. */
export interface Entitlement {
  isPremium: boolean;
  productId: string | null;
  expiresAt: number | null;
  checkedAt: number;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export type BillingErrorCode = 'storeUnreachable' | 'purchaseRefused';

/** The app store's own billing. A store error rejects; it never resolves as "not premium". */
export interface BillingService {
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Calls `listener` when the store reports a change, such as an approved pending purchase. */
  subscribeToChanges(listener: () => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}
