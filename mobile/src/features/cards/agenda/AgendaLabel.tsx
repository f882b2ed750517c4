import type { AgendaRow } from '@stopfolio/core/agenda/AgendaRow';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { useCurrentTimeMs } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCardFormatters } from '../useCardFormatters';

export interface AgendaLabelProps {
  row: AgendaRow;
  /** The date where the traveler is. */
  today: string;
}

export interface AgendaItemProps extends AgendaLabelProps {
  onOpenCard: (cardId: string) => void;
}

/** "Now", "Tonight" or "Next · in 2 h". It is green only for today. */
export function AgendaLabel({ row: { status, event }, today }: AgendaLabelProps): ReactNode {
  const { t } = useTranslation('cards');
  const { formatDate } = useFormatters();
  const { formatDuration } = useCardFormatters();
  const remainingMs = event.dueMs - useCurrentTimeMs();
  const isUpcoming = status === 'next' || status === 'later';
  const isAfterToday = isUpcoming && event.date > today;
  const countdown =
    event.timeMs !== null && remainingMs < millisecondsInDay
      ? t('nowAndNext.countdown', { duration: formatDuration(remainingMs / millisecondsInMinute) })
      : isAfterToday && formatDate(event.date, 'weekday');
  return (
    <AppText variant="badge" color={isAfterToday ? 'textSecondary' : 'accentText'}>
      {joinCaptionParts(t(`nowAndNext.${status}`), isUpcoming && countdown)}
    </AppText>
  );
}
