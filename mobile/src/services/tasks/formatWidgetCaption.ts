import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { getTimePart } from '@stopfolio/core/foundation/time/localDateTimes';
import type { CardEvent } from '@stopfolio/core/timeline/cardEvents';
import type { Formatters } from '../../format/createFormatters';
import { i18n } from '../../i18n/i18n';

/** Never relative ("today"), because the caption is shown long after the app has closed. */
export function formatWidgetCaption(
  { card, endpoint, localDateTime }: CardEvent,
  { formatDate, formatTime }: Formatters,
): string {
  const date = formatDate(localDateTime, 'weekday');
  const time = joinCaptionParts(date, getTimePart(localDateTime) && formatTime(localDateTime));
  if (card.data.type === 'hotel') {
    return i18n.t(endpoint === 'start' ? 'widgets:checkIn' : 'widgets:checkOut', { time });
  }
  return endpoint === 'start' ? time : i18n.t('widgets:end', { time });
}
