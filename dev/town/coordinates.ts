import type { Coordinate } from '@pipit/domain/types/common';

/** Named coordinates on the basemap. The walking routes connect the first four. */
export const TOWN = {
  home: { lat: 44.04563, lng: -123.09321 },
  school: { lat: 44.05413, lng: -123.08781 },
  library: { lat: 44.05124, lng: -123.08893 },
  park: { lat: 44.04902, lng: -123.08564 },
  pool: { lat: 44.04744, lng: -123.09914 },
  /** 2 km west of school. */
  woods: { lat: 44.05476, lng: -123.11286 },
} satisfies Record<string, Coordinate>;

export type LandmarkId = keyof typeof TOWN;
