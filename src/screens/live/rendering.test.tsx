import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import * as textModule from '../../components/ui/Text';
import * as clockModule from '../../lib/live/clock';
import { openTab } from '../../testing/interactions';
import { getCountdown, openLive, runningClock } from '../../testing/liveApp';
import { advanceTime } from '../../testing/testApp';

const renderText = jest.spyOn(textModule, 'Text');
const getClockPosition = jest.spyOn(clockModule, 'getClockPosition');

async function getTextsRenderedBy(action: () => Promise<void>) {
  // The end of a tab transition renders the tab bar.
  await advanceTime(500);
  renderText.mockClear();
  await action();
  return renderText.mock.calls.map(([{ children }]) => children);
}

async function countClockReads(durationMs: number): Promise<number> {
  getClockPosition.mockClear();
  await advanceTime(durationMs);
  return getClockPosition.mock.calls.length;
}

describe('a tick', () => {
  it('renders no text on Live but the digits', async () => {
    await openLive();

    expect(await getTextsRenderedBy(() => advanceTime(1000))).toEqual(['07:59', '22:59']);
  });

  it('renders no text on Schedule but the digits', async () => {
    await openLive();
    await openTab('Schedule');

    expect(await getTextsRenderedBy(() => advanceTime(1000))).toEqual(['07:59']);
  });

  it('leaves the label for screen readers unchanged', async () => {
    await openLive();

    await advanceTime(5000);

    expect(getCountdown()).toHaveAccessibleName('8 min left');
  });
});

describe('nothing ticks', () => {
  it('while another tab is in front', async () => {
    await openLive();
    expect(await countClockReads(1000)).toBeGreaterThan(0);

    await openTab('News');

    expect(await countClockReads(5000)).toBe(0);
  });

  it('in the background', async () => {
    const app = await openLive();

    await app.setAppState('background');

    expect(await countClockReads(5000)).toBe(0);
  });
});

it('renders nothing for the clock that each heartbeat repeats', async () => {
  const app = await openLive();

  expect(await getTextsRenderedBy(() => app.emit({ type: 'clock', data: runningClock }))).toEqual(
    [],
  );
});

it('keeps the countdown inside the ring at 200% text on a 320 pt screen', async () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });

  await openLive();

  expect(screen.getByText('08:00')).toHaveStyle({ fontSize: 53 });
});
