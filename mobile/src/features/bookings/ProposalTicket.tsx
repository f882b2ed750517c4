import { findCardIssues } from '@stopfolio/core/cards/saveCard';
import type { PlaceSource } from '@stopfolio/core/cities/PlaceDirectory';
import { editProposal } from '@stopfolio/core/extraction/bookings/proposeCards';
import {
  detachProposal,
  getOutcome,
  previewCard,
  type BookingProposal,
} from '@stopfolio/core/extraction/review/BookingProposal';
import type { DateRange } from '@stopfolio/core/foundation/time/calendarDates';
import { listFilledFields } from '@stopfolio/core/records/fields/listFields';
import type { Stop } from '@stopfolio/core/records/recordTypes';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { CardFields } from '../cards/editor/CardFields';
import { BookingTerms } from '../cards/view/BookingTerms';
import { CardTicket } from '../cards/view/CardTicket';
import { AttachmentItems } from '../media/AttachmentItems';
import { FieldChanges } from '../records/FieldChanges';
import { PlainFieldValue } from '../records/PlainFieldValue';
import { UncertainFieldsContext } from '../records/UncertainFieldsContext';
import { UncertainFieldsNotice } from './UncertainFieldsNotice';

const OUTCOME_TONES = {
  added: 'accent',
  updated: 'warning',
  cancelled: 'danger',
  unchanged: 'raised',
} as const;

export interface ProposalTicketProps {
  proposal: BookingProposal;
  range: DateRange;
  stops: Stop[];
  places: PlaceSource;
  isEdited: boolean;
  showsErrors: boolean;
  onToggleEditing: () => void;
  /** Null leaves the proposal out. */
  onChange: (proposal: BookingProposal | null) => void;
}

/** One proposal as its finished ticket, or while it is edited, as its fields. */
export function ProposalTicket({
  proposal,
  range,
  stops,
  places,
  isEdited,
  showsErrors,
  onToggleEditing,
  onChange,
}: ProposalTicketProps): ReactNode {
  const { t } = useTranslation(['bookings', 'common']);
  const { describeIssue } = useErrorMessages('cards');
  const { form, existing, tripId } = proposal;
  const outcome = getOutcome(proposal);
  const card = previewCard(form, tripId, stops, places);
  const issues = isEdited && showsErrors ? findCardIssues(form, stops, { places }) : [];
  const detailFields = listFilledFields('card', card, 'address', 'localScript', 'contact');
  return (
    <Column gap="sm" testID="proposal">
      <Row>
        <Row fills wraps>
          <StatusBadge label={t(`outcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
        </Row>
        <PillButton
          variant="outlined"
          label={isEdited ? t('doneEditing') : t('common:edit')}
          onPress={onToggleEditing}
        />
        <IconButton
          icon={X}
          label={t('leaveOut', { title: card.title })}
          onPress={() => onChange(null)}
        />
      </Row>
      <UncertainFieldsNotice proposal={proposal} />
      {existing && outcome === 'updated' && (
        <Panel>
          <Column gap="xs">
            <FieldChanges
              type="card"
              before={previewCard(existing.form, tripId, stops, places)}
              after={card}
            />
          </Column>
        </Panel>
      )}
      {isEdited ? (
        <CardFields
          range={range}
          stops={stops}
          values={form}
          getError={field => issues.filter(issue => issue.field === field).map(describeIssue)[0]}
          onChange={patch => onChange({ ...proposal, ...editProposal(proposal, patch) })}
        />
      ) : (
        <UncertainFieldsContext value={proposal.uncertainFields}>
          <CardTicket card={card} />
          {!existing && <BookingTerms card={card} />}
          {detailFields.length + card.attachments.length > 0 && (
            <Panel>
              {detailFields.map(field => (
                <PlainFieldValue key={field.name} type="card" data={card} field={field} />
              ))}
              <AttachmentItems attachments={card.attachments} />
            </Panel>
          )}
        </UncertainFieldsContext>
      )}
      {existing && (
        <PillButton
          variant="text"
          label={t('addSeparately')}
          onPress={() => onChange(detachProposal(proposal))}
        />
      )}
    </Column>
  );
}
