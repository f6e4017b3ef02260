import { act, screen } from '@testing-library/react-native';

import { FAKE_AD_DURATION_MS } from '../../dev/FakeAdService';
import { advanceTime } from '../advance-time';
import { createTestServices } from '../create-test-services';
import { renderApp } from '../render-app';

const QUESTION = 'When is the budget review?';
const ASK_INPUT_LABEL = 'Ask about anything you saved';
const LIMIT_TITLE = "You've used today's questions";
const WATCH_AD = 'Watch ad for +3';
const BANNER = /^Ad:/;

beforeEach(() => jest.setSystemTime(new Date(2027, 2, 10, 12)));

async function launchWithQuota(quota = {}, services = createTestServices()) {
  const app = await renderApp({ services, quota });

  async function askQuestion() {
    await app.fill(ASK_INPUT_LABEL, QUESTION);
    await app.press('Send question');
  }

  return { ...app, askQuestion };
}

describe('the limit sheet', () => {
  it.each([
    { outcome: 'fail to load', message: /The ad didn't load/ },
    { outcome: 'close early', message: /The ad was closed early/ },
  ] as const)('stays open with no bonus on "$outcome"', async ({ outcome, message }) => {
    const { askQuestion, press, services } = await launchWithQuota({ used: 5 });
    services.ads.outcome = outcome;
    await askQuestion();

    await press(WATCH_AD);
    await advanceTime(FAKE_AD_DURATION_MS);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('0 of 5 left today')).toBeOnTheScreen();
  });

  it('leads through Upgrade to the paywall', async () => {
    const { askQuestion, press } = await launchWithQuota({ used: 5 });
    await askQuestion();

    await press('Upgrade');

    expect(screen.getByRole('button', { name: 'Buy Premium' })).toBeEnabled();
  });

  it('closes at midnight', async () => {
    jest.setSystemTime(new Date(2027, 2, 10, 23, 59, 50));
    const { askQuestion } = await launchWithQuota({ used: 5 });
    await askQuestion();
    expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(screen.queryByText(LIMIT_TITLE)).toBeNull();
    expect(screen.getByText('5 of 5 left today')).toBeOnTheScreen();
  });
});

describe('the house ad', () => {
  async function openHouseAd() {
    const app = await launchWithQuota({ used: 5 });
    app.services.ads.outcome = 'show house ad';
    await app.askQuestion();
    await app.user.press(screen.getByRole('button', { name: WATCH_AD }));
    await advanceTime(0);
    return app;
  }

  it.each([
    { watchedMs: 14_000, expected: '0 of 5 left today' },
    { watchedMs: 15_000, expected: '3 of 8 left today' },
  ])('leaves $expected when closed after $watchedMs ms', async ({ watchedMs, expected }) => {
    const { press } = await openHouseAd();
    await advanceTime(watchedMs);

    await press('Close ad');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('does not count time in the background', async () => {
    const { changeLifecycle } = await openHouseAd();

    await changeLifecycle('background');
    await advanceTime(5_000);
    await changeLifecycle('active');

    expect(screen.getByText('15 s')).toBeOnTheScreen();
  });
});

describe('the paywall', () => {
  async function openPaywall(services = createTestServices()) {
    const app = await launchWithQuota({}, services);
    await app.press(BANNER);
    return app;
  }

  it('changes nothing and says so when the purchase is refused', async () => {
    const { press, services, store } = await openPaywall();
    services.billing.outcome = 'refuse';

    await press('Buy Premium');

    expect(screen.getByText(/The store declined the purchase/)).toBeOnTheScreen();
    expect(store.getState().entitlement.isPremium).toBe(false);
  });

  it('grants Premium only when a pending purchase is approved', async () => {
    const { press, services } = await openPaywall();
    services.billing.outcome = 'pending';
    await press('Buy Premium');
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

    await act(() => services.billing.approvePendingPurchase());
    await advanceTime();

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    const { press } = await openPaywall();

    await press('Restore purchases');

    expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
  });

  it('loads the price on Try again after the store timed out', async () => {
    const services = createTestServices();
    services.billing.outcome = 'time out';
    const { press } = await openPaywall(services);
    expect(screen.getByRole('button', { name: 'Buy Premium' })).toBeDisabled();
    await advanceTime(10_000);
    expect(screen.getByText(/The store can't be reached/)).toBeOnTheScreen();
    services.billing.outcome = 'succeed';

    await press('Try again');

    expect(screen.getByText('$4.99 / month')).toBeOnTheScreen();
  });
});
