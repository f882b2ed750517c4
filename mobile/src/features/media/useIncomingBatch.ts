import { getBatchKey, removeBatch } from '@stopfolio/core/exchange/incomingBatches';
import type { Attachment } from '@stopfolio/core/records/attachment';
import { useEffect } from 'react';
import { useLocalValue } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import type { FileReceiver } from './useIncomingFiles';

/** By batch id, the form that was open when the batch's first file arrived. */
export const openFormReceivers = new Map<string, FileReceiver['onAttachments']>();

/**
 * The files of a batch; undefined while loading. The batch is removed when the user leaves the last
 * screen that names it, so it outlives a reload or a killed app.
 */
export function useIncomingBatch(batchId: string | undefined): Attachment[] | undefined {
  const { store } = useServices();
  const navigation = useAppNavigation();
  const attachments = useLocalValue<Attachment[]>(getBatchKey(batchId ?? ''));

  useEffect(() => {
    // Android also unmounts every screen when it closes the app.
    let isLeaving = false;
    const unsubscribe = navigation.addListener('beforeRemove', () => (isLeaving = true));
    const isBatchInUse = (): boolean =>
      navigation
        .getState()
        .routes.some(({ params }) => params && 'batchId' in params && params.batchId === batchId);
    return () => {
      unsubscribe();
      if (batchId && isLeaving && !isBatchInUse()) {
        openFormReceivers.delete(batchId);
        // After a failure, Trip List offers the batch again.
        removeBatch(store, batchId).catch(() => undefined);
      }
    };
  }, [store, navigation, batchId]);

  return batchId && attachments !== null ? attachments : [];
}
