import { screen } from '@testing-library/react-native';

import { EMPTY_WORK_PROFILE, readWorkProfile, saveWorkProfile } from '@/lib/profile/work-profile';
import { createAppRuntime } from '@/store/create-store';

import { createTestServices } from '../../../test/create-test-services';
import { renderInStack } from '../../../test/render-in-stack';
import { OnboardingScreen } from './onboarding-screen';

const DOUBLE_TAP_INTERVAL_MS = 150;

async function openOnboarding() {
  const runtime = await createAppRuntime(createTestServices());
  return { ...runtime, ...(await renderInStack(runtime, OnboardingScreen)) };
}

it('stays on the profile page after a double tap on Continue', async () => {
  const { pressButton } = await openOnboarding();

  await pressButton('Continue', DOUBLE_TAP_INTERVAL_MS);
  await pressButton('Continue');

  expect(screen.getByText('What do you work on?')).toBeOnTheScreen();
});

it('does not finish on a double tap on Skip', async () => {
  const { pressButton, store } = await openOnboarding();
  await pressButton('Continue');

  await pressButton('Skip', DOUBLE_TAP_INTERVAL_MS);
  await pressButton('Start using Sheaf');

  expect(store.getState().settings.onboarded).toBe(false);
});

it('keeps the profile that an interrupted first run stored', async () => {
  const { pressButton, dependencies } = await openOnboarding();
  const profile = { ...EMPTY_WORK_PROFILE, department: 'Purchasing' };
  await saveWorkProfile(dependencies.library, profile);

  await pressButton('Continue');
  await pressButton('Continue');

  expect(await readWorkProfile(dependencies.library.database)).toEqual(profile);
});
