import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type AccountRouteParams = {
  Account: undefined;
};

export const accountRoutes: RouteTable<AccountRouteParams> = {
  Account: defineRoute(
    'settings/account',
    async () => (await import('./AccountScreen')).AccountScreen,
  ),
};
