import type { ScanServices } from '@/services/scan-services';

import type { DevFeature } from '../dev-control';
import type { FeatureContext } from '../feature-context';

export function createScanFeature(_context: FeatureContext): DevFeature<ScanServices> {
  return { title: 'Scan', services: {}, controls: [] };
}
