import { CodedError } from '@/services/coded-error';

import { getStoreBillingModule } from '../../modules/store-billing';
import { deviceBilling } from './device-billing';

jest.mock('../../modules/store-billing');

const PRODUCT_ID = 'sheaf.premium.monthly';

const nativeModule = {
  getProduct: jest.fn(),
  getSubscription: jest.fn(),
  syncPurchases: jest.fn(),
  addListener: jest.fn(),
};

const parseLocalTime = (text) => new Date(text).getTime();

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(getStoreBillingModule).mockReturnValue(nativeModule);
});

it.each([
  ['P1M', { count: 1, unit: 'month' }],
  ['P7D', { count: 7, unit: 'day' }],
  ['P4W', { count: 4, unit: 'week' }],
  ['P1Y', { count: 1, unit: 'year' }],
])("returns the store's price and parses the period %s", async (period, expectedPeriod) => {
  nativeModule.getProduct.mockResolvedValue({ price: '¥600', period });

  expect(await deviceBilling.getProduct()).toEqual({
    productId: PRODUCT_ID,
    price: '¥600',
    period: expectedPeriod,
  });
});

it.each(['P1?', 'P1Y6M', 'P0M'])(
  'rejects the period %s instead of misstating it',
  async (period) => {
    nativeModule.getProduct.mockResolvedValue({ price: '¥600', period });

    await expect(deviceBilling.getProduct()).rejects.toThrow(period);
  },
);

it('is not premium without a subscription', async () => {
  nativeModule.getSubscription.mockResolvedValue(null);

  expect(await deviceBilling.getEntitlement()).toEqual({
    isPremium: false,
    productId: null,
    expiresAt: null,
    checkedAt: Date.now(),
  });
});

it("stays premium past the expiry during the store's grace period", async () => {
  const expiresAt = Date.now() - 1;
  nativeModule.getSubscription.mockResolvedValue({ purchasedAt: 0, expiresAt });

  expect(await deviceBilling.getEntitlement()).toMatchObject({
    isPremium: true,
    productId: PRODUCT_ID,
    expiresAt,
  });
});

it.each([
  ['P1M', '2027-01-31T12:00', '2027-02-28T12:00'],
  ['P1M', '2027-03-31T11:59', '2027-03-31T12:00'],
  ['P1M', '2027-03-31T12:00', '2027-04-30T12:00'],
  ['P3M', '2027-05-15T12:00', '2027-07-31T12:00'],
  ['P1M', '2026-06-01T12:00', '2027-02-28T12:00'],
])('estimates a missing expiry for period %s at %s as %s', async (period, now, expectedExpiry) => {
  jest.setSystemTime(parseLocalTime(now));
  nativeModule.getProduct.mockResolvedValue({ price: '¥600', period });
  nativeModule.getSubscription.mockResolvedValue({
    purchasedAt: parseLocalTime('2027-01-31T12:00'),
  });

  expect((await deviceBilling.getEntitlement()).expiresAt).toBe(parseLocalTime(expectedExpiry));
});

it('rejects when the store is unreachable, instead of ending Premium', async () => {
  nativeModule.getSubscription.mockRejectedValue(new CodedError('storeUnreachable', 'offline'));

  await expect(deviceBilling.getEntitlement()).rejects.toMatchObject({ code: 'storeUnreachable' });
});

it('restores a subscription that arrives only with the sync', async () => {
  nativeModule.syncPurchases.mockImplementation(async () => {
    nativeModule.getSubscription.mockResolvedValue({ purchasedAt: 0, expiresAt: Date.now() + 1 });
  });

  expect(await deviceBilling.restore()).toMatchObject({ isPremium: true });
});

it('reports changes until the listener is removed', () => {
  const listeners = new Set();
  nativeModule.addListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const emitChange = () => listeners.forEach((listener) => listener());
  const listener = jest.fn();

  const unsubscribe = deviceBilling.subscribeToChanges(listener);
  emitChange();
  unsubscribe();
  emitChange();

  expect(listener).toHaveBeenCalledTimes(1);
});
