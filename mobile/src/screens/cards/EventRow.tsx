import type { CardEvent } from '@stopfolio/core/timeline/cardEvents';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { getCardIcon } from './cardIcons';
import { useCardFormatters } from './useCardFormatters';

export interface EventRowProps extends Pick<ListRowProps, 'tone' | 'onPress' | 'children'> {
  event: CardEvent;
}

export function EventRow({ event, ...rowProps }: EventRowProps): ReactNode {
  const { describeEvent, listEventTimes } = useCardFormatters();
  return (
    <ListRow
      {...rowProps}
      icon={getCardIcon(event.card.data)}
      title={event.card.data.title}
      caption={describeEvent(event)}
      trailing={
        <Column gap="xxs" align="flex-end">
          {listEventTimes(event).map((time, index) => (
            <AppText
              key={index}
              variant={index === 0 ? 'code' : 'caption'}
              maxFontSizeMultiplier={1.4}>
              {time}
            </AppText>
          ))}
        </Column>
      }
    />
  );
}
