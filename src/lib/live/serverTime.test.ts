import { buildClock, buildLevels, getEveningTime } from '../../testing/clockFixtures';
import { createMemoryStorage } from '../../testing/memoryStorage';
import { getClockPosition } from './clock';
import { ServerTime } from './serverTime';

const HOUR_MS = 3_600_000;
const serverNow = getEveningTime('19:02');
const serverTimestamp = new Date(serverNow).toISOString();

/** Returns what is left of a 600 s level that started 120 s before `serverNow`. */
function getRemainingSec(serverTime: ServerTime): number | undefined {
  const clock = buildClock(0, serverNow - 120_000);
  return getClockPosition(clock, buildLevels([[10, 25, 50]]), serverTime.now())?.remainingSec;
}

function createSynchronizedTime(storage = createMemoryStorage()): ServerTime {
  const serverTime = new ServerTime(storage);
  serverTime.synchronize(serverTimestamp, 0);
  return serverTime;
}

beforeEach(() => jest.useFakeTimers({ now: serverNow + HOUR_MS }));
afterEach(() => jest.useRealTimers());

it('corrects a phone clock that is an hour fast', () => {
  expect(getRemainingSec(createSynchronizedTime())).toBe(480);
});

it('keeps the correction after a restart with no network', async () => {
  const storage = createMemoryStorage();
  createSynchronizedTime(storage);

  const restartedTime = new ServerTime(storage);
  await restartedTime.load();

  expect(getRemainingSec(restartedTime)).toBe(480);
});

it('counts time asleep, when no timer fires and performance.now() stands still', () => {
  const serverTime = createSynchronizedTime();

  jest.setSystemTime(Date.now() + 300_000);

  expect(getRemainingSec(serverTime)).toBe(180);
});

it.each([
  { roundTripMs: 200, expectedLatencyMs: 100 },
  { roundTripMs: 9000, expectedLatencyMs: 250 },
])(
  'adds $expectedLatencyMs ms for a round trip of $roundTripMs ms',
  ({ roundTripMs, expectedLatencyMs }) => {
    const serverTime = new ServerTime(createMemoryStorage());

    serverTime.synchronize(serverTimestamp, roundTripMs);

    expect(serverTime.now()).toBe(serverNow + expectedLatencyMs);
  },
);

it('ignores the time of a delayed event', () => {
  const serverTime = createSynchronizedTime();

  serverTime.refine(new Date(serverNow - 5000).toISOString());

  expect(serverTime.now()).toBe(serverNow);
});

it.each([-2000, HOUR_MS])('recovers when the phone clock is moved by %i ms', (changeMs) => {
  const serverTime = createSynchronizedTime();
  jest.setSystemTime(Date.now() + changeMs);

  serverTime.refine(serverTimestamp);

  expect(serverTime.now()).toBe(serverNow);
});

it('converts a server time to the phone clock', () => {
  expect(createSynchronizedTime().toPhoneTime(new Date(serverNow))).toEqual(new Date());
});

it('prefers a fresh offset to one that finishes loading later', async () => {
  const storage = { ...createMemoryStorage(), getItem: async () => '5000' };
  const serverTime = createSynchronizedTime(storage);

  await serverTime.load();

  expect(serverTime.now()).toBe(serverNow);
});

it.each([
  ['is corrupt', async () => 'not a number'],
  ['cannot be read', () => Promise.reject(new Error('Read failed.'))],
])('uses the phone clock when the stored offset %s', async (_, getItem) => {
  const serverTime = new ServerTime({ ...createMemoryStorage(), getItem });

  await serverTime.load();

  expect(serverTime.now()).toBe(Date.now());
});
