import type { MapSnapshot } from '@stopfolio/core/maps/mapSnapshots';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';

export interface DisplayedSnapshot extends MapSnapshot {
  uri: string;
}

/** Undefined while loading; null when this device has no image under `key`. */
export function useSnapshot(key: string): DisplayedSnapshot | null | undefined {
  const { snapshotFiles } = useServices().adapters;
  return useStoreQuery({
    key: ['mapSnapshot', key],
    localKeyPrefixes: [key],
    async read(store) {
      const snapshot = await store.getLocalValue<MapSnapshot>(key);
      const uri = snapshot && (await snapshotFiles.getFileUri(snapshot.fileId));
      return snapshot && uri ? { ...snapshot, uri } : null;
    },
  });
}
