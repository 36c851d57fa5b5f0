import type { Coordinates } from '../../adapters/types';
import type { Club } from '../../lib/api/types';

const EARTH_RADIUS_KM = 6371;

export interface FinderClub extends Club {
  /** Null while the member's position is unknown. */
  distanceKm: number | null;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Orders `clubs` nearest first. Without a `position`, they keep their order. */
export function orderByDistance(clubs: Club[], position: Coordinates | null): FinderClub[] {
  if (!position) return clubs.map((club) => ({ ...club, distanceKm: null }));
  return clubs
    .map((club) => ({ ...club, distanceKm: getDistanceKm(position, club) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}
