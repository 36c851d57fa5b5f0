import { createMember, type Member } from '../support/accounts.ts';
import type { AppDriver } from '../support/AppDriver.ts';
import { getCountdown, openLive, startTournament } from '../support/live.ts';
import {
  createClub,
  createTournament,
  defaultLevels,
  setMembershipStatus,
  type Club,
} from '../support/platform.ts';
import { expect, scene } from './scene.ts';

const tournamentsPath = /\/tournaments$/;
const fieldCounts = { entryCount: 24, remainingPlayerCount: 18, totalChipCount: 480_000 };
const runningClock = { ...fieldCounts, currentLevelIndex: 1, elapsedSec: 240 };
const breakClock = { ...runningClock, currentLevelIndex: 2, elapsedSec: 160 };

function startDeepstack(club: Club, clock: Parameters<typeof startTournament>[1] = runningClock) {
  return startTournament(club, clock, {
    title: 'Tuesday Deepstack',
    anteType: 'bigBlind',
    lateRegistrationEndIndex: 2,
    levels: defaultLevels.map((level) =>
      level.kind === 'break' ? { ...level, note: 'Colour up 25s' } : level,
    ),
  });
}

/** Returns a member of a club with a long name, a color, six-digit blinds and 90-minute levels. */
async function startMarathon(): Promise<Member> {
  const name = 'Nord-Trøndelag og Helgeland Kortspill- og Pokerforening 1987';
  const club = await createClub({ name, brandColor: '#1D4ED8' });
  await startTournament(
    club,
    { entryCount: 1240, remainingPlayerCount: 12, totalChipCount: 124_000_000, elapsedSec: 600 },
    {
      title: 'Grand Championship Marathon, Final Day',
      anteType: 'bigBlind',
      levels: [
        { kind: 'level', durationSec: 5400, smallBlind: 100_000, bigBlind: 200_000, ante: 200_000 },
        { kind: 'level', durationSec: 5400, smallBlind: 250_000, bigBlind: 500_000, ante: 500_000 },
        { kind: 'break', durationSec: 3600 },
      ],
    },
  );
  return createMember(club);
}

async function openConnectedClock(
  app: AppDriver,
  ...options: [Member, Parameters<typeof openLive>[2]?]
) {
  await openLive(app, ...options);
  await app.getButton(app.t('live.fullScreen')).waitFor();
  await expect(app.getText(app.t('live.statuses.reconnecting'))).toBeHidden();
}

/** The preview cannot lock the orientation, so this turns the viewport. */
async function openFullScreen(app: AppDriver, member: Member) {
  await openConnectedClock(app, member);
  await app.getButton(app.t('live.fullScreen')).click();
  const { width, height } = app.page.viewportSize()!;
  await app.page.setViewportSize({ width: height, height: width });
  const session = await app.page.context().newCDPSession(app.page);
  const insets = width === 390 ? { top: 0, left: 47, right: 47, bottom: 21 } : { top: 0 };
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await expect(app.getButton(app.t('live.exitFullScreen'))).toBeVisible();
}

scene('running', async ({ app, club, member }) => {
  await startDeepstack(club);
  await openConnectedClock(app, member);
});

scene('break', async ({ app, club, member }) => {
  await startDeepstack(club, breakClock);
  await openConnectedClock(app, member);
});

scene('paused', async ({ app, club, member }) => {
  await startDeepstack(club, { ...runningClock, pausedRemainingSec: 480 });
  await openConnectedClock(app, member);
});

scene('estimated', async ({ app, t, network, club, member }) => {
  await startDeepstack(club, { ...runningClock, elapsedSec: 1320 });
  await openConnectedClock(app, member);
  await network.goOffline();
  await expect(app.getText(t('live.statuses.reconnecting'))).toBeVisible();
});

scene('long values', async ({ app }) => {
  await openConnectedClock(app, await startMarathon());
});

scene('picker', async ({ app, club, member }) => {
  await startDeepstack(club);
  await startTournament(club, {}, { title: 'Omaha Turbo' });
  await openConnectedClock(app, member);
});

scene('break alert denied', async ({ app, page, t, club, member }) => {
  await startDeepstack(club);
  await openConnectedClock(app, member, {
    pushPermission: { initialStatus: 'denied', answer: 'denied' },
  });
  await page.getByRole('switch', { name: t('live.breakAlert.label') }).click();
  await app.getText(t('live.breakAlert.denied')).waitFor();
  await app.getButton(t('live.fullScreen')).scrollIntoViewIfNeeded();
});

scene('last minute with break alert', async ({ app, page, t, club, member }) => {
  await startDeepstack(club, { ...runningClock, elapsedSec: 540 });
  await openConnectedClock(app, member);
  await page.getByRole('switch', { name: t('live.breakAlert.label') }).click();
  await expect(app.getText(t('live.breakAlert.hint'))).toBeVisible();
});

scene('schedule cards', async ({ app, club, member }) => {
  await startDeepstack(club);
  await startTournament(
    club,
    { ...breakClock, pausedRemainingSec: 4000 },
    { title: 'Omaha Turbo' },
  );
  await app.launchAs(member);
  await expect(getCountdown(app)).toBeVisible();
});

scene('next tournament', async ({ app, t, club, member }) => {
  await createTournament(club);
  await openLive(app, member);
  await expect(app.getText(t('live.nextTournament'))).toBeVisible();
});

scene('empty', async ({ app, t, member }) => {
  await openLive(app, member);
  await expect(app.getText(t('live.emptyTitle'))).toBeVisible();
});

scene('waiting for the clock', async ({ app, t, club, member }) => {
  await createTournament(club, { status: 'running' });
  await openLive(app, member);
  await expect(app.getText(t('live.waitingMessage'))).toBeVisible();
});

scene('loading', async ({ app, page, network, member }) => {
  await network.overrideRequests(tournamentsPath, 'stall');
  await openLive(app, member);
  await expect(page.getByRole('progressbar').first().getByTestId('spinner')).toBeVisible();
});

scene('error', async ({ app, t, network, member }) => {
  await network.overrideRequests(tournamentsPath, { status: 503, code: 'unavailable' });
  await openLive(app, member);
  await expect(app.getButton(t('common.retry'))).toBeVisible();
});

scene('offline without cache', async ({ app, t, network, member }) => {
  await network.overrideRequests(tournamentsPath, 'stall');
  await openLive(app, member);
  await network.goOffline();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
});

scene('membership paused', async ({ app, page, t, member }) => {
  await setMembershipStatus(member.membership.id, 'suspended');
  await openLive(app, member);
  await expect(page.getByRole('heading', { name: t('clubs.pausedTitle') })).toBeVisible();
});

scene('full screen', async ({ app, club, member }) => {
  await startDeepstack(club);
  await openFullScreen(app, member);
});

scene('full screen break', async ({ app, club, member }) => {
  await startDeepstack(club, breakClock);
  await openFullScreen(app, member);
});

scene('full screen long values', async ({ app }) => {
  await openFullScreen(app, await startMarathon());
});
