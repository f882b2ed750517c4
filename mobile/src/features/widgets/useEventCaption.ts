import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { getTimePart } from '@stopfolio/core/foundation/time/localDateTimes';
import type { CardEvent } from '@stopfolio/core/timeline/cardEvents';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

/** Never relative ("today"), because the caption is shown long after the app has closed. */
export function useEventCaption(): (event: CardEvent) => string {
  const { t } = useTranslation('widgets');
  const { formatDate, formatTime } = useFormatters();
  return useCallback(
    ({ card, endpoint, localDateTime }) => {
      const date = formatDate(localDateTime, 'weekday');
      const time = joinCaptionParts(date, getTimePart(localDateTime) && formatTime(localDateTime));
      if (card.data.type === 'hotel') {
        return t(endpoint === 'start' ? 'checkIn' : 'checkOut', { time });
      }
      return endpoint === 'start' ? time : t('end', { time });
    },
    [formatDate, formatTime, t],
  );
}
