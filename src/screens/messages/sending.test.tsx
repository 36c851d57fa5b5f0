import { act, screen } from '@testing-library/react-native';

import { launchOnThread, openThread, sendMessage } from '../../testing/contentApp';
import { LostResponse } from '../../testing/fakeApi';
import { enterText, press } from '../../testing/interactions';
import { MessageServer } from '../../testing/messageServer';
import { advanceTime } from '../../testing/testApp';

const COMPOSER_LABEL = 'Message the club';

const getComposer = () => screen.getByLabelText(COMPOSER_LABEL);
const getSendButton = () => screen.getByRole('button', { name: 'Send' });
const getBodies = (server: MessageServer) => server.messages.map(({ body }) => body);

describe('Sending a message', () => {
  it('sends the trimmed text and empties the composer', async () => {
    const { server } = await launchOnThread();

    await sendMessage('  Is there a seat?\n');

    expect(getBodies(server)).toEqual(['Is there a seat?']);
    expect(screen.getByLabelText('You, 20:47, Sent')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('');
  });

  it('shows the bubble as pending before the server has answered', async () => {
    const { app } = await launchOnThread();
    app.api.stall('post', '/threads/{id}/messages');

    await sendMessage('Is there a seat?');

    expect(screen.getByText('Is there a seat?')).toBeOnTheScreen();
    expect(screen.getByLabelText('You, 20:47, Pending')).toBeOnTheScreen();
  });

  it('disables Send for text that is only white space', async () => {
    await launchOnThread();

    await enterText(COMPOSER_LABEL, ' \n ');

    expect(getSendButton()).toBeDisabled();
  });

  it('stores one row and shows one bubble for a double tap', async () => {
    const { server } = await launchOnThread();
    await enterText(COMPOSER_LABEL, 'Is there a seat?');
    const { onClick } = getSendButton().props as { onClick: (event: object) => void };

    // Both taps arrive before the screen renders again.
    await act(() => {
      onClick({});
      onClick({});
    });
    await advanceTime(0);

    expect(getBodies(server)).toEqual(['Is there a seat?']);
    expect(screen.getAllByText('Is there a seat?')).toHaveLength(1);
  });

  it('stores one row and shows one bubble when the response is lost', async () => {
    const { app, server } = await launchOnThread();
    app.api.handle('post', '/threads/{id}/messages', (request) => {
      const message = server.storeMemberMessage(request);
      const isFirstAttempt = app.api.getRequests('post', '/threads/{id}/messages').length === 1;
      if (isFirstAttempt) throw new LostResponse();
      return message;
    });

    await sendMessage('Is there a seat?');
    await advanceTime(2000);

    expect(app.api.getRequests('post', '/threads/{id}/messages')).toHaveLength(2);
    expect(getBodies(server)).toEqual(['Is there a seat?']);
    expect(screen.getAllByText('Is there a seat?')).toHaveLength(1);
  });

  it('sends the same text twice when the member writes it twice', async () => {
    const { server } = await launchOnThread();

    await sendMessage('Hello?');
    await sendMessage('Hello?');

    expect(getBodies(server)).toEqual(['Hello?', 'Hello?']);
  });

  it('sends offline messages in order after a restart and a reconnect', async () => {
    const { app, server } = await launchOnThread();
    await app.goOffline();
    await sendMessage('First');
    await sendMessage('Second');
    await app.restart({ isOffline: true });

    await app.goOnline();

    expect(getBodies(server)).toEqual(['First', 'Second']);
  });

  it('returns the text to the composer when the phone cannot store the message', async () => {
    const { app } = await launchOnThread();
    await enterText(COMPOSER_LABEL, 'Is there a seat?');
    jest.spyOn(app.adapters.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'));

    await press('Send');

    expect(getComposer()).toHaveDisplayValue('Is there a seat?');
    expect(screen.getByText("Your message wasn't sent")).toBeOnTheScreen();
  });
});

describe('The length limit', () => {
  it('accepts 2,000 emoji and shows them intact', async () => {
    const { server } = await launchOnThread();
    const text = '🃏'.repeat(2000);

    await sendMessage(text);

    expect(getBodies(server)).toEqual([text]);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('refuses 2,001 emoji and keeps them in the composer', async () => {
    const { server } = await launchOnThread();
    const text = '🃏'.repeat(2001);

    await sendMessage(text);

    expect(server.messages).toEqual([]);
    expect(screen.getByText('Too long to send.')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue(text);
  });

  it('shows a counter only near the limit', async () => {
    await launchOnThread();
    await enterText(COMPOSER_LABEL, 'a'.repeat(1799));
    expect(screen.queryByText(/\/ 2,000/)).toBeNull();

    await enterText(COMPOSER_LABEL, 'a'.repeat(1800));

    expect(screen.getByText('1,800 / 2,000')).toBeOnTheScreen();
  });
});

describe('A draft', () => {
  it('survives a restart', async () => {
    const { app } = await launchOnThread();
    await enterText(COMPOSER_LABEL, 'About Friday');

    await app.restart();
    await openThread();

    expect(getComposer()).toHaveDisplayValue('About Friday');
  });

  it('does not return once it has been sent', async () => {
    const { app } = await launchOnThread();
    await sendMessage('About Friday');

    await app.restart();
    await openThread();

    expect(getComposer()).toHaveDisplayValue('');
  });
});

describe('A message that the server refuses', () => {
  async function launchWithFailedMessage() {
    const { app } = await launchOnThread();
    app.api.refuse('post', '/threads/{id}/messages', 409, 'thread_muted');
    await sendMessage('Is there a seat?');
    return app;
  }

  it('stays as failed, with the reason, across a restart', async () => {
    const app = await launchWithFailedMessage();

    await app.restart();
    await openThread();

    expect(screen.getByLabelText('You, 20:47, Not sent')).toBeOnTheScreen();
    expect(screen.getByText('Messages from this club are turned off.')).toBeOnTheScreen();
  });

  it('is sent by Retry', async () => {
    const server = new MessageServer(await launchWithFailedMessage());

    await press('Retry');

    expect(getBodies(server)).toEqual(['Is there a seat?']);
    expect(screen.getByLabelText('You, 20:47, Sent')).toBeOnTheScreen();
  });

  it('is removed by Delete after a confirmation', async () => {
    await launchWithFailedMessage();

    await press('Delete');
    await press('Delete message');

    expect(screen.queryByText('Is there a seat?')).toBeNull();
  });
});
