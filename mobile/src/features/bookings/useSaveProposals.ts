import { loadPlaceDirectory } from '@stopfolio/core/cities/PlaceDirectory';
import {
  getOutcome,
  type BookingProposal,
} from '@stopfolio/core/extraction/review/BookingProposal';
import { planTrip, type ReviewChoices } from '@stopfolio/core/extraction/review/planTrip';
import { getStopKey } from '@stopfolio/core/extraction/review/proposeStops';
import { saveStop } from '@stopfolio/core/trips/saveStop';
import { saveTrip } from '@stopfolio/core/trips/saveTrip';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useCurrentTime';
import { useServices } from '../../services/useServices';
import { useSubmitCards } from '../cards/editor/useSubmitCards';
import { useHomeCurrency } from '../settings/useHomeCurrency';

export interface ProposalSaving {
  /** The caller renders this. */
  questionSheet: ReactNode;
  /** Resolves to the id of the trip, which it creates if need be, or to null when the user cancels. */
  saveTripProposals: (
    tripId: string | null,
    proposals: BookingProposal[],
    choices: ReviewChoices,
  ) => Promise<string | null>;
}

export function useSaveProposals(): ProposalSaving {
  const { store } = useServices();
  const homeCurrency = useHomeCurrency();
  const today = useToday();
  const { questionSheet, submitCards } = useSubmitCards();
  return {
    questionSheet,
    async saveTripProposals(tripId, proposals, { tripName, skippedStopKeys }) {
      const storedTrip = tripId ? await store.getRecord('trip', tripId) : null;
      const stops = await store.listRecords('stop', tripId);
      const { missingStops, name, ...range } = planTrip(proposals, {
        trip: storedTrip,
        stops,
        today,
        places: await loadPlaceDirectory(),
      });
      const trip =
        storedTrip ??
        (await saveTrip(
          store,
          {
            ...range,
            name: tripName?.trim() || name,
            homeCurrency,
            coverPhotoId: null,
            importedCover: null,
          },
          null,
        ));
      const inputs = proposals
        .filter(proposal => getOutcome(proposal) !== 'unchanged')
        .map(({ form, existing }) => ({ form, base: existing?.base }));
      if (!(await submitCards(trip, inputs))) {
        return null;
      }
      for (const stop of missingStops.filter(
        entry => !skippedStopKeys.includes(getStopKey(entry)),
      )) {
        await saveStop(store, trip, stop, null);
      }
      return trip.id;
    },
  };
}
