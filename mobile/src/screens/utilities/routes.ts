import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export interface UtilityScreenProps {
  tripId: string;
}

export type UtilityRouteParams = Record<
  'Converter' | 'Phrasebook' | 'WorldClock',
  UtilityScreenProps
>;

export const utilityRoutes: RouteTable<UtilityRouteParams> = {
  Converter: defineRoute(
    'trips/:tripId/converter',
    async () => (await import('./ConverterScreen')).ConverterScreen,
  ),
  Phrasebook: defineRoute(
    'trips/:tripId/phrasebook',
    async () => (await import('../phrasebook/PhrasebookScreen')).PhrasebookScreen,
  ),
  WorldClock: defineRoute(
    'trips/:tripId/world-clock',
    async () => (await import('./WorldClockScreen')).WorldClockScreen,
  ),
};
