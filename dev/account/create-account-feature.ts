import type { AccountServices } from '@/services/account-services';

import type { DevFeature } from '../dev-control';
import type { FeatureContext } from '../feature-context';

export function createAccountFeature(_context: FeatureContext): DevFeature<AccountServices> {
  return { title: 'Account', services: {}, controls: [] };
}
