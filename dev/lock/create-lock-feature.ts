import type { Services } from '@/services/services';

import { createChoice, type DevFeature } from '../dev-control';
import { FakeAppSwitcherCover } from './fake-app-switcher-cover';
import { FakeAuthenticator, PROMPT_OUTCOMES, SCREEN_LOCKS } from './fake-authenticator';

export function createLockFeature(): DevFeature<
  Pick<Services, 'authenticator' | 'appSwitcherCover'>
> {
  const authenticator = new FakeAuthenticator();

  return {
    title: 'App lock',
    services: {
      appSwitcherCover: new FakeAppSwitcherCover(),
      authenticator,
    },
    controls: [
      createChoice('Screen lock', authenticator, 'screenLock', SCREEN_LOCKS),
      createChoice('Unlock prompt', authenticator, 'outcome', PROMPT_OUTCOMES),
    ],
  };
}
