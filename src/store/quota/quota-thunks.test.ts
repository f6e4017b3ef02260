import { countRemainingQuestions } from '@/lib/quota/quota';

import { createTestServices } from '../../../test/create-test-services';
import { launchRuntime } from '../../../test/launch-runtime';
import { checkQuestionAllowed, questionAnswered, watchRewardedAd } from './quota-thunks';

const MINUTE_MS = 60_000;

beforeEach(() => void jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 58) }));
afterEach(() => void jest.useRealTimers());

async function launchAfterAnswers(answerCount: number, services = createTestServices()) {
  const runtime = await launchRuntime(services);
  for (let index = 0; index < answerCount; index++) runtime.store.dispatch(questionAnswered());
  return {
    ...runtime,
    getRemainingCount: () => countRemainingQuestions(runtime.store.getState().quota),
  };
}

it.each([
  { answerCount: 4, expected: true },
  { answerCount: 5, expected: false },
])('allows a question after $answerCount answers: $expected', async ({ answerCount, expected }) => {
  const { store } = await launchAfterAnswers(answerCount);

  expect(store.dispatch(checkQuestionAllowed())).toBe(expected);
  expect(store.getState().limitSheet.isOpen).toBe(!expected);
});

it('does not count the answers of a Premium user', async () => {
  const services = createTestServices();
  await services.billing.storeSubscription();

  const { getRemainingCount } = await launchAfterAnswers(6, services);

  expect(getRemainingCount()).toBe(5);
});

it('keeps the count across a relaunch', async () => {
  const { services } = await launchAfterAnswers(2);

  const { getRemainingCount } = await launchAfterAnswers(0, services);

  expect(getRemainingCount()).toBe(3);
});

it('resets at local midnight, and not before, while the app stays open', async () => {
  const { getRemainingCount } = await launchAfterAnswers(5);

  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS - 1);
  expect(getRemainingCount()).toBe(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(getRemainingCount()).toBe(5);
});

it('resets on a return from the background, where no timer ran', async () => {
  const { changeLifecycle, getRemainingCount } = await launchAfterAnswers(5);
  await changeLifecycle('background');
  jest.setSystemTime(new Date(2027, 2, 11, 8));

  await changeLifecycle('active');

  expect(getRemainingCount()).toBe(5);
});

it('stays empty when the date is set back', async () => {
  const { store } = await launchAfterAnswers(5);

  jest.setSystemTime(new Date(2027, 2, 9, 12));

  expect(store.dispatch(checkQuestionAllowed())).toBe(false);
});

it('adds the bonus of an ad that ends after midnight to the new day', async () => {
  const { store } = await launchAfterAnswers(5);
  jest.setSystemTime(new Date(2027, 2, 10, 23, 59, 59, 500));

  void store.dispatch(watchRewardedAd());
  await jest.advanceTimersByTimeAsync(1_000);

  expect(store.getState().quota).toEqual({ date: '2027-03-11', used: 0, bonus: 3 });
});
