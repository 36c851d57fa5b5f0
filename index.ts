import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceAdapters } from './src/adapters/device/deviceAdapters';
import { createGoogleSignIn } from './src/adapters/device/googleSignIn';
import { createLocalNotifications } from './src/adapters/device/localNotifications';
import { pushGateway } from './src/adapters/device/pushGateway';
import { readAppConfig, readGoogleClientId } from './src/adapters/device/settings';
import type { Adapters } from './src/adapters/types';
import { App } from './src/App';

const config = readAppConfig();
const adapters: Adapters = {
  ...createDeviceAdapters(),
  googleSignIn: createGoogleSignIn(readGoogleClientId()),
  push: pushGateway,
  localNotifications: createLocalNotifications(),
};

registerRootComponent(() => createElement(App, { config, adapters }));
