import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { Attachment } from '@stopfolio/core/records/attachment';
import { isTripFile } from '@stopfolio/core/media/fileFormats';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { setImportFile } from './importFileStore';
import { useIncomingAttachmentStore } from '../media/incomingAttachmentStore';
import { useAttachmentImport } from '../media/useAttachmentImport';
import { getActiveReceiver } from '../media/useIncomingFiles';

/** Dispatches the files that the system opens in the app, and those dropped or pasted on it. */
export function IncomingFileTask(): ReactNode {
  const { t } = useTranslation('media');
  const { adapters } = useServices();
  const navigation = useAppNavigation();
  const { importFiles } = useAttachmentImport({ allowsPdf: true });

  function askForDestination(attachments: Attachment[]): void {
    const route = navigation.getState()?.routes.at(-1);
    useIncomingAttachmentStore.setState(arrival =>
      route?.name === 'FileDestination'
        ? { attachments: [...arrival.attachments, ...attachments] }
        : {
            attachments,
            addToOpenForm: getActiveReceiver()?.onAttachments,
            openTripId: route?.params && 'tripId' in route.params ? route.params.tripId : undefined,
          },
    );
    navigation.navigate('FileDestination');
  }

  const dispatchFiles = useEffectEvent(async (files: IncomingFile[], isFromPage: boolean) => {
    const mediaFiles: IncomingFile[] = [];
    for (const file of files) {
      if (await isTripFile(file)) {
        setImportFile(file);
        navigation.navigate('ImportTrip');
      } else {
        mediaFiles.push(file);
      }
    }
    const receiver = isFromPage && mediaFiles.length > 0 && getActiveReceiver();
    if (receiver) {
      await receiver.onFiles(mediaFiles);
      return;
    }
    const attachments: Attachment[] = [];
    await importFiles(mediaFiles, attachment => attachments.push(attachment));
    if (attachments.length > 0) {
      askForDestination(attachments);
    }
  });

  useEffect(() => {
    const onError = (): void => showSnackbar({ text: t('incoming.failed') });
    return adapters.subscribeToIncomingFiles({
      onFiles: (files, source) => dispatchFiles(files, source === 'page').catch(onError),
      onError,
    });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [adapters, t]);

  return null;
}
