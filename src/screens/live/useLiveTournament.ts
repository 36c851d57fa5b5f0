import { isLive } from '../../lib/queries/clock';
import { useMembership } from '../../lib/queries/memberships';
import { getItems } from '../../lib/queries/pagination';
import { useEventList } from '../../lib/queries/schedule';

export interface TournamentReference {
  clubId: string;
  tournamentId: string;
}

/** Returns the tournament and its club for as long as it is live and the membership is active. */
export function useLiveTournament({ clubId, tournamentId }: TournamentReference) {
  const membership = useMembership(clubId);
  const { data } = useEventList(clubId, 'tournament', 'upcoming');
  const tournament = getItems(data).find(({ id }) => id === tournamentId);
  if (membership?.status !== 'active' || !tournament || !isLive(tournament)) return null;
  return { club: membership.club, tournament };
}
