import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { systemApps } from './systemApps';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const event = {
  title: 'Friday Freezeout',
  startDate: new Date(2027, 0, 15, 19),
  endDate: new Date(2027, 0, 15, 23),
};

function mockSystemVersion(version: string) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());

test("opens an encoded address in the platform's maps app", async () => {
  await systemApps.openAddress('Grønnegata 1 & 3');

  const prefix = Platform.select({ ios: 'maps://?q=', android: 'geo:0,0?q=' });
  expect(openURL).toHaveBeenCalledWith(`${prefix}Gr%C3%B8nnegata%201%20%26%203`);
});

test('opens the calendar form without a permission request on version 17', async () => {
  mockSystemVersion('17.0');

  await systemApps.openCalendarForm(event);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(event);
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('requests the calendar permission on version 16 of iOS only', async () => {
  mockSystemVersion('16.7');

  await systemApps.openCalendarForm(event);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('shares the newest content when a file name is used again', async () => {
  await systemApps.shareJsonFile('data.json', '{"version":1}');
  await systemApps.shareJsonFile('data.json', '{"version":2}');

  const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
  await expect(sharedFile.text()).resolves.toBe('{"version":2}');
});

test('removes a file that was shared', async () => {
  await systemApps.shareJsonFile('data.json', '{}');

  await systemApps.removeSharedFiles();

  expect(new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '').exists).toBe(false);
});
