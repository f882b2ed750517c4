import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { MapRenderer } from '../../adapters/MapRenderer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../services/useServices';

export interface StreetMap {
  renderer: MapRenderer;
  attribution: string;
}

/** The device's street map if the user's privacy choices allow it, whether or not it is online. */
export function useMapRenderer(): MapRenderer | null {
  const { mapRenderer } = useServices().adapters;
  const settings = useSettings();
  const hasConsent = !mapRenderer?.vendor || settings.allowsSystemMaps;
  return hasConsent && isPurposeAllowed(settings, 'mapTiles') ? mapRenderer : null;
}

/** The street map if it can be shown now; null when it cannot, undefined while that is unknown. */
export function useStreetMap(): StreetMap | null | undefined {
  const { apiClient } = useServices();
  const allowedRenderer = useMapRenderer();
  const renderer = useIsOnline() ? allowedRenderer : null;
  const { data: attribution, isError } = useQuery({
    queryKey: ['mapAttribution'],
    queryFn: renderer ? () => renderer.fetchAttribution(apiClient) : skipToken,
  });
  if (!renderer || isError) {
    return null;
  }
  return attribution === undefined ? undefined : { renderer, attribution };
}
