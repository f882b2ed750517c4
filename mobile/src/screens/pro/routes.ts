import type { ProFeature } from '@stopfolio/core/pro/proAccess';
import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type ProRouteParams = {
  Paywall: { feature?: ProFeature };
};

export const proRoutes: RouteTable<ProRouteParams> = {
  Paywall: defineRoute(
    'pro/:feature?',
    async () => (await import('./PaywallScreen')).PaywallScreen,
  ),
};
