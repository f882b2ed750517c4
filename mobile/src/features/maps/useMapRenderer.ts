import { skipToken, useQuery } from '@tanstack/react-query';
import type { MapRenderer } from '../../adapters/MapRenderer';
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
