import type { BookingProposal } from '@stopfolio/core/extraction/review/BookingProposal';
import { planTrip } from '@stopfolio/core/extraction/review/planTrip';
import { getStopKey } from '@stopfolio/core/extraction/review/proposeStops';
import { sortTrips } from '@stopfolio/core/records/tripProgress';
import { sortStops } from '@stopfolio/core/trips/stopOrder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/LoadingState';
import { Panel } from '../../components/Panel';
import { SelectField } from '../../components/SelectField';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useToday } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlaceDirectory } from '../../hooks/usePlaceDirectory';
import { useRecords } from '../../hooks/useStoreQuery';
import { ProposalTicket } from './ProposalTicket';
import type { BookingForm } from './useBookingForm';

const NEW_TRIP = 'new';

export interface ProposalReviewProps {
  tripId: string | null;
  proposals: BookingProposal[];
  bookingForm: BookingForm;
}

/** The proposals of one trip as tickets, then that trip and the stops that it lacks. */
export function ProposalReview({ tripId, proposals, bookingForm }: ProposalReviewProps): ReactNode {
  const { t } = useTranslation(['bookings', 'fields']);
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const trips = useRecords('trip');
  const stops = useRecords('stop', tripId);
  const places = usePlaceDirectory();
  if (!trips || !stops || !places) {
    return <LoadingState />;
  }
  const { form, editedId, setEditedId } = bookingForm;
  const { tripName, skippedStopKeys } = form.values;
  const trip = trips.find(({ id }) => id === tripId) ?? null;
  const plan = planTrip(proposals, { trip, stops, places, today });
  const newProposals = proposals.filter(({ existing }) => !existing);
  const replaceProposals = (
    replaced: BookingProposal[],
    getReplacement: (proposal: BookingProposal) => BookingProposal | null,
  ): void =>
    form.setValues({
      proposals: bookingForm.proposals.flatMap(proposal =>
        replaced.includes(proposal) ? (getReplacement(proposal) ?? []) : proposal,
      ),
    });
  return (
    <>
      {newProposals.length > 0 && (
        <Panel>
          <SelectField
            label={t('trip')}
            options={[
              ...sortTrips(trips, today).map(({ id, data }) => ({
                value: id,
                label: data.name,
                caption: formatDateRange(data.startDate, data.endDate),
              })),
              { value: NEW_TRIP, label: t('newTrip') },
            ]}
            value={trip?.id ?? NEW_TRIP}
            onChange={id =>
              replaceProposals(newProposals, proposal => ({
                ...proposal,
                tripId: id === NEW_TRIP ? null : id,
              }))
            }
          />
          {!trip && (
            <TextField
              label={t('fields:trip.name')}
              help={formatDateRange(plan.startDate, plan.endDate)}
              value={tripName ?? plan.name}
              onChange={name => form.setValues({ tripName: name })}
            />
          )}
          {plan.missingStops.map(stop => {
            const key = getStopKey(stop);
            return (
              <SwitchRow
                key={key}
                title={t('addStop', { name: stop.name })}
                caption={formatDateRange(stop.arrive, stop.depart, 'short')}
                value={!skippedStopKeys.includes(key)}
                onChange={isAdded =>
                  form.setValues({
                    skippedStopKeys: isAdded
                      ? skippedStopKeys.filter(other => other !== key)
                      : [...skippedStopKeys, key],
                  })
                }
              />
            );
          })}
        </Panel>
      )}
      {proposals.map(proposal => (
        <ProposalTicket
          key={proposal.id}
          proposal={proposal}
          range={plan}
          stops={sortStops(stops)}
          places={places}
          isEdited={proposal.id === editedId}
          showsErrors={form.failedSaveCount > 0}
          onToggleEditing={() => setEditedId(proposal.id === editedId ? null : proposal.id)}
          onChange={replacement => replaceProposals([proposal], () => replacement)}
        />
      ))}
    </>
  );
}
