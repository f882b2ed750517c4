import type { Trip } from '@stopfolio/core/records/recordTypes';

export const TRIP_TAB_NAMES = [
  'Cards',
  'Timeline',
  'Route',
  'Budget',
  'Packing',
  'Documents',
  'Gallery',
  'Tools',
] as const;

export type TripTabName = (typeof TRIP_TAB_NAMES)[number];

export interface TripTabProps {
  trip: Trip;
}
