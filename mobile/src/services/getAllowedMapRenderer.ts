import { isPurposeAllowed, type Settings } from '@stopfolio/core/settings/settings';
import type { MapRenderer } from '../adapters/MapRenderer';
import type { PlatformAdapters } from '../adapters/PlatformAdapters';

/** The device's street map if the user's privacy choices allow it, whether or not it is online. */
export function getAllowedMapRenderer(
  { mapRenderer }: PlatformAdapters,
  settings: Settings,
): MapRenderer | null {
  const hasConsent = !mapRenderer?.vendor || settings.allowsSystemMaps;
  return hasConsent && isPurposeAllowed(settings, 'mapTiles') ? mapRenderer : null;
}
