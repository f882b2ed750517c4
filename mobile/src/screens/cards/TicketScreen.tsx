import { attachToRecord } from '@stopfolio/core/documents/attachToRecord';
import { applyFlightStatus } from '@stopfolio/core/flights/lastFlightStatus';
import type { Card } from '@stopfolio/core/records/recordTypes';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { PillButton } from '../../components/PillButton';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { ScrollContent } from '../../components/ScrollContent';
import { useCaptureFlow } from '../../features/capture/useCaptureFlow';
import { TicketViewer } from '../../features/cards/ticket/TicketViewer';
import { useAttachedBarcodes } from '../../features/cards/ticket/useAttachedBarcodes';
import { useFlightStatusFinder } from '../../features/flights/useFlightStatusFinder';
import { ImportProgress } from '../../features/media/ImportProgress';
import { useIncomingFiles } from '../../features/media/useIncomingFiles';
import { useRecord } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';

export interface TicketScreenProps {
  cardId: string;
}

export function TicketScreen({ cardId }: TicketScreenProps): ReactNode {
  const card = useRecord('card', cardId);
  return card ? <CardTickets card={card} /> : <RecordPlaceholder isMissing={card === null} />;
}

function CardTickets({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation(['cards', 'media']);
  const { store } = useServices();
  const navigation = useAppNavigation();
  const status = useFlightStatusFinder()(card.data);
  const ticketCard = useAttachedBarcodes(applyFlightStatus(card, status));
  const capture = useCaptureFlow({
    subject: 'photo',
    allowsPdf: true,
    onPage: page => attachToRecord(store, card, [page]),
  });
  useIncomingFiles(capture.addFiles);
  const emptyState = (
    <ScrollContent>
      <EmptyState
        icon={QrCode}
        title={t('ticket.empty.title')}
        message={t('ticket.empty.message')}
        action={{ icon: Images, label: t('ticket.empty.addImage'), onPress: capture.openLibrary }}>
        {capture.openPdfPicker ? (
          <PillButton
            variant="outlined"
            icon={FileText}
            label={t('ticket.empty.addPdf')}
            onPress={capture.openPdfPicker}
          />
        ) : (
          <AppText variant="help" align="center">
            {t('media:field.openHelp')}
          </AppText>
        )}
        {capture.isImporting && <ImportProgress />}
      </EmptyState>
    </ScrollContent>
  );
  return (
    <>
      <TicketViewer card={ticketCard} emptyState={emptyState} onClose={navigation.goBack} />
      {capture.overlay}
    </>
  );
}
