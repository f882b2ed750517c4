import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type ShortcutRouteParams = {
  Shortcut: { shortcut: string };
};

export const shortcutRoutes: RouteTable<ShortcutRouteParams> = {
  Shortcut: defineRoute(
    'shortcuts/:shortcut',
    async () => (await import('./ShortcutScreen')).ShortcutScreen,
  ),
};
