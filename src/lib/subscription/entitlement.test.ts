import { getOfflineEntitlement, getRefreshDelay } from './entitlement';

const DAY_MS = 86_400_000;
const EXPIRES_AT = 100 * DAY_MS;
const DEADLINE = EXPIRES_AT + 3 * DAY_MS;
const PREMIUM = { isPremium: true, productId: 'premium', expiresAt: EXPIRES_AT, checkedAt: DAY_MS };

describe('getOfflineEntitlement', () => {
  it('keeps Premium in the last millisecond of the 3 days', () => {
    expect(getOfflineEntitlement(PREMIUM, DEADLINE)).toEqual(PREMIUM);
  });

  it('ends Premium one millisecond later', () => {
    expect(getOfflineEntitlement(PREMIUM, DEADLINE + 1).isPremium).toBe(false);
  });

  it('counts the 3 days from checkedAt when the store gave no expiry', () => {
    const entitlement = { ...PREMIUM, expiresAt: null };

    expect(getOfflineEntitlement(entitlement, 4 * DAY_MS).isPremium).toBe(true);
    expect(getOfflineEntitlement(entitlement, 4 * DAY_MS + 1).isPremium).toBe(false);
  });
});

describe('getRefreshDelay', () => {
  it.each([
    { name: 'is a day when the deadline is far', now: 0, expected: DAY_MS },
    { name: 'ends just past a near deadline', now: DEADLINE - 500, expected: 501 },
    { name: 'is a day when the deadline has passed', now: DEADLINE + 1, expected: DAY_MS },
  ])('$name', ({ now, expected }) => {
    expect(getRefreshDelay(PREMIUM, now)).toBe(expected);
  });
});
