import type { Trip } from '@stopfolio/core/records/recordTypes';
import { listDateChangeEffects } from '@stopfolio/core/trips/saveTrip';
import { countDaysBetween, type DateRange } from '@stopfolio/core/foundation/time/calendarDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { useQuestion } from '../../components/Question';
import { useServices } from '../../services/useServices';
import { AffectedRecordList } from '../records/AffectedRecordList';

const EFFECT_KINDS = ['unscheduledCards', 'partlyOutsideCards', 'stops'] as const;

interface DateChangeQuestion {
  questionSheet: ReactNode;
  /** Resolves to the days by which to move every stop and card, or to null when the user cancels. */
  askForShiftDayCount: (trip: Trip, range: DateRange) => Promise<number | null>;
}

export function useDateChangeQuestion(): DateChangeQuestion {
  const { t } = useTranslation('trips');
  const { store } = useServices();
  const { questionSheet, askQuestion } = useQuestion();

  async function askForShiftDayCount(trip: Trip, range: DateRange): Promise<number | null> {
    const effects = await listDateChangeEffects(store, trip, range);
    const effectKinds = EFFECT_KINDS.filter(kind => effects[kind].length > 0);
    const shiftDayCount = countDaysBetween(trip.data.startDate, range.startDate);
    const isWholeTripMoved =
      shiftDayCount !== 0 && shiftDayCount === countDaysBetween(trip.data.endDate, range.endDate);
    if (
      effectKinds.length === 0 &&
      !(isWholeTripMoved && (await store.listRecords('card', trip.id)).length > 0)
    ) {
      return 0;
    }
    const shiftChoice = {
      value: 'shift',
      variant: 'tinted',
      label: t(shiftDayCount > 0 ? 'dateChange.shiftLater' : 'dateChange.shiftEarlier', {
        count: Math.abs(shiftDayCount),
      }),
    } as const;
    const answer = await askQuestion({
      title: t('dateChange.title'),
      message: t('dateChange.message'),
      details: effectKinds.map(kind => (
        <Column key={kind} gap="xs">
          <AppText variant="label">{t(`dateChange.${kind}`)}</AppText>
          <AffectedRecordList records={effects[kind]} />
        </Column>
      )),
      choices: [
        { value: 'keep', label: t('dateChange.keep') },
        ...(shiftDayCount === 0 ? [] : [shiftChoice]),
      ],
    });
    return answer === null ? null : answer === 'shift' ? shiftDayCount : 0;
  }

  return { questionSheet, askForShiftDayCount };
}
