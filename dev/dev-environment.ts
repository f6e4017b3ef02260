import type { Services } from '@/services/services';

import type { DevControl } from './dev-control';

export interface ControlGroup {
  title: string;
  controls: DevControl[];
}

/** The services for one platform, with the controls of the stand-ins among them. */
export interface DevEnvironment {
  services: Services;
  controlGroups: ControlGroup[];
}
