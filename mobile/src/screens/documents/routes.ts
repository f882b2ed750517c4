import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type DocumentRouteParams = {
  DocumentList: undefined;
  DocumentDetail: { documentId: string };
  DocumentEditor: { tripId?: string; documentId?: string; pageId?: string };
  FileDestination: undefined;
};

export const documentRoutes: RouteTable<DocumentRouteParams> = {
  DocumentList: defineRoute(
    'documents',
    async () => (await import('./DocumentListScreen')).DocumentListScreen,
  ),
  DocumentDetail: defineRoute(
    'documents/:documentId',
    async () => (await import('./DocumentDetailScreen')).DocumentDetailScreen,
  ),
  DocumentEditor: defineRoute(
    'document-editor',
    async () => (await import('./DocumentEditorScreen')).DocumentEditorScreen,
  ),
  FileDestination: defineRoute(
    'add-file',
    async () => (await import('../media/FileDestinationScreen')).FileDestinationScreen,
  ),
};
