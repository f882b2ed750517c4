import {
  importTripFile,
  type ImportOptions,
} from '@stopfolio/core/exchange/trip-file/importTripFile';
import { openTripFile, type OpenedTripFile } from '@stopfolio/core/exchange/trip-file/openTripFile';
import {
  previewImport,
  type ImportPreview,
} from '@stopfolio/core/exchange/trip-file/previewImport';
import { selectRestorableSettings } from '@stopfolio/core/exchange/trip-file/selectRestorableSettings';
import { TripFileError } from '@stopfolio/core/exchange/trip-file/TripFileError';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { setImportFile, useImportFileStore } from './importFileStore';
import { useProgressAction, type ProgressAction } from './useProgressAction';

const MAX_NAMED_FILE_COUNT = 3;

export type ImportState =
  | { status: 'empty' | 'reading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; tripFile: OpenedTripFile; preview: ImportPreview };

/** Reads the current import file, and imports it on `startAction`. Leaving releases the file. */
export function useTripImport(): ProgressAction<[options: ImportOptions]> & { state: ImportState } {
  const { t } = useTranslation('sharing');
  const { store, settings, adapters } = useServices();
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const { file } = useImportFileStore();
  const [state, setState] = useState<ImportState>({ status: file ? 'reading' : 'empty' });

  useEffect(() => () => setImportFile(null), []);
  useEffect(() => {
    let isCurrent = true;
    if (file) {
      setState({ status: 'reading' });
      void openTripFile(file)
        .then(async (tripFile): Promise<ImportState> => ({
          status: 'ready',
          tripFile,
          preview: await previewImport(store, adapters.mediaFiles, tripFile),
        }))
        .catch((error): ImportState => ({ status: 'failed', error }))
        .then(nextState => isCurrent && setState(nextState));
    }
    return () => {
      isCurrent = false;
    };
  }, [file, store, adapters.mediaFiles]);

  async function importFile(tripFile: OpenedTripFile, options: ImportOptions): Promise<void> {
    const { scope, settings: restoredSettings } = tripFile.manifest;
    const {
      tripIds: [tripId],
      damagedMedia,
    } = await importTripFile(store, adapters.mediaFiles, tripFile, options);
    const tripText = t(options.updatesCopy ? 'update.done' : 'import.imported');
    const successText = scope === 'trip' ? tripText : t('import.restored');
    const names = damagedMedia
      .slice(0, MAX_NAMED_FILE_COUNT)
      .map(({ fileName, recordTitle }) => fileName || recordTitle)
      .join(', ');
    showSnackbar({
      text:
        damagedMedia.length > 0
          ? t('import.skipped', { count: damagedMedia.length, names })
          : successText,
    });
    if (scope === 'backup' && restoredSettings) {
      await updateSettings(selectRestorableSettings(restoredSettings, settings.getState()));
    }
    if (!navigation.isFocused()) {
      setState({ status: 'empty' });
    } else if (scope === 'trip' && tripId) {
      navigation.replace('TripDetail', { tripId });
    } else {
      navigation.popTo('TripList');
    }
  }

  const action = useProgressAction(async (onProgress, options: ImportOptions) => {
    if (state.status === 'ready') {
      await importFile(state.tripFile, { ...options, onProgress }).catch(error => {
        // After any other failure, such as a full disk, the same file can be tried again.
        if (!(error instanceof TripFileError)) {
          throw error;
        }
        setState({ status: 'failed', error });
      });
    }
  });
  return { ...action, state };
}
