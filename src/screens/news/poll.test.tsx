import { screen } from '@testing-library/react-native';

import type { Poll } from '../../lib/api/types';
import { getEveningTime } from '../../testing/clockFixtures';
import { launchOnNews, openThread, sendMessage } from '../../testing/contentApp';
import { openTab, press } from '../../testing/interactions';
import { buildPoll, buildPost } from '../../testing/newsApi';
import { advanceTime, type TestApp } from '../../testing/testApp';

const PENDING_TEXT = 'Pending · your vote is saved on this phone';

function launchWithPoll(overrides: Partial<Poll> = {}) {
  return launchOnNews({ posts: [buildPost({ poll: buildPoll(overrides) })] });
}

function getTimestamp(time: string): string {
  return new Date(getEveningTime(time)).toISOString();
}

const getOption = (name: string | RegExp) => screen.getByRole('radio', { name });
const getVotes = (app: TestApp) => app.api.getRequests('put', '/polls/{id}/vote');

describe('A poll', () => {
  it('hides the results until the member has voted', async () => {
    await launchWithPoll({ closesAt: '2027-01-17T21:00:00.000Z' });

    expect(screen.queryByText(/%/)).toBeNull();
    expect(screen.getByText('Vote to see the results · closes Sun 22:00')).toBeOnTheScreen();
  });

  it('votes with one tap, and then shows the results', async () => {
    await launchWithPoll();

    await press('Friday', 'radio');

    expect(getOption('Friday, 58%')).toBeChecked();
    expect(getOption('Saturday, 32%')).not.toBeChecked();
    expect(screen.getByText('31 votes · you can change yours')).toBeOnTheScreen();
  });

  it('moves the vote to another option', async () => {
    await launchWithPoll({ myOptionIndex: 0, voteCounts: [1, 0, 0] });

    await press(/Sunday/, 'radio');

    expect(getOption('Sunday, 100%')).toBeChecked();
    expect(screen.getByText(/^1 vote ·/)).toBeOnTheScreen();
  });

  it('sends nothing for a tap on the selected option', async () => {
    const app = await launchWithPoll({ myOptionIndex: 0 });

    await press(/Friday/, 'radio');

    expect(getVotes(app)).toEqual([]);
  });

  it('selects the tapped option before storage or the server has answered', async () => {
    const app = await launchWithPoll();
    jest.spyOn(app.adapters.storage, 'setItem').mockReturnValueOnce(new Promise(() => undefined));

    await press('Saturday', 'radio');

    expect(getOption('Saturday')).toBeChecked();
    expect(screen.queryByText(PENDING_TEXT)).toBeNull();
  });

  it('undoes the selection when the phone cannot store the vote', async () => {
    const app = await launchWithPoll();
    jest.spyOn(app.adapters.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'));

    await press('Saturday', 'radio');

    expect(getOption('Saturday')).not.toBeChecked();
    expect(screen.getByText("Your vote wasn't counted")).toBeOnTheScreen();
  });

  it('shows "Poll closed" and the results to a member who did not vote', async () => {
    await launchWithPoll({ closesAt: getTimestamp('20:00:00') });

    expect(screen.getByText('Poll closed')).toBeOnTheScreen();
    expect(getOption('Friday, 57%')).toBeDisabled();
  });

  it('closes on screen at its closing time, and fetches the results', async () => {
    await launchWithPoll({ closesAt: getTimestamp('20:47:05') });

    await advanceTime(5000);
    expect(screen.getByText('Poll closed')).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByText('30 votes · final result')).toBeOnTheScreen();
  });

  it("stays open by the server's clock when the phone's is an hour fast", async () => {
    const app = await launchWithPoll({ closesAt: getTimestamp('20:30:00') });
    app.socketServer.clockOffsetMs = -3_600_000;

    await app.connect();

    expect(getOption(/Friday/)).toBeEnabled();
  });
});

describe('A vote while offline', () => {
  it('stays pending across a restart', async () => {
    const app = await launchWithPoll();
    await app.goOffline();
    await press('Saturday', 'radio');

    await app.restart({ isOffline: true });
    await openTab('News');

    expect(getOption('Saturday')).toBeChecked();
    expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
  });

  it('sends only the last choice on reconnect', async () => {
    const app = await launchWithPoll();
    await app.goOffline();
    await press('Saturday', 'radio');
    await press('Sunday', 'radio');

    await app.goOnline();

    expect(getVotes(app).map(({ body }) => body)).toEqual([{ optionIndex: 2 }]);
    expect(getOption('Sunday, 13%')).toBeChecked();
  });

  it('is removed with "Poll closed" if it is late, and the message behind it is sent', async () => {
    const app = await launchWithPoll({ closesAt: getTimestamp('22:00:00') });
    await app.goOffline();
    jest.setSystemTime(getEveningTime('21:15:00'));
    await press('Friday', 'radio');
    await openThread();
    await sendMessage('Is there a seat?');

    jest.setSystemTime(getEveningTime('23:00:00'));
    await app.goOnline();

    expect(
      screen.getByRole('button', { name: /Your vote wasn't counted.*Poll closed/ }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('You, 23:00, Sent')).toBeOnTheScreen();
    await press('Back');
    await openTab('News');
    expect(getOption('Friday, 57%')).not.toBeChecked();
  });
});
