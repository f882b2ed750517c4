import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type ReceiptRouteParams = {
  ReceiptScanner: { tripId: string };
  ReceiptReview: { tripId: string; scanId: string };
};

export const receiptRoutes: RouteTable<ReceiptRouteParams> = {
  ReceiptScanner: defineRoute(
    'trips/:tripId/scan',
    async () => (await import('./ReceiptScannerScreen')).ReceiptScannerScreen,
  ),
  ReceiptReview: defineRoute(
    'trips/:tripId/scan/:scanId',
    async () => (await import('./ReceiptReviewScreen')).ReceiptReviewScreen,
  ),
};
