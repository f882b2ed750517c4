import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type CardRouteParams = {
  CardDetail: { cardId: string };
  CardEditor: { tripId: string; cardId?: string };
};

export const cardRoutes: RouteTable<CardRouteParams> = {
  CardDetail: defineRoute(
    'cards/:cardId',
    async () => (await import('./CardDetailScreen')).CardDetailScreen,
  ),
  CardEditor: defineRoute(
    'trips/:tripId/edit-card/:cardId?',
    async () => (await import('./CardEditorScreen')).CardEditorScreen,
  ),
};
