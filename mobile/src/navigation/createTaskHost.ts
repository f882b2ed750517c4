import type { Attachment } from '@stopfolio/core/records/attachment';
import { getSnapshotSize } from '../features/maps/getSnapshotSize';
import { MAP_ASPECT_RATIOS } from '../features/maps/mapTokens';
import { showFileFailures } from '../features/media/fileErrorMessages';
import { useIncomingAttachmentStore } from '../features/media/incomingAttachmentStore';
import { getActiveReceiver } from '../features/media/useIncomingFiles';
import { setImportFile } from '../features/sharing/importFileStore';
import { showSnackbar } from '../hooks/useSnackbarStore';
import type { AppNavigation } from '../routes/useAppNavigation';
import type { TaskHost } from '../services/tasks/TaskHost';

export function createTaskHost(
  navigation: AppNavigation,
  openPath: (path: string) => void,
): TaskHost {
  return {
    fileHandlers: {
      openTripFile(file) {
        setImportFile(file);
        navigation.navigate('ImportTrip');
      },
      getActiveReceiver,
      requestDestination: attachments => requestDestination(navigation, attachments),
      reportFailures: showFileFailures,
    },
    openPath,
    showMessage: text => showSnackbar({ text }),
    getCardSnapshotSize: () => getSnapshotSize(MAP_ASPECT_RATIOS.card),
  };
}

function requestDestination(navigation: AppNavigation, attachments: Attachment[]): void {
  const route = navigation.getState()?.routes.at(-1);
  useIncomingAttachmentStore.setState(state =>
    route?.name === 'FileDestination'
      ? { attachments: [...state.attachments, ...attachments] }
      : {
          attachments,
          addToOpenForm: getActiveReceiver()?.onAttachments,
          openTripId: route?.params && 'tripId' in route.params ? route.params.tripId : undefined,
        },
  );
  navigation.navigate('FileDestination');
}
