import '@expo/metro-runtime';

import { createDevConfig, getDevApiUrl } from '../devConfig';
import { BrowserDatePicker } from '../fakes/BrowserDatePicker';
import { fakeDisplay } from '../fakes/display';
import { createFakeGoogleSignIn } from '../fakes/googleSignIn';
import { fakeHaptics } from '../fakes/haptics';
import { createFakeLocalNotifications } from '../fakes/localNotifications';
import { createFakeLocation } from '../fakes/location';
import { FakeClubMap } from '../fakes/map/FakeClubMap';
import { browserNetwork } from '../fakes/network';
import { createNotificationCenter } from '../fakes/notificationCenter';
import { createFakePermission, grantedOnRequest } from '../fakes/permission';
import { createFakePushGateway } from '../fakes/pushGateway';
import { createBrowserStorage } from '../fakes/storage';
import { fakeSystemApps } from '../fakes/systemApps';
import { registerDevApp } from '../registerDevApp';
import { storagePrefixes, type PreviewSettings } from './previewSettings';

const {
  apiUrl = getDevApiUrl(window.location.hostname),
  login,
  pushPermission = grantedOnRequest,
  locationPermission = grantedOnRequest,
  hasMapsKey = true,
}: PreviewSettings = window.previewSettings ?? {};

const center = createNotificationCenter();
const systemStorage = createBrowserStorage(storagePrefixes.system);

registerDevApp(
  createDevConfig(apiUrl),
  {
    storage: createBrowserStorage(storagePrefixes.storage),
    secureStorage: createBrowserStorage(storagePrefixes.secureStorage),
    googleSignIn: createFakeGoogleSignIn(login),
    network: browserNetwork,
    push: createFakePushGateway(
      apiUrl,
      center,
      createFakePermission('push', systemStorage, pushPermission),
    ),
    localNotifications: createFakeLocalNotifications(center),
    location: createFakeLocation(
      createFakePermission('location', systemStorage, locationPermission),
    ),
    display: fakeDisplay,
    haptics: fakeHaptics,
    systemApps: fakeSystemApps,
    DatePicker: BrowserDatePicker,
    ClubMap: hasMapsKey ? FakeClubMap : null,
  },
  center,
);
