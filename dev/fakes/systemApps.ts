import type { SystemApps } from '../../src/adapters/types';
import { logFakeCall } from './log';

export const fakeSystemApps: SystemApps = {
  openUrl: async (url) => logFakeCall('systemApps.openUrl', url),
  openSettings: async () => logFakeCall('systemApps.openSettings'),
  openAddress: async (address) => logFakeCall('systemApps.openAddress', address),
  openCalendarForm: async (event) => logFakeCall('systemApps.openCalendarForm', event),
  async shareJsonFile(fileName, content) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    link.click();
  },
  removeSharedFiles: async () => logFakeCall('systemApps.removeSharedFiles'),
};
