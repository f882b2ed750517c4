import { countMissingMaps } from '@stopfolio/core/maps/missingMaps';
import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { useSettings } from '../../hooks/useSettings';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useMapRenderer } from './useMapRenderer';

/** The number of the trip's map images that this device has yet to capture. */
export function useMissingMapCount(tripId: string): number | undefined {
  const canCapture = useMapRenderer() !== null;
  const canGeocode = isPurposeAllowed(useSettings(), 'placeSearch');
  return useStoreQuery({
    key: ['missingMapCount', tripId, canCapture, canGeocode],
    recordTypes: ['card'],
    localKeyPrefixes: ['maps.'],
    read: async store => (canCapture ? countMissingMaps(store, tripId, canGeocode) : 0),
  });
}
