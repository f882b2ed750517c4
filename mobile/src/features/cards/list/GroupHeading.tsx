import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { sizes, spacing } from '../../../theme/tokens';
import { AddCardButton } from '../AddCardButton';
import type { HeadingItem } from './buildCardListItems';

export interface GroupHeadingProps {
  tripId: string;
  item: HeadingItem;
  today: string;
}

export function GroupHeading({ tripId, item, today }: GroupHeadingProps): ReactNode {
  const { t } = useTranslation('cards');
  const { formatDate } = useFormatters();
  const isToday = item.kind === 'dayHeading' && item.day.date === today;
  const renderHeading = (title: string, caption?: string, addButton?: ReactNode): ReactNode => (
    <Row style={styles.heading}>
      <Row fills wraps align="baseline">
        <AppText
          variant="section"
          role="heading"
          aria-level={2}
          color={isToday ? 'accentText' : undefined}>
          {title}
        </AppText>
        <AppText variant="caption">{caption}</AppText>
      </Row>
      {addButton}
    </Row>
  );

  switch (item.kind) {
    case 'typeHeading':
      return renderHeading(
        t(`groups.${item.type}`),
        String(item.cardCount),
        <AddCardButton tripId={tripId} type={item.type} />,
      );
    case 'dayHeading':
      return renderHeading(
        t(item.day.date === today ? 'todayDayNumber' : 'dayNumber', {
          dayNumber: item.day.dayNumber,
        }),
        joinCaptionParts(formatDate(item.day.date, 'weekday'), item.stop?.data.name),
        <AddCardButton tripId={tripId} date={item.day.date} />,
      );
    case 'unscheduledHeading':
      return renderHeading(t('unscheduled'));
  }
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget, paddingLeft: spacing.xs },
});
