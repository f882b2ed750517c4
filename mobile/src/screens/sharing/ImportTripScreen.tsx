import { TripFileError } from '@stopfolio/core/exchange/trip-file/TripFileError';
import FileInput from 'lucide-react-native/icons/file-input';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { PillButton, type PillButtonProps } from '../../components/PillButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAction } from '../../hooks/useAction';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useServices } from '../../services/useServices';
import { setImportFile } from '../../features/sharing/importFileStore';
import { ImportPreviewContent } from '../../features/sharing/ImportPreviewContent';
import { useTripImport } from '../../features/sharing/useTripImport';

export function ImportTripScreen(): ReactNode {
  const { t } = useTranslation('sharing');
  const { pickFiles } = useServices().adapters;
  const { describeError } = useErrorMessages('sharing');
  const { state, progress, startAction } = useTripImport();
  const chooseFile = useAction(async () => {
    const [file] = (await pickFiles?.({ allowsMultiple: false })) ?? [];
    if (file) {
      setImportFile(file);
    }
  });
  const createChooseAction = (label: string): PillButtonProps | undefined =>
    pickFiles ? { label, onPress: chooseFile } : undefined;

  if (state.status === 'ready') {
    const updatesCopy = state.preview.update !== null;
    const importLabel = t(
      state.tripFile.manifest.scope === 'trip' ? 'import.importTrip' : 'import.restore',
    );
    return (
      <Screen
        title={t('import.title')}
        subtitle={state.tripFile.file.name}
        footer={
          <>
            {progress !== null && <ProgressBar label={t('import.progress')} fraction={progress} />}
            <PillButton
              label={updatesCopy ? t('update.action') : importLabel}
              isBusy={progress !== null}
              onPress={() => startAction({ updatesCopy })}
            />
            {updatesCopy && (
              <PillButton
                variant="outlined"
                label={t('update.separate')}
                disabled={progress !== null}
                onPress={() => startAction({})}
              />
            )}
          </>
        }>
        <ImportPreviewContent
          preview={state.preview}
          exportedAt={state.tripFile.manifest.exportedAt}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('import.title')}>
      <ScrollContent>
        {state.status === 'reading' && <LoadingState />}
        {state.status === 'empty' && (
          <EmptyState
            icon={FileInput}
            title={t('import.empty')}
            message={t(pickFiles ? 'import.pickHint' : 'import.systemHint')}
            action={createChooseAction(t('import.choose'))}
          />
        )}
        {state.status === 'failed' && (
          <EmptyState
            icon={FileX}
            title={t(`import.failures.${getFailureKind(state.error)}`)}
            message={describeError(state.error)}
            action={createChooseAction(t('import.chooseAnother'))}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function getFailureKind(error: unknown): 'unreadable' | 'newer' | 'limit' {
  if (!(error instanceof TripFileError) || error.code === 'unreadableTripFile') {
    return 'unreadable';
  }
  return error.code === 'newerTripFile' ? 'newer' : 'limit';
}
