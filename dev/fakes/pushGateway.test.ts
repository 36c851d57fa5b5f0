import axios from 'axios';

import { createMemoryStorage } from '../../src/testing/memoryStorage';
import { createNotificationCenter } from './notificationCenter';
import { createFakePermission, grantedOnRequest } from './permission';
import { createFakePushGateway } from './pushGateway';

jest.mock('./log');

const content = {
  title: 'Oslo Pokerklubb',
  body: 'New post',
  data: { category: 'news', clubId: 'club-id', target: 'news', targetId: 'post-id' },
};
const getRequest = jest.spyOn(axios, 'get');

/** Registers a gateway with a server that has sent one push, and returns its handler. */
async function registerGateway() {
  getRequest.mockImplementation(async (_, config) => {
    const { after } = config?.params as { after: number };
    return { data: { items: after < 7 ? [{ id: 7, ...content }] : [] } };
  });
  const permission = createFakePermission('push', createMemoryStorage(), grantedOnRequest);
  const gateway = createFakePushGateway('http://localhost', createNotificationCenter(), permission);
  const handler = jest.fn();
  gateway.onReceive(handler);
  await gateway.register('device-token');
  return handler;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('reports a sent push once over several polls', async () => {
  const handler = await registerGateway();

  await jest.advanceTimersByTimeAsync(5000);

  expect(handler.mock.calls).toEqual([[{ ...content, isOpened: false }]]);
});

test('reports a push after a failed poll', async () => {
  getRequest.mockRejectedValueOnce(new Error('Network Error'));
  const handler = await registerGateway();

  await jest.advanceTimersByTimeAsync(1000);

  expect(handler).toHaveBeenCalledTimes(1);
});
