import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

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

export type TripRouteParams = {
  TripList: undefined;
  TripEditor: { tripId?: string } | undefined;
  TripDetail: { tripId: string } & Partial<NavigatorScreenParams<Record<TripTabName, undefined>>>;
  StopEditor: { tripId: string; stopId?: string };
  Search: undefined;
};

export const tripRoutes: RouteTable<TripRouteParams> = {
  TripList: defineRoute('', async () => (await import('./TripListScreen')).TripListScreen),
  TripEditor: defineRoute(
    'edit-trip/:tripId?',
    async () => (await import('./TripEditorScreen')).TripEditorScreen,
  ),
  TripDetail: defineRoute(
    'trips/:tripId',
    async () => (await import('./TripDetailScreen')).TripDetailScreen,
  ),
  StopEditor: defineRoute(
    'trips/:tripId/edit-stop/:stopId?',
    async () => (await import('../stops/StopEditorScreen')).StopEditorScreen,
  ),
  Search: defineRoute('search', async () => (await import('../search/SearchScreen')).SearchScreen),
};
