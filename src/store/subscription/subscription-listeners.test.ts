import type { Entitlement } from '@/services/billing-service';
import { appUnmounted } from '@/store/lifecycle-slice';

import { createTestServices } from '../../../test/create-test-services';
import { launchRuntime } from '../../../test/launch-runtime';
import { purchasePremium, restorePurchases } from './subscription-thunks';

const DAY_MS = 86_400_000;
const FREE = { isPremium: false, productId: null, expiresAt: null, checkedAt: 0 };

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function createPremium(expiresInMs: number): Entitlement {
  return { isPremium: true, productId: 'p', expiresAt: Date.now() + expiresInMs, checkedAt: 0 };
}

async function launchWithLastKnown(entitlement: Entitlement, services = createTestServices()) {
  await services.keyValueStore.setItem('entitlement', JSON.stringify(entitlement));
  const runtime = await launchRuntime(services);
  return { ...runtime, getIsPremium: () => runtime.store.getState().entitlement.isPremium };
}

function createServicesWithReply(getEntitlement: () => Promise<Entitlement>) {
  const services = createTestServices();
  jest.spyOn(services.billing, 'getEntitlement').mockImplementation(getEntitlement);
  return services;
}

describe('refreshing', () => {
  it("replaces the last known state with the store's at launch", async () => {
    const { getIsPremium } = await launchWithLastKnown(createPremium(DAY_MS));

    expect(getIsPremium()).toBe(false);
  });

  it('finds a new subscription on a return to the foreground', async () => {
    const { services, changeLifecycle, getIsPremium } = await launchWithLastKnown(FREE);
    await services.billing.storeSubscription();

    await changeLifecycle('active');

    expect(getIsPremium()).toBe(true);
  });

  it('keeps Premium long past expiresAt while the store confirms it', async () => {
    const inBillingRetry = createPremium(-10 * DAY_MS);
    const services = createServicesWithReply(async () => inBillingRetry);
    const { getIsPremium } = await launchWithLastKnown(inBillingRetry, services);

    await jest.advanceTimersByTimeAsync(2 * DAY_MS);

    expect(getIsPremium()).toBe(true);
  });

  it('ignores a slow reply that was requested before a purchase', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5_000, FREE)));
    const { store, getIsPremium } = await launchWithLastKnown(FREE, services);

    await store.dispatch(purchasePremium());
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getIsPremium()).toBe(true);
  });

  it('stops asking the store once the app has unmounted', async () => {
    const services = createServicesWithReply(async () => createPremium(DAY_MS));
    const { store } = await launchWithLastKnown(FREE, services);

    store.dispatch(appUnmounted());
    await jest.advanceTimersByTimeAsync(2 * DAY_MS);
    await services.billing.endSubscription();

    expect(services.billing.getEntitlement).toHaveBeenCalledTimes(1);
  });
});

describe('with the store unreachable', () => {
  it('keeps Premium to the last moment of the 3 days while the app stays open', async () => {
    const services = createServicesWithReply(() => Promise.reject(new Error('offline')));
    const { getIsPremium } = await launchWithLastKnown(createPremium(0), services);

    await jest.advanceTimersByTimeAsync(3 * DAY_MS);
    expect(getIsPremium()).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(getIsPremium()).toBe(false);
  });

  it('ends an overdue Premium when the store has not replied in 10 s', async () => {
    const services = createServicesWithReply(() => new Promise(() => {}));
    const { getIsPremium } = await launchWithLastKnown(createPremium(-4 * DAY_MS), services);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(getIsPremium()).toBe(false);
  });

  it('reports a paid purchase as unconfirmed, not as failed', async () => {
    const services = createServicesWithReply(() => Promise.reject(new Error('offline')));
    const { store } = await launchWithLastKnown(FREE, services);

    expect(await store.dispatch(purchasePremium())).toBe('unconfirmed');
  });
});

it('keeps Premium when a restore is refused', async () => {
  const { services, store, getIsPremium } = await launchWithLastKnown(FREE);
  await store.dispatch(purchasePremium());
  services.billing.outcome = 'refuse';

  expect(await store.dispatch(restorePurchases())).toBe('restoreRefused');
  expect(getIsPremium()).toBe(true);
});
