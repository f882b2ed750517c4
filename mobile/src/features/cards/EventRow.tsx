import type { CardEvent } from '@stopfolio/core/timeline/cardEvents';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import type { ListRowProps } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { RecordRow } from '../records/RecordRow';
import { useCardFormatters } from './useCardFormatters';
import { useIsCompact } from './useIsCompact';

export interface EventRowProps extends Pick<ListRowProps, 'onPress' | 'children'> {
  event: CardEvent;
}

export function EventRow({ event, children, ...rowProps }: EventRowProps): ReactNode {
  const { describeEvent, listEventTimes } = useCardFormatters();
  const isCompact = useIsCompact();
  const timeTexts = listEventTimes(event).map((time, index) => (
    <AppText key={index} variant={index === 0 ? 'code' : 'caption'}>
      {time}
    </AppText>
  ));
  return (
    <RecordRow
      {...rowProps}
      record={event.card}
      caption={describeEvent(event)}
      trailing={
        !isCompact && (
          <Column gap="xxs" align="flex-end">
            {timeTexts}
          </Column>
        )
      }>
      {isCompact && (
        <Row wraps gap="md" align="baseline">
          {timeTexts}
        </Row>
      )}
      {children}
    </RecordRow>
  );
}
