import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { createDeviceServices } from '@/platform/create-device-services';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
