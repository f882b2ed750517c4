import { getOutcome, groupByTrip } from '@stopfolio/core/extraction/review/BookingProposal';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/EditorScreen';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { queueBookingFiles } from '../../features/bookings/bookingFileStore';
import { BookingSources } from '../../features/bookings/BookingSources';
import { PasteField } from '../../features/bookings/PasteField';
import { ProposalReview } from '../../features/bookings/ProposalReview';
import { useBookingForm } from '../../features/bookings/useBookingForm';
import { useIncomingFiles } from '../../features/media/useIncomingFiles';
import type { RootRouteParams } from '../../routes/RootRouteParams';
import { useAppNavigation } from '../../routes/useAppNavigation';

export type AddBookingScreenProps = RootRouteParams['AddBooking'];

export function AddBookingScreen({ tripId }: AddBookingScreenProps): ReactNode {
  const { t } = useTranslation('bookings');
  const navigation = useAppNavigation();
  const bookingForm = useBookingForm(tripId ?? null);
  const { form, proposals, warnings, isReading, isLocked } = bookingForm;
  useIncomingFiles(queueBookingFiles);
  const count = proposals.filter(proposal => getOutcome(proposal) !== 'unchanged').length;
  return (
    <EditorScreen
      title={t('title')}
      form={{ ...form, isSaving: form.isSaving || isReading }}
      saveLabel={proposals.length > 0 ? t('save', { count }) : t('extract')}>
      {isReading && <Notice tone="accent" icon={ScanLine} message={t('reading')} />}
      {warnings.map(message => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      {isLocked && (
        <Notice
          tone="raised"
          icon={Sparkles}
          message={t('locked')}
          action={{
            label: t('unlock'),
            onPress: () => navigation.navigate('Paywall', { feature: 'smartPaste' }),
          }}
        />
      )}
      {groupByTrip(proposals).map(([groupTripId, tripProposals]) => (
        <ProposalReview
          key={groupTripId}
          tripId={groupTripId}
          proposals={tripProposals}
          bookingForm={bookingForm}
        />
      ))}
      {proposals.length > 0 && form.values.text ? (
        <PillButton
          variant="text"
          label={t('editText')}
          onPress={() => form.setValues({ proposals: [] })}
        />
      ) : null}
      {proposals.length === 0 && (
        <>
          <BookingSources />
          <PasteField {...form.bindField('text')} />
        </>
      )}
      {bookingForm.questionSheet}
    </EditorScreen>
  );
}
