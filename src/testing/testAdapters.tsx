import { Pressable, TextInput, View } from 'react-native';

import type { Adapters, ClubMapProps, DatePickerProps, PushNotification } from '../adapters/types';
import { createMemoryStorage } from './memoryStorage';

function TestDatePicker({ onChange, onClose }: DatePickerProps) {
  return (
    <TextInput
      testID="date-picker"
      onChangeText={(value) => {
        onChange(value);
        onClose();
      }}
    />
  );
}

function TestClubMap({ pins, onSelectPin }: ClubMapProps) {
  return (
    <View testID="club-map">
      {pins.map(({ id, label }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={() => onSelectPin(id)} />
      ))}
    </View>
  );
}

/** Returns adapters whose functions are Jest mocks, and the controls for their events. */
export function createTestDevice() {
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const pushHandlers = new Set<(notification: PushNotification) => void>();
  const unreportedTaps: PushNotification[] = [];
  let hasNetwork = true;
  const mockAction = () => jest.fn(async () => undefined);

  const adapters: Adapters = {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    googleSignIn: { requestIdToken: jest.fn(async () => 'google-id-token') },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(hasNetwork);
        return () => networkListeners.delete(listener);
      },
    },
    push: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      setChannels: mockAction(),
      getDeviceToken: jest.fn(async () => ({ token: 'device-token', platform: 'ios' as const })),
      register: mockAction(),
      dismissAll: mockAction(),
      onReceive(handler) {
        pushHandlers.add(handler);
        unreportedTaps.splice(0).forEach(handler);
        return () => pushHandlers.delete(handler);
      },
    },
    localNotifications: { replaceAll: mockAction(), requestExactDelivery: mockAction() },
    location: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      getPosition: jest.fn(async () => ({ lat: 59.91, lng: 10.75 })),
    },
    display: {
      maximizeBrightness: mockAction(),
      restoreBrightness: mockAction(),
      setKeepAwake: mockAction(),
      lockOrientation: mockAction(),
      setAppearance: jest.fn(),
    },
    haptics: { playTap: jest.fn(), playAlert: jest.fn() },
    systemApps: {
      openUrl: mockAction(),
      openSettings: mockAction(),
      openAddress: mockAction(),
      openCalendarForm: mockAction(),
      shareJsonFile: mockAction(),
      removeSharedFiles: mockAction(),
    },
    DatePicker: TestDatePicker,
    ClubMap: TestClubMap,
  };

  return {
    adapters,
    setHasNetwork(isConnected: boolean) {
      hasNetwork = isConnected;
      for (const listener of networkListeners) listener(isConnected);
    },
    /** A tap with no subscriber is the one that launches the app, and goes to the first one. */
    emitPush(notification: PushNotification) {
      if (notification.isOpened && pushHandlers.size === 0) unreportedTaps.push(notification);
      for (const handler of pushHandlers) handler(notification);
    },
  };
}
