import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type CardRouteParams = {
  CardDetail: { cardId: string };
  /** Edits `cardId`, duplicates `sourceCardId`, or starts a card of `type` on `date`. */
  CardEditor: {
    tripId: string;
    cardId?: string;
    sourceCardId?: string;
    type?: string;
    date?: string;
  };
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
