import { setIdeaDate } from '@stopfolio/core/cards/ideas';
import { isDateWithin } from '@stopfolio/core/foundation/time/calendarDates';
import type { Card, Stop } from '@stopfolio/core/records/recordTypes';
import type { TimelineDay } from '@stopfolio/core/timeline/buildTimeline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalSheet } from '../../components/ModalSheet';
import { MAX_UNSEARCHED_OPTION_COUNT, OptionList } from '../../components/OptionList';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { showUndoSnackbar } from '../../hooks/useSnackbarStore';
import { useServices } from '../../services/useServices';

export interface IdeaDaySheetProps {
  idea: Card;
  stop: Stop;
  days: TimelineDay[];
  onClose: () => void;
}

/** Puts an idea on one of its stop's days. */
export function IdeaDaySheet({ idea, stop, days, onClose }: IdeaDaySheetProps): ReactNode {
  const { t } = useTranslation('timeline');
  const { store } = useServices();
  const { formatDate } = useFormatters();
  const options = days
    .filter(({ date }) => isDateWithin(date, stop.data.arrive, stop.data.depart))
    .map(({ date, events }) => ({
      value: date,
      label: formatDate(date, 'weekday'),
      caption: events.length > 0 ? t('ideas.plannedCount', { count: events.length }) : t('freeDay'),
    }));
  const setDate = useAction(async (date: string | null) => {
    await setIdeaDate(store, idea.id, date);
    if (date) {
      onClose();
      showUndoSnackbar(t('ideas.planned', { date: formatDate(date, 'weekday') }), () =>
        setDate(null),
      );
    }
  });
  return (
    <ModalSheet
      title={idea.data.title}
      hasOwnScrolling={options.length > MAX_UNSEARCHED_OPTION_COUNT}
      onClose={onClose}>
      <OptionList options={options} value={null} onPick={setDate} />
    </ModalSheet>
  );
}
