import { getMediaStateKey } from '@stopfolio/core/sync/mediaStates';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';

/** Undefined while loading; null until sync has brought the file to this device. */
export function useMediaUri(mediaId: string): string | null | undefined {
  const { mediaFiles } = useServices().adapters;
  return useStoreQuery({
    key: ['mediaUri', mediaId],
    localKeyPrefixes: [getMediaStateKey(mediaId)],
    read: () => mediaFiles.getFileUri(mediaId),
  });
}
