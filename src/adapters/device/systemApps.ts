import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Directory, File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { SystemApps } from '../types';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const systemApps: SystemApps = {
  async openUrl(url) {
    await Linking.openURL(url);
  },

  openSettings: () => Linking.openSettings(),

  async openAddress(address) {
    const query = encodeURIComponent(address);
    await Linking.openURL(Platform.OS === 'ios' ? `maps://?q=${query}` : `geo:0,0?q=${query}`);
  },

  async openCalendarForm(event) {
    // From iOS 17, and on Android, the form runs outside the app and needs no permission.
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync(event);
  },

  async shareJsonFile(fileName, content) {
    // The file stays in the cache directory: on Android, the receiving app reads it later.
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async removeSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
