import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type MapRouteParams = {
  PinEditor: { cardId: string };
};

export const mapRoutes: RouteTable<MapRouteParams> = {
  PinEditor: defineRoute(
    'cards/:cardId/pin',
    async () => (await import('./PinEditorScreen')).PinEditorScreen,
  ),
};
