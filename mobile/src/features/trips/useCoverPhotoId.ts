import type { Trip } from '@stopfolio/core/records/recordTypes';
import { isMediaInTrip } from '@stopfolio/core/storage/mediaQueries';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** A photo is the cover only while it is in the trip. */
export function useCoverPhotoId(trip: Trip | null | undefined): string | null {
  const mediaId = trip?.data.coverPhotoId ?? null;
  const isInTrip = useStoreQuery({
    key: ['isMediaInTrip', trip?.id, mediaId],
    recordTypes: ['card', 'photo'],
    read: async store => Boolean(trip && mediaId && (await isMediaInTrip(store, trip.id, mediaId))),
  });
  return isInTrip === false ? null : mediaId;
}
