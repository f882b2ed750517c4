import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type DocumentRouteParams = {
  DocumentDetail: { documentId: string };
};

export const documentRoutes: RouteTable<DocumentRouteParams> = {
  DocumentDetail: defineRoute(
    'documents/:documentId',
    async () => (await import('./DocumentDetailScreen')).DocumentDetailScreen,
  ),
};
