import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '../types';
import { DatePicker } from './DatePicker';
import { createDisplay } from './display';
import { GoogleClubMap } from './GoogleClubMap';
import { haptics } from './haptics';
import { location } from './location';
import { createNetworkMonitor } from './network';
import { secureStorage } from './secureStorage';
import { hasMapsKey } from './settings';
import { systemApps } from './systemApps';

/** Every adapter apart from sign-in and notifications, which need credentials. */
export function createDeviceAdapters(): Omit<
  Adapters,
  'googleSignIn' | 'push' | 'localNotifications'
> {
  return {
    storage: AsyncStorage,
    secureStorage,
    network: createNetworkMonitor(),
    location,
    display: createDisplay(),
    haptics,
    systemApps,
    DatePicker,
    ClubMap: hasMapsKey() ? GoogleClubMap : null,
  };
}
