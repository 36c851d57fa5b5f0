import { createMember, seededMember } from '../support/accounts.ts';
import type { AppDriver } from '../support/AppDriver.ts';
import {
  createCashNight,
  createClub,
  createTournament,
  getEveningTimestamp,
  platformApi,
  setClock,
  setMembershipStatus,
  withId,
} from '../support/platform.ts';
import { expect, scene } from './scene.ts';

/** A seeded member of the club with a 60-character name and six-digit blinds. */
const longNameMember = { login: 'alexandra' };
const tournamentsPath = /\/tournaments$/;

async function openTournament(app: AppDriver, title: string) {
  await app.getButton(title).first().click();
  await app.getButton(app.t('common.back')).waitFor();
}

scene('tournaments', async ({ app }) => {
  await app.launchAs(seededMember);
  await expect(app.getButton('Friday Freezeout').first()).toBeVisible();
});

scene('cash games', async ({ app, t }) => {
  await app.launchAs(seededMember);
  await app.getTab(t('schedule.eventTypes.cash')).click();
  await expect(app.getText(t('schedule.statuses.planned')).first()).toBeVisible();
});

scene('earlier', async ({ app, t, club, member }) => {
  await createTournament(club, { title: 'Omaha Night', status: 'cancelled' });
  await createTournament(club, { status: 'finished', startsAt: getEveningTimestamp(-7) });
  await app.launchAs(member);
  await app.getButton(t('schedule.earlier')).click();
  await expect(app.getText(t('schedule.statuses.finished'))).toBeVisible();
});

scene('tournament', async ({ app }) => {
  await app.launchAs(seededMember);
  await openTournament(app, 'Friday Freezeout');
});

scene('running tournament', async ({ app, t, club, member }) => {
  const tournament = await createTournament(club);
  await app.launchAs(member);
  await openTournament(app, tournament.title);
  await platformApi.PUT('/tournaments/{id}', {
    ...withId(tournament.id),
    body: { ...tournament, status: 'running', startsAt: new Date().toISOString() },
  });
  await setClock(tournament, { currentLevelIndex: 1, elapsedSec: 120 });
  await expect(app.getButton(t('schedule.followClock'))).toBeVisible();
});

scene('cancelled without levels', async ({ app, t, club, member }) => {
  const { title } = await createTournament(club, { status: 'cancelled', levels: [] });
  await app.launchAs(member);
  await openTournament(app, title);
  await expect(app.getText(t('schedule.structure.empty'))).toBeVisible();
});

scene('cash night', async ({ app, t, club, member }) => {
  await createCashNight(club, { description: 'Doors open half an hour before the first hand.' });
  await app.launchAs(member);
  await app.getTab(t('schedule.eventTypes.cash')).click();
  await app.getButton('Omaha').click();
  await expect(app.getText(t('schedule.games'))).toBeVisible();
});

scene('long names', async ({ app }) => {
  await app.launchAs(longNameMember);
  await expect(app.getButton('Marathon').first()).toBeVisible();
});

scene('long tournament', async ({ app }) => {
  const club = await createClub({ brandColor: '#FFFF00', address: 'Strandgata 23, 2317 Hamar' });
  const { title } = await createTournament(club, {
    title: 'Grand Championship Marathon, Final Day',
    startingStack: 2_500_000,
    lateRegistrationEndIndex: 1,
    anteType: 'bigBlind',
    levels: [
      { kind: 'level', durationSec: 5400, smallBlind: 100_000, bigBlind: 200_000, ante: 200_000 },
      { kind: 'break', durationSec: 3600, note: 'Dinner and colour up of the smallest chips' },
      { kind: 'level', durationSec: 5400, smallBlind: 250_000, bigBlind: 500_000, ante: 500_000 },
    ],
  });
  await app.launchAs(await createMember(club));
  await openTournament(app, title);
});

scene('attendance pending', async ({ app, page, t, network, club, member }) => {
  const { title } = await createTournament(club);
  await app.launchAs(member);
  await openTournament(app, title);
  await network.goOffline();
  await page.getByRole('checkbox', { name: t('schedule.imComing') }).click();
  await expect(app.getText(t('schedule.attendancePending'))).toBeVisible();
});

scene('offline', async ({ app, t, network }) => {
  await app.launchAs(seededMember);
  await app.getButton('Friday Freezeout').first().waitFor();
  await network.goOffline();
  await expect(app.getText(new RegExp(`^${t('common.offline')}`)).first()).toBeVisible();
});

scene('offline without cache', async ({ app, t, network, member }) => {
  await network.overrideRequests(tournamentsPath, 'abort');
  await app.launchAs(member);
  await expect(app.getText(t('common.offlineTitle'))).toBeVisible();
});

scene('loading', async ({ app, page, t, network, member }) => {
  await network.overrideRequests(tournamentsPath, 'stall');
  await app.launchAs(member);
  await app.getTab(t('common.tabs.Schedule')).waitFor();
  await expect(page.getByTestId('spinner')).toBeVisible();
});

scene('error', async ({ app, t, network, member }) => {
  await network.overrideRequests(tournamentsPath, { status: 503, code: 'unavailable' });
  await app.launchAs(member);
  await expect(app.getText(t('common.loadFailedTitle'))).toBeVisible();
});

scene('empty', async ({ app, t, member }) => {
  await app.launchAs(member);
  await expect(app.getText(t('schedule.emptyTitle.tournament'))).toBeVisible();
});

scene('membership paused', async ({ app, t, member }) => {
  await setMembershipStatus(member.membership.id, 'suspended');
  await app.launchAs(member);
  await expect(app.getText(t('clubs.pausedTitle'))).toBeVisible();
});
