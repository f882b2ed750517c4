import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type ReceiptRouteParams = {
  ReceiptScanner: { tripId: string };
};

export const receiptRoutes: RouteTable<ReceiptRouteParams> = {
  ReceiptScanner: defineRoute(
    'trips/:tripId/scan',
    async () => (await import('./ReceiptScannerScreen')).ReceiptScannerScreen,
  ),
};
