import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type SettingsRouteParams = {
  Settings: undefined;
  Privacy: undefined;
  Trash: undefined;
  About: undefined;
};

export const settingsRoutes: RouteTable<SettingsRouteParams> = {
  Settings: defineRoute('settings', async () => (await import('./SettingsScreen')).SettingsScreen),
  Privacy: defineRoute(
    'settings/privacy',
    async () => (await import('../privacy/PrivacyScreen')).PrivacyScreen,
  ),
  Trash: defineRoute(
    'settings/deleted',
    async () => (await import('../trash/TrashScreen')).TrashScreen,
  ),
  About: defineRoute('settings/about', async () => (await import('./AboutScreen')).AboutScreen),
};
