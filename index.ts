import { registerRootComponent } from 'expo';
import { createElement, type ReactElement, useState } from 'react';

import { createDeviceServices } from '@services/device/createDeviceServices';
import { App } from '@src/App';

/**
 * Creates the services per mount. Android mounts a new root in the same JavaScript runtime for
 * each new activity, and each activity has its own launch URL.
 */
function Root(): ReactElement {
  const [services] = useState(createDeviceServices);
  return createElement(App, { services });
}

registerRootComponent(Root);
