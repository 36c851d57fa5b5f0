import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import type { TFunction } from 'i18next';

import type { Formatters } from '../../i18n/format';
import type { Tournament } from '../../lib/api/types';
import type { ScheduleEvent } from '../../lib/queries/schedule';
import { isInProgress, isPast, isTournament } from './eventRules';

export type ScheduleItem = { key: string } & (
  | { type: 'runningTournament'; tournament: Tournament }
  | { type: 'section'; label: string }
  | { type: 'event'; event: ScheduleEvent }
  | { type: 'empty' }
  | { type: 'earlier'; count: number | null }
);

interface ScheduleInput {
  upcoming: ScheduleEvent[];
  /** False while more upcoming pages remain, since "Earlier" comes after the last of them. */
  isUpcomingComplete: boolean;
  past: ScheduleEvent[];
  /** Null when the past events failed to load. "Earlier" then stays, and offers Retry. */
  pastCount: number | null;
  isEarlierExpanded: boolean;
  now: number;
}

/** Returns the rows of the schedule: events in progress, the coming weeks, then "Earlier". */
export function buildScheduleItems(
  { upcoming, isUpcomingComplete, past, pastCount, isEarlierExpanded, now }: ScheduleInput,
  t: TFunction,
  { formatDate }: Formatters,
): ScheduleItem[] {
  const getMonthLabel = (event: ScheduleEvent) => formatDate(event.startsAt, 'monthYear');

  function getUpcomingLabel(event: ScheduleEvent): string {
    const weekCount = differenceInCalendarISOWeeks(event.startsAt, now);
    if (weekCount <= 0) return t('schedule.sections.thisWeek');
    return weekCount === 1 ? t('schedule.sections.nextWeek') : getMonthLabel(event);
  }

  const current = upcoming.filter((event) => !isPast(event, now));
  const inProgress = current.filter(isInProgress);
  const items: ScheduleItem[] = [
    ...inProgress.filter(isTournament).map((tournament): ScheduleItem => ({
      type: 'runningTournament',
      key: `upcoming:${tournament.id}`,
      tournament,
    })),
    ...groupEvents(
      'upcoming',
      inProgress.filter((event) => !isTournament(event)),
      () => t('schedule.sections.now'),
    ),
    ...groupEvents(
      'upcoming',
      current.filter((event) => !isInProgress(event)),
      getUpcomingLabel,
    ),
  ];
  if (!isUpcomingComplete) return items;
  if (items.length === 0) items.push({ type: 'empty', key: 'empty' });

  const pastIds = new Set(past.map(({ id }) => id));
  const expired = upcoming
    .filter((event) => isPast(event, now) && !pastIds.has(event.id))
    .reverse();
  const count = pastCount === null ? null : expired.length + pastCount;
  if (count !== 0) items.push({ type: 'earlier', key: 'earlier', count });
  if (isEarlierExpanded) items.push(...groupEvents('past', [...expired, ...past], getMonthLabel));
  return items;
}

/** Puts a section label before each run of events that share one. */
function groupEvents(
  keyPrefix: string,
  events: ScheduleEvent[],
  getLabel: (event: ScheduleEvent) => string,
): ScheduleItem[] {
  const items: ScheduleItem[] = [];
  let previousLabel;
  for (const event of events) {
    const key = `${keyPrefix}:${event.id}`;
    const label = getLabel(event);
    if (label !== previousLabel) items.push({ type: 'section', key: `${key}:section`, label });
    items.push({ type: 'event', key, event });
    previousLabel = label;
  }
  return items;
}
