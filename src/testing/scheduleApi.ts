import type { CashNight, Tournament } from '../lib/api/types';
import type { FakeApi, FakeRequest } from './fakeApi';
import { ProblemResponse } from './fakeApi';
import { buildPage } from './fixtures';

interface Schedule {
  tournaments?: Tournament[];
  cashNights?: CashNight[];
}

/** Serves the events of a schedule, and applies attendance to them. Finished events are past. */
export function serveSchedule(api: FakeApi, { tournaments = [], cashNights = [] }: Schedule): void {
  function listEvents<Event extends Tournament | CashNight>(
    events: Event[],
    { id, query }: FakeRequest,
  ) {
    const isPast = (event: Event) => event.status === 'finished' || event.status === 'ended';
    return buildPage(
      events.filter((event) => event.clubId === id && isPast(event) === (query.period === 'past')),
    );
  }

  function findEvent<Event extends Tournament | CashNight>(
    events: Event[],
    eventId: string,
  ): Event {
    const event = events.find(({ id }) => id === eventId);
    if (!event) throw new ProblemResponse(404, 'not_found');
    return event;
  }

  api.handle('get', '/clubs/{id}/tournaments', (request) => listEvents(tournaments, request));
  api.handle('get', '/clubs/{id}/cash-nights', (request) => listEvents(cashNights, request));
  api.handle('get', '/cash-nights/{id}', ({ id }) => findEvent(cashNights, id));
  api.handle('get', '/tournaments/{id}', ({ id }) => {
    const tournament = findEvent(tournaments, id);
    return { ...tournament, levels: tournament.levels ?? [] };
  });
  api.handle('put', '/attendance', ({ body: { eventId, isAttending } }) => {
    const event = findEvent([...tournaments, ...cashNights], eventId);
    event.attendeeCount += Number(isAttending) - Number(event.isAttending);
    event.isAttending = isAttending;
    return { isAttending, attendeeCount: event.attendeeCount };
  });
}
