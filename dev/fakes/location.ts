import type { LocationProvider } from '../../src/adapters/types';
import type { FakePermission } from './permission';

const centralOslo = { lat: 59.9111, lng: 10.7528 };

export function createFakeLocation(permission: FakePermission): LocationProvider {
  return { ...permission, getPosition: async () => ({ ...centralOslo }) };
}
