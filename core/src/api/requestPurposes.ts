/** Each has a switch. Only the computer app downloads its receipt scanner. */
export const REQUEST_PURPOSES = [
  'sync',
  'placeSearch',
  'mapTiles',
  'weather',
  'rates',
  'flightStatus',
  'scanner',
] as const;

/** Only "Stay offline" stops `signOut`, which ends a session and sends nothing else. */
export type RequestPurpose = (typeof REQUEST_PURPOSES)[number] | 'signOut';

/** The first path segments that each purpose may request, so a switch cannot be bypassed. */
export const PURPOSE_PATH_SEGMENTS: Record<RequestPurpose, string[]> = {
  sync: ['auth', 'account', 'sync', 'media', 'health', 'capabilities'],
  placeSearch: ['geo'],
  mapTiles: ['tiles', 'capabilities'],
  weather: ['weather', 'capabilities'],
  rates: ['rates', 'capabilities'],
  flightStatus: ['flights', 'capabilities'],
  scanner: [],
  signOut: ['auth'],
};

/** Matches the paths that the backend answers itself, as opposed to the computer app's screens. */
export const API_PATH_PATTERN = new RegExp(
  `^/(${['docs', ...new Set(Object.values(PURPOSE_PATH_SEGMENTS).flat())].join('|')})\\b`,
);
