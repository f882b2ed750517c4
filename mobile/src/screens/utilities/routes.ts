import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type UtilityRouteParams = {
  Converter: { tripId: string };
};

export const utilityRoutes: RouteTable<UtilityRouteParams> = {
  Converter: defineRoute(
    'trips/:tripId/converter',
    async () => (await import('./ConverterScreen')).ConverterScreen,
  ),
};
