import type { Card } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/tokens';
import { CardMenu } from './CardMenu';
import { CardView } from './CardView';

export interface CardPaneProps {
  card: Card;
}

/** The selected card beside the list, in a wide window. */
export function CardPane({ card }: CardPaneProps): ReactNode {
  const { t } = useTranslation('cards');
  return (
    <Column fills gap="sm" role="region" aria-label={card.data.title}>
      <Row style={styles.header}>
        <Column fills>
          <AppText variant="heading">{t(`types.${card.data.type}`)}</AppText>
        </Column>
        <CardMenu card={card} />
      </Row>
      <CardView card={card} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
