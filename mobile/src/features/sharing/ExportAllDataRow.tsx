import { getToday } from '@stopfolio/core/foundation/time/calendarDates';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useServices } from '../../services/useServices';
import { useExportAction } from './useExportAction';

export function ExportAllDataRow(): ReactNode {
  const { t } = useTranslation('sharing');
  const { adapters, store, settings } = useServices();
  const { clock, fileSharer, mediaFiles } = adapters;
  const { progress, startAction } = useExportAction(async onProgress => {
    const { createTripFile, loadBackupContent } =
      await import('@stopfolio/core/exchange/trip-file/createTripFile');
    const content = await loadBackupContent(store, settings.getState());
    const title = t('backup.fileTitle', { date: getToday(clock) });
    return fileSharer.shareFile(
      createTripFile(content, { title, timeMs: clock.getTimeMs(), mediaFiles, onProgress }),
    );
  });
  return (
    <>
      <ListRow
        icon={Download}
        title={t('backup.title')}
        description={t('backup.description')}
        onPress={startAction}
      />
      {progress !== null && <ProgressBar label={t('file.progress')} fraction={progress} />}
    </>
  );
}
