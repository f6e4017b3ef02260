import { nativeApplicationVersion } from 'expo-application';

import type { AccountServices } from '@/services/account-services';

import { deviceAppSwitcherCover } from './device-app-switcher-cover';
import { deviceAuthenticator } from './device-authenticator';
import { HouseAdService } from './house-ad-service';

export function createAccountServices(): AccountServices {
  return {
    ads: new HouseAdService(),
    appSwitcherCover: deviceAppSwitcherCover,
    appVersion: nativeApplicationVersion ?? '',
    authenticator: deviceAuthenticator,
  };
}
