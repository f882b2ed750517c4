import { RECORD_TYPES, type AnyRecord, type Trip } from '@stopfolio/core/records/recordTypes';
import { createTripFile } from '@stopfolio/core/exchange/trip-file/createTripFile';
import {
  DEFAULT_SHARE_SELECTION,
  loadShareableRecords,
  loadSharedDeletions,
  selectSharedRecords,
} from '@stopfolio/core/exchange/trip-file/selectSharedRecords';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PillButton } from '../../components/PillButton';
import { ProgressBar } from '../../components/ProgressBar';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { ReportSection } from '../../features/sharing/ReportSection';
import { TripFileSection } from '../../features/sharing/TripFileSection';
import { useExportAction } from '../../features/sharing/useExportAction';

export interface ShareTripScreenProps {
  tripId: string;
}

export function ShareTripScreen({ tripId }: ShareTripScreenProps): ReactNode {
  const records = useStoreQuery({
    key: ['shareableRecords', tripId],
    recordTypes: RECORD_TYPES,
    read: store => loadShareableRecords(store, tripId),
  });
  const trip = records?.find(record => record.type === 'trip');
  return records && trip ? (
    <ShareOptions trip={trip} records={records} />
  ) : (
    <RecordPlaceholder isMissing={records !== undefined} />
  );
}

function ShareOptions({ trip, records }: { trip: Trip; records: AnyRecord[] }): ReactNode {
  const { t } = useTranslation('sharing');
  const { store, adapters } = useServices();
  const { clock, fileSharer, mediaFiles } = adapters;
  const [selection, setSelection] = useState(DEFAULT_SHARE_SELECTION);
  const sharedRecords = useMemo(
    () => selectSharedRecords(records, trip.id, selection),
    [records, trip.id, selection],
  );
  const { progress, startAction } = useExportAction(async onProgress =>
    fileSharer.shareFile(
      createTripFile(
        {
          scope: 'trip',
          records: sharedRecords,
          deletions: await loadSharedDeletions(store, trip.id, selection),
        },
        { title: trip.data.name, timeMs: clock.getTimeMs(), mediaFiles, onProgress },
      ),
    ),
  );
  const isDownload = Platform.OS === 'web';
  return (
    <Screen
      title={t('title')}
      subtitle={trip.data.name}
      footer={
        <>
          {progress !== null && <ProgressBar label={t('file.progress')} fraction={progress} />}
          <PillButton
            icon={isDownload ? Download : Share}
            label={t(isDownload ? 'file.download' : 'file.send')}
            isBusy={progress !== null}
            onPress={startAction}
          />
        </>
      }>
      <ScrollContent>
        <ReportSection
          trip={trip}
          hasExpenses={records.some(record => record.type === 'expense')}
        />
        <TripFileSection
          records={records}
          sharedRecords={sharedRecords}
          selection={selection}
          onChange={setSelection}
        />
      </ScrollContent>
    </Screen>
  );
}
