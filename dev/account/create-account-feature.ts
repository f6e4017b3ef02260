import type { AccountServices } from '@/services/account-services';

import appConfig from '../../app.json';
import { createChoice, type DevFeature } from '../dev-control';
import type { FeatureContext } from '../feature-context';
import { FakeAppSwitcherCover } from './fake-app-switcher-cover';
import { FakeAuthenticator, PROMPT_OUTCOMES, SCREEN_LOCKS } from './fake-authenticator';

export function createAccountFeature(
  _context: FeatureContext,
): DevFeature<Omit<AccountServices, 'ads'>> {
  const authenticator = new FakeAuthenticator();

  return {
    title: 'App lock',
    services: {
      appSwitcherCover: new FakeAppSwitcherCover(),
      appVersion: appConfig.expo.version,
      authenticator,
    },
    controls: [
      createChoice('Screen lock', authenticator, 'screenLock', SCREEN_LOCKS),
      createChoice('Unlock prompt', authenticator, 'outcome', PROMPT_OUTCOMES),
    ],
  };
}
