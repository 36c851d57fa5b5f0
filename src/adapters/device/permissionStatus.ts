import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types';

/**
 * A permission is undetermined for as long as the system would prompt for it. Expo's own status
 * cannot tell: Android 13 reports notifications as denied before the first request.
 */
export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if ((response.status as string) === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

export function toRequestResult(response: PermissionResponse): PermissionStatus {
  return toPermissionStatus(response) === 'granted' ? 'granted' : 'denied';
}
