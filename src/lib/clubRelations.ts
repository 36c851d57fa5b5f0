import type { Application, Club, Me, Membership } from './api/types';

/** How the member stands with one club. */
export type ClubRelation =
  | { status: 'active' | 'suspended'; club: Club; membership: Membership }
  | { status: 'pending' | 'rejected'; club: Club; application: Application };

/**
 * Returns at most one relation per club: memberships first, then applications. A membership
 * overrides an application, and an approved or withdrawn application is no relation.
 */
export function listClubRelations({ memberships, applications }: Me): ClubRelation[] {
  const relations = memberships.flatMap((membership): ClubRelation[] => {
    const { status, club } = membership;
    return status === 'left' ? [] : [{ status, club, membership }];
  });
  for (const application of applications) {
    const { status, club } = application;
    if ((status === 'pending' || status === 'rejected') && !findClubRelation(relations, club.id)) {
      relations.push({ status, club, application });
    }
  }
  return relations;
}

export function findClubRelation(relations: ClubRelation[], clubId: string): ClubRelation | null {
  return relations.find(({ club }) => club.id === clubId) ?? null;
}

/** Returns when the member joined or applied, or when the club rejected the application. */
export function getRelationTimestamp(relation: ClubRelation): string {
  if ('membership' in relation) return relation.membership.joinedAt;
  return relation.application.decidedAt ?? relation.application.createdAt;
}
