import type { TFunction } from 'i18next';

import type { Tournament } from '../../lib/api/types';
import type { ScheduleEvent } from '../../lib/queries/schedule';

const EXPIRY_MS = 12 * 60 * 60 * 1000;

export function isTournament(event: ScheduleEvent): event is Tournament {
  return 'structureName' in event;
}

export function getEventTitle(t: TFunction, event: ScheduleEvent): string {
  return isTournament(event) ? event.title : t('schedule.eventTitles.cash');
}

export function isInProgress({ status }: ScheduleEvent): boolean {
  return status === 'running' || status === 'paused' || status === 'ongoing';
}

/** Mirrors the server's rule, for a cached list that has aged while the phone was offline. */
export function isPast(event: ScheduleEvent, now: number): boolean {
  if (isInProgress(event)) return false;
  const hasEnded = event.status === 'finished' || event.status === 'ended';
  return hasEnded || now >= Date.parse(event.startsAt) + EXPIRY_MS;
}

export function isAttendanceOpen({ status, startsAt }: ScheduleEvent, now: number): boolean {
  if (status === 'planned' || status === 'ongoing') return true;
  return (status === 'scheduled' || status === 'registering') && now < Date.parse(startsAt);
}
