import { fireEvent, screen } from '@testing-library/react-native';

import { launchOnThread, sendMessage } from '../../testing/contentApp';
import { buildMembership } from '../../testing/fixtures';
import { enterText, press } from '../../testing/interactions';
import { buildMessage } from '../../testing/messageServer';
import { advanceTime, type TestApp } from '../../testing/testApp';

const REPORT_TEXT_LABEL = 'Tell us more (optional)';
const SHEET_CLOSE_MS = 1000;

const getReports = (app: TestApp) =>
  app.api.getRequests('post', '/reports').map(({ body }) => body);
const launchSuspended = () =>
  launchOnThread({ memberships: [buildMembership({ status: 'suspended' })] });

async function muteThread() {
  await press('Conversation options');
  await press(/Turn off messages from this club/);
  await advanceTime(SHEET_CLOSE_MS);
}

async function openReportForm() {
  await press('Conversation options');
  await press(/Report conversation/);
}

async function reportSpam() {
  await openReportForm();
  await press('Spam', 'radio');
  await press('Send report');
}

describe('Muting', () => {
  it('replaces the composer with the muted state', async () => {
    await launchOnThread();

    await muteThread();

    expect(screen.getByText('Messages are turned off')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message the club')).toBeNull();
  });

  it('restores the composer and its draft when messages are turned back on', async () => {
    await launchOnThread();
    await enterText('Message the club', 'About Friday');
    await muteThread();

    await press('Turn messages back on');

    expect(screen.getByLabelText('Message the club')).toHaveDisplayValue('About Friday');
  });

  it('says that it needs a connection', async () => {
    const { app } = await launchOnThread();
    await app.goOffline();

    await muteThread();

    expect(screen.getByRole('alert', { name: /You need a connection/ })).toBeOnTheScreen();
  });

  it('shows the muted state after a refusal in a thread that another phone has muted', async () => {
    const { app } = await launchOnThread();
    app.me.memberships = [buildMembership({ messagesMuted: true })];

    await sendMessage('Hello');

    expect(screen.getByRole('button', { name: 'Turn messages back on' })).toBeOnTheScreen();
  });

  it('works for a suspended member', async () => {
    const { app } = await launchSuspended();

    await muteThread();

    expect(app.me.memberships[0]?.messagesMuted).toBe(true);
  });
});

describe('Reporting', () => {
  it('sends the reason and the text, and confirms it', async () => {
    const { app } = await launchOnThread();
    await openReportForm();
    await press('Harassment', 'radio');
    await enterText(REPORT_TEXT_LABEL, ' Rude replies. ');

    await press('Send report');

    expect(getReports(app)).toEqual([
      { threadId: 'thread-oslo', reason: 'harassment', text: 'Rude replies.' },
    ]);
    expect(screen.getByText('Report sent')).toBeOnTheScreen();
  });

  it('leaves the thread readable, and notes the report in the menu', async () => {
    await launchOnThread({ messages: [buildMessage()] });
    await reportSpam();
    await advanceTime(SHEET_CLOSE_MS);
    expect(screen.getByText('Welcome to the club!')).toBeOnTheScreen();

    await press('Conversation options');

    expect(screen.getByText(/^You've reported this conversation/)).toBeOnTheScreen();
  });

  it('requires a reason', async () => {
    const { app } = await launchOnThread();
    await openReportForm();

    await press('Send report');

    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
    expect(getReports(app)).toEqual([]);
  });

  it('refuses a text of 2,001 characters', async () => {
    const { app } = await launchOnThread();
    await openReportForm();
    await press('Other', 'radio');
    await enterText(REPORT_TEXT_LABEL, 'a'.repeat(2001));

    await press('Send report');

    expect(screen.getByText('Too long to send.')).toBeOnTheScreen();
    expect(getReports(app)).toEqual([]);
  });

  it('says that it needs a connection', async () => {
    const { app } = await launchOnThread();
    await app.goOffline();

    await openReportForm();

    expect(screen.getByText('You need a connection to send a report.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('shows a refusal and keeps the form', async () => {
    const { app } = await launchOnThread();
    app.api.refuse('post', '/reports', 503, 'unavailable');

    await reportSpam();

    expect(screen.getByText(/Kløver is unavailable/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Spam' })).toBeChecked();
  });

  it('keeps the text when the sheet is closed and opened again', async () => {
    await launchOnThread();
    await openReportForm();
    await enterText(REPORT_TEXT_LABEL, 'Rude replies.');
    await fireEvent.press(
      screen.getByRole('button', { name: 'Close', includeHiddenElements: true }),
    );
    await advanceTime(SHEET_CLOSE_MS);

    await openReportForm();

    expect(screen.getByLabelText(REPORT_TEXT_LABEL)).toHaveDisplayValue('Rude replies.');
  });

  it('works for a suspended member', async () => {
    const { app } = await launchSuspended();

    await reportSpam();

    expect(getReports(app)).toEqual([{ threadId: 'thread-oslo', reason: 'spam', text: null }]);
  });
});
