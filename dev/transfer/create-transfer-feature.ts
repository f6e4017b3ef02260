import type { TransferServices } from '@/services/transfer-services';

import type { DevFeature } from '../dev-control';
import type { FeatureContext } from '../feature-context';

export function createTransferFeature(_context: FeatureContext): DevFeature<TransferServices> {
  return { title: 'Transfer', services: {}, controls: [] };
}
