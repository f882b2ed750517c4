import { getToday } from '@stopfolio/core/foundation/time/calendarDates';
import { readSyncBacklog } from '@stopfolio/core/sync/syncBacklog';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useQuestion } from '../../components/Question';
import { useServices } from '../../services/useServices';
import { useExportAction } from './useExportAction';

export function ExportAllDataRow(): ReactNode {
  const { t } = useTranslation('sharing');
  const { account, adapters, store, settings } = useServices();
  const { questionSheet, askQuestion } = useQuestion();
  const { clock, fileSharer, mediaFiles } = adapters;
  const countAbsentFiles = async (): Promise<number> =>
    (await readSyncBacklog({ store, fileStore: mediaFiles })).absentFileCount;

  /** Fetches the files that this device lacks, and asks before going on without any. */
  async function confirmFiles(): Promise<boolean> {
    if ((await countAbsentFiles()) === 0) {
      return true;
    }
    await account.syncEngine.syncNow();
    const count = await countAbsentFiles();
    return (
      count === 0 ||
      (await askQuestion({
        title: t('backup.incompleteTitle'),
        message: t('backup.incomplete', { count }),
        choices: [{ value: 'export', label: t('backup.exportAnyway') }],
      })) !== null
    );
  }

  const { progress, startAction } = useExportAction(async onProgress => {
    if (!(await confirmFiles())) {
      return null;
    }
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
      {questionSheet}
    </>
  );
}
