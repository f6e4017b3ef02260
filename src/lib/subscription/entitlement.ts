import { z } from 'zod';

import type { Entitlement } from '@/services/billing-service';

const DAY_MS = 24 * 60 * 60 * 1_000;
const OFFLINE_GRACE_PERIOD_MS = 3 * DAY_MS;

export const entitlementSchema = z.object({
  isPremium: z.boolean().default(false),
  productId: z.string().nullable().default(null),
  expiresAt: z.number().nullable().default(null),
  checkedAt: z.number().default(0),
}) satisfies z.ZodType<Entitlement>;

/** Returns the last time at which `entitlement` holds without the store's confirmation. */
function getOfflineDeadline({ expiresAt, checkedAt }: Entitlement): number {
  return (expiresAt ?? checkedAt) + OFFLINE_GRACE_PERIOD_MS;
}

/** Returns the entitlement that applies at `now` when the store cannot be reached. */
export function getOfflineEntitlement(lastKnown: Entitlement, now: number): Entitlement {
  const hasLapsed = lastKnown.isPremium && now > getOfflineDeadline(lastKnown);
  return hasLapsed ? { ...lastKnown, isPremium: false } : lastKnown;
}

/** Returns the time until the next check: a day, or less when the offline deadline passes sooner. */
export function getRefreshDelay(entitlement: Entitlement, now: number): number {
  const remainingMs = getOfflineDeadline(entitlement) - now;
  // The store confirms Premium past the deadline while it retries a failed payment.
  return remainingMs < 0 ? DAY_MS : Math.min(remainingMs + 1, DAY_MS);
}
