import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type SharingRouteParams = {
  ShareTrip: { tripId: string };
  ImportTrip: undefined;
  SmartPaste: { tripId: string };
};

export const sharingRoutes: RouteTable<SharingRouteParams> = {
  ShareTrip: defineRoute(
    'trips/:tripId/share',
    async () => (await import('./ShareTripScreen')).ShareTripScreen,
  ),
  ImportTrip: defineRoute(
    'import',
    async () => (await import('./ImportTripScreen')).ImportTripScreen,
  ),
  SmartPaste: defineRoute(
    'trips/:tripId/paste',
    async () => (await import('../bookings/SmartPasteScreen')).SmartPasteScreen,
  ),
};
