export const REQUEST_PURPOSES = [
  'sync',
  'placeSearch',
  'mapTiles',
  'weather',
  'rates',
  'flightStatus',
] as const;

export type RequestPurpose = (typeof REQUEST_PURPOSES)[number];

/** The first path segments that each purpose may request, so a switch cannot be bypassed. */
export const PURPOSE_PATH_SEGMENTS: Record<RequestPurpose, string[]> = {
  sync: ['auth', 'account', 'sync', 'media', 'health', 'capabilities'],
  placeSearch: ['geo'],
  mapTiles: ['tiles', 'capabilities'],
  weather: ['weather', 'capabilities'],
  rates: ['rates', 'capabilities'],
  flightStatus: ['flights', 'capabilities'],
};

/** Matches the paths that the backend answers itself, as opposed to the computer app's screens. */
export const API_PATH_PATTERN = new RegExp(
  `^/(${['docs', ...new Set(Object.values(PURPOSE_PATH_SEGMENTS).flat())].join('|')})\\b`,
);
