import {
  saveCards,
  type CardInput,
  type OutsideTripResolution,
} from '@stopfolio/core/cards/saveCard';
import type { Card, Trip } from '@stopfolio/core/records/recordTypes';
import { ValidationError } from '@stopfolio/core/foundation/validation/ValidationError';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { useQuestion } from '../../../components/Question';
import { useServices } from '../../../services/useServices';

export interface CardSubmission {
  /** The caller renders this. */
  questionSheet: ReactNode;
  /** Offers to extend the trip for a card outside it. Resolves to null when the user cancels. */
  submitCards: (trip: Trip, inputs: CardInput[]) => Promise<Card[] | null>;
}

export function useSubmitCards(): CardSubmission {
  const { t } = useTranslation('cards');
  const { store } = useServices();
  const { formatDate, formatDateRange } = useFormatters();
  const { questionSheet, askQuestion } = useQuestion();

  async function submitCards(trip: Trip, inputs: CardInput[]): Promise<Card[] | null> {
    try {
      return await saveCards(store, trip.id, inputs);
    } catch (error) {
      const issue = error instanceof ValidationError ? error.issues[0] : undefined;
      if (issue?.code !== 'cardOutsideTrip') {
        throw error;
      }
      const resolution = await askQuestion<OutsideTripResolution>({
        title: t('editor.outsideTrip.title'),
        message: t('editor.outsideTrip.message', {
          date: formatDate(String(issue.values?.date)),
          dates: formatDateRange(trip.data.startDate, trip.data.endDate),
        }),
        choices: [
          { value: 'extendTrip', label: t('editor.outsideTrip.extendTrip') },
          {
            value: 'leaveUnscheduled',
            label: t('editor.outsideTrip.leaveUnscheduled'),
            variant: 'tinted',
          },
        ],
      });
      return resolution && saveCards(store, trip.id, inputs, resolution);
    }
  }

  return { questionSheet, submitCards };
}
