import { accountRoutes, type AccountRouteParams } from '../screens/account/routes';
import { budgetRoutes, type BudgetRouteParams } from '../screens/budget/routes';
import { cardRoutes, type CardRouteParams } from '../screens/cards/routes';
import { documentRoutes, type DocumentRouteParams } from '../screens/documents/routes';
import { mapRoutes, type MapRouteParams } from '../screens/maps/routes';
import { proRoutes, type ProRouteParams } from '../screens/pro/routes';
import { receiptRoutes, type ReceiptRouteParams } from '../screens/receipts/routes';
import { settingsRoutes, type SettingsRouteParams } from '../screens/settings/routes';
import { sharingRoutes, type SharingRouteParams } from '../screens/sharing/routes';
import { tripRoutes, type TripRouteParams } from '../screens/trips/routes';
import { utilityRoutes, type UtilityRouteParams } from '../screens/utilities/routes';
import { shortcutRoutes, type ShortcutRouteParams } from '../screens/widgets/routes';
import type { RouteTable } from './defineRoute';

export type RootRouteParams = TripRouteParams &
  CardRouteParams &
  BudgetRouteParams &
  ReceiptRouteParams &
  DocumentRouteParams &
  MapRouteParams &
  UtilityRouteParams &
  SharingRouteParams &
  SettingsRouteParams &
  AccountRouteParams &
  ProRouteParams &
  ShortcutRouteParams;

export const ROOT_ROUTES: RouteTable<RootRouteParams> = {
  ...tripRoutes,
  ...cardRoutes,
  ...budgetRoutes,
  ...receiptRoutes,
  ...documentRoutes,
  ...mapRoutes,
  ...utilityRoutes,
  ...sharingRoutes,
  ...settingsRoutes,
  ...accountRoutes,
  ...proRoutes,
  ...shortcutRoutes,
};
