import { act, screen } from '@testing-library/react-native';

import { press } from '../testing/interactions';
import { advanceTime, TestApp } from '../testing/testApp';

const NOTICE_TEXT = "Couldn't open the notification";
const LONGER_THAN_TIMEOUT_MS = 10_000;

/** A tap on a notification from a club that the member is not in ends in an error notice. */
async function showNotice(app: TestApp) {
  const data = { category: 'news', clubId: 'other', target: 'news', targetId: null } as const;
  await act(() => app.device.emitPush({ title: '', body: '', data, isOpened: true }));
  await advanceTime(0);
}

describe('NoticeHost', () => {
  it('removes a notice after its timeout', async () => {
    const app = new TestApp();
    await app.launch();
    await showNotice(app);
    expect(screen.getByText(NOTICE_TEXT)).toBeOnTheScreen();

    await advanceTime(LONGER_THAN_TIMEOUT_MS);

    expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
  });

  it('keeps a notice for as long as a sheet covers it', async () => {
    const app = new TestApp();
    await app.launch();
    await press('Me', 'tab');
    await press('Sign out');
    await showNotice(app);

    await advanceTime(LONGER_THAN_TIMEOUT_MS);

    expect(screen.getByText(NOTICE_TEXT)).toBeOnTheScreen();
  });
});
