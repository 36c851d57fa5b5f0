import type { PermissionResponse } from 'expo';

import { toPermissionStatus, toRequestResult } from './permissionStatus';

function createResponse(status: string, granted: boolean, canAskAgain: boolean) {
  return { status, granted, canAskAgain, expires: 'never' } as PermissionResponse;
}

test.each([
  ['a granted permission', createResponse('granted', true, true), 'granted'],
  ['a new iOS install', createResponse('undetermined', false, true), 'undetermined'],
  ['a new Android 13 install', createResponse('denied', false, true), 'undetermined'],
  ['a final refusal', createResponse('denied', false, false), 'denied'],
  ['notifications that are off in the settings', createResponse('denied', true, true), 'denied'],
])('reads %s', (_, response, expected) => {
  expect(toPermissionStatus(response)).toBe(expected);
});

test('reads a refused request as denied although Android would prompt again', () => {
  expect(toRequestResult(createResponse('denied', false, true))).toBe('denied');
});
