import { skipToken, useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import type { MapRenderer } from '../../adapters/MapRenderer';
import { useIsOffered } from '../../hooks/useCapabilities';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSettings } from '../../hooks/useSettings';
import { getAllowedMapRenderer } from '../../services/getAllowedMapRenderer';
import { useServices } from '../../services/useServices';

export interface StreetMap {
  renderer: MapRenderer;
  attribution: string;
}

export function useMapRenderer(): MapRenderer | null {
  return getAllowedMapRenderer(useServices().adapters, useSettings());
}

/** The street map if it can be shown now; null when it cannot, undefined while that is unknown. */
export function useStreetMap(): StreetMap | null | undefined {
  const { apiClient } = useServices();
  const allowedRenderer = useMapRenderer();
  // A phone's map comes from its system.
  const hasTiles = useIsOffered('mapTiles') || Platform.OS !== 'web';
  const renderer = useIsOnline() && hasTiles ? allowedRenderer : null;
  const { data: attribution, isError } = useQuery({
    queryKey: ['mapAttribution'],
    queryFn: renderer ? () => renderer.fetchAttribution(apiClient) : skipToken,
  });
  if (!renderer || isError) {
    return null;
  }
  return attribution === undefined ? undefined : { renderer, attribution };
}
