import {
  attachToRecord,
  listAttachmentOwners,
  type AttachmentOwner,
} from '@stopfolio/core/documents/attachToRecord';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { wrapBytes } from '@stopfolio/core/media/wrapBytes';
import { sortTrips } from '@stopfolio/core/records/tripProgress';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Panel } from '../../components/Panel';
import { queueBookingFiles } from '../../features/bookings/bookingFileStore';
import { RecordRow } from '../../features/records/RecordRow';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { VirtualList } from '../../components/VirtualList';
import { useFormatters } from '../../hooks/useFormatters';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useCurrentTime';
import { useRecords, useStoreQuery } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { spacing } from '../../theme/tokens';
import { openFormReceivers, useIncomingBatch } from '../../features/media/useIncomingBatch';
import { AttachmentList } from '../../features/media/AttachmentList';

export interface FileDestinationScreenProps {
  batchId?: string;
  /** The trip that was open when the first file arrived. */
  tripId?: string;
}

export function FileDestinationScreen({
  batchId,
  tripId: openTripId,
}: FileDestinationScreenProps): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { store, adapters } = useServices();
  const storedAttachments = useIncomingBatch(batchId);
  const attachments = storedAttachments ?? [];
  const addToOpenForm = openFormReceivers.get(batchId ?? '');
  const trips = sortTrips(useRecords('trip') ?? [], useToday());
  const [chosenTripId, setTripId] = useState(openTripId);
  const tripId = chosenTripId ?? trips[0]?.id;
  const owners = useStoreQuery({
    key: ['attachmentOwners', tripId],
    recordTypes: ['card', 'expense', 'document'],
    read: async () => (tripId ? listAttachmentOwners(store, tripId) : []),
  });

  function describeOwner({ type, data }: AttachmentOwner): string {
    const date = (type === 'card' && data.dayDate) || (type === 'expense' && data.date);
    return joinCaptionParts(t(`common:recordTypes.${type}`), date && formatDate(date));
  }

  const addToRecord = useAction(async (owner: AttachmentOwner) => {
    await attachToRecord(store, owner, attachments);
    navigation.goBack();
    showSnackbar({ text: t(`incoming.added.${owner.type}`) });
  });

  const addBooking = useAction(async () => {
    for (const { mediaId, name } of attachments) {
      queueBookingFiles([
        wrapBytes(name, (await adapters.mediaFiles.readFile(mediaId)) ?? new Uint8Array()),
      ]);
    }
    navigation.replace('AddBooking', openTripId ? { tripId: openTripId } : {});
  });

  const header = (
    <Column gap="md" style={styles.header}>
      <AttachmentList attachments={attachments} />
      <Panel isList>
        {addToOpenForm && (
          <ListRow
            icon={Pencil}
            title={t('incoming.openForm')}
            onPress={() => {
              addToOpenForm(attachments);
              navigation.goBack();
            }}
          />
        )}
        <ListRow
          icon={TicketPlus}
          title={t('incoming.addBooking')}
          description={t('incoming.addBookingHelp')}
          onPress={addBooking}
        />
        <ListRow
          icon={FilePlus}
          title={t('incoming.newDocument')}
          description={t('incoming.newDocumentHelp')}
          onPress={() =>
            navigation.replace('DocumentEditor', {
              ...(tripId && { tripId }),
              batchId,
            })
          }
        />
      </Panel>
      {tripId ? (
        <SelectField
          label={t('incoming.trip')}
          help={owners?.length === 0 ? t('incoming.emptyTrip') : undefined}
          options={trips.map(trip => ({ value: trip.id, label: trip.data.name }))}
          value={tripId}
          onChange={setTripId}
        />
      ) : null}
    </Column>
  );

  return (
    <Screen title={t('incoming.title')}>
      {!storedAttachments && <LoadingState />}
      {storedAttachments?.length === 0 && (
        <EmptyState
          icon={FilePlus}
          title={t('incoming.emptyTitle')}
          message={t('incoming.emptyMessage')}
        />
      )}
      {attachments.length > 0 && (
        <VirtualList
          data={owners}
          keyExtractor={owner => owner.id}
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <Panel isList>
              <RecordRow
                record={item}
                caption={describeOwner(item)}
                onPress={() => addToRecord(item)}
              />
            </Panel>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
