import { getTimePart } from '@stopfolio/core/time/localDateTimes';
import type { CardEvent } from '@stopfolio/core/timeline/cardEvents';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useFormatters } from '../../format/useFormatters';
import { getCardIcon } from './cardIcons';
import { useCardFormatters } from './useCardFormatters';

export interface EventRowProps extends Pick<ListRowProps, 'tone' | 'onPress' | 'children'> {
  event: CardEvent;
}

export function EventRow({ event, ...rowProps }: EventRowProps): ReactNode {
  const { formatTime } = useFormatters();
  const { describeEvent } = useCardFormatters();
  const time = getTimePart(event.localDateTime);
  return (
    <ListRow
      {...rowProps}
      icon={getCardIcon(event.card.data)}
      title={event.card.data.title}
      caption={describeEvent(event)}
      trailing={
        time && (
          <AppText variant="code" maxFontSizeMultiplier={1.4}>
            {formatTime(time)}
          </AppText>
        )
      }
    />
  );
}
