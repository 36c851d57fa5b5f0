import { geoConicConformal, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';

import type { Coordinates } from '../../../src/adapters/types';

// The outlines are Natural Earth's 1:50m countries (public domain), packaged by world-atlas.

export interface Point {
  x: number;
  y: number;
}

const topology = atlas as unknown as Topology<{ countries: GeometryCollection<{ name: string }> }>;

/** Mainland Norway fills a box of this size at the origin of the projected coordinates. */
export const norwaySize = { width: 760, height: 1000 };

const projection = geoConicConformal()
  .parallels([60, 70])
  .rotate([-15, 0])
  .fitSize([norwaySize.width, norwaySize.height], {
    type: 'MultiPoint',
    coordinates: [
      [4.5, 61],
      [5, 59],
      [7, 57.9],
      [25.8, 71.2],
      [31.1, 70.4],
    ],
  })
  .clipExtent([
    [-1200, -1000],
    [2000, 2200],
  ]);

const formatPath = geoPath(projection).digits(1);

/** Too slow to run at import, where it would delay every launch of the preview. */
export function projectCountries() {
  return feature(topology, topology.objects.countries).features.flatMap((country) => {
    const path = formatPath(country);
    return path ? [{ name: country.properties.name, path }] : [];
  });
}

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const [x, y] = projection([lng, lat]) ?? [0, 0];
  return { x, y };
}
