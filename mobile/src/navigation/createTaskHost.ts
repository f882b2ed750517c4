import { appendToBatch } from '@stopfolio/core/exchange/incomingBatches';
import type { Attachment } from '@stopfolio/core/records/attachment';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import { v4 as createUuid } from 'uuid';
import { queueBookingFiles } from '../features/bookings/bookingFileStore';
import { getSnapshotSize } from '../features/maps/getSnapshotSize';
import { MAP_ASPECT_RATIOS } from '../features/maps/mapTokens';
import { showFileFailures } from '../features/media/fileErrorMessages';
import { openFormReceivers } from '../features/media/useIncomingBatch';
import { getActiveReceiver } from '../features/media/useIncomingFiles';
import { setImportFile } from '../features/sharing/importFileStore';
import { showSnackbar } from '../hooks/useSnackbarStore';
import type { RootRouteParams } from '../routes/RootRouteParams';
import type { AppNavigation } from '../routes/useAppNavigation';
import type { TaskHost } from '../services/tasks/TaskHost';

export function createTaskHost(
  store: RecordStore,
  navigation: AppNavigation,
  openPath: (path: string) => void,
): TaskHost {
  return {
    fileHandlers: {
      openTripFile(file) {
        setImportFile(file);
        navigation.navigate('ImportTrip');
      },
      openBookingFiles(files) {
        const { tripId } = (navigation.getState()?.routes.at(-1)?.params ??
          {}) as RootRouteParams['AddBooking'];
        queueBookingFiles(files);
        navigation.navigate('AddBooking', tripId ? { tripId } : {}, { pop: true, merge: true });
      },
      getActiveReceiver,
      requestDestination: attachments => requestDestination(store, navigation, attachments),
      reportFailures: showFileFailures,
    },
    openPath,
    showMessage: text => showSnackbar({ text }),
    getCardSnapshotSize: () => getSnapshotSize(MAP_ASPECT_RATIOS.card),
  };
}

/** Files that arrive while the question is open join its batch. */
async function requestDestination(
  store: RecordStore,
  navigation: AppNavigation,
  attachments: Attachment[],
): Promise<void> {
  const route = navigation.getState()?.routes.at(-1);
  const { tripId, batchId: openBatchId } = (route?.params ??
    {}) as RootRouteParams['FileDestination'];
  if (route?.name === 'FileDestination' && openBatchId) {
    return appendToBatch(store, openBatchId, attachments);
  }
  const batchId = createUuid();
  openFormReceivers.set(batchId, getActiveReceiver()?.onAttachments);
  await appendToBatch(store, batchId, attachments);
  navigation.navigate('FileDestination', { batchId, ...(tripId && { tripId }) });
}
