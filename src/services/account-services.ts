import type { AdService } from './ad-service';
import type { AppSwitcherCover } from './app-switcher-cover';
import type { Authenticator } from './authenticator';

export interface AccountServices {
  ads: AdService;
  appSwitcherCover: AppSwitcherCover;
  /** The version that the stores show, such as `1.0.0`. */
  appVersion: string;
  authenticator: Authenticator;
}
