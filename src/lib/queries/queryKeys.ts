import type { Resource } from '../api/types';

export type ClubResource = Exclude<Resource, 'membership'>;

/**
 * All of a club's content is under `['club', clubId, resource]`. That is what lets a socket event
 * refresh it, and the end of a membership remove it.
 */
export const queryKeys = {
  me: ['me'] as const,
  listedClubs: ['listedClubs'] as const,
  threads: ['threads'] as const,
  allClubContent: ['club'] as const,
  club: (clubId: string, resource: ClubResource, ...details: (string | null)[]) =>
    ['club', clubId, resource, ...details] as const,
};

export type ClubQueryKey = ReturnType<typeof queryKeys.club>;
