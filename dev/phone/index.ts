import Constants from 'expo-constants';

import { createDeviceAdapters } from '../../src/adapters/device/deviceAdapters';
import { createDevConfig, getDevApiUrl } from '../devConfig';
import { createFakeGoogleSignIn } from '../fakes/googleSignIn';
import { createFakeLocalNotifications } from '../fakes/localNotifications';
import { FakeClubMap } from '../fakes/map/FakeClubMap';
import { createNotificationCenter } from '../fakes/notificationCenter';
import { createFakePermission, grantedOnRequest } from '../fakes/permission';
import { createFakePushGateway } from '../fakes/pushGateway';
import { registerDevApp } from '../registerDevApp';

// The dev server runs on the machine that serves this bundle.
const apiUrl = getDevApiUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname);
const center = createNotificationCenter();
const deviceAdapters = createDeviceAdapters();
const pushPermission = createFakePermission('push', deviceAdapters.storage, grantedOnRequest);

registerDevApp(
  createDevConfig(apiUrl),
  {
    ...deviceAdapters,
    googleSignIn: createFakeGoogleSignIn(),
    push: createFakePushGateway(apiUrl, center, pushPermission),
    localNotifications: createFakeLocalNotifications(center),
    ClubMap: deviceAdapters.ClubMap ?? FakeClubMap,
  },
  center,
);
