import type { CardType } from '@stopfolio/core/records/cardDeclaration';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { FilterChip } from '../../../components/FilterChip';
import { Row } from '../../../components/Row';
import { useIsWide } from '../../../hooks/useIsWide';
import { spacing } from '../../../theme/tokens';

export interface TypeFilterProps {
  types: CardType[];
  /** Null shows every type. */
  value: CardType | null;
  onChange: (type: CardType | null) => void;
}

export function TypeFilter({ types, value, onChange }: TypeFilterProps): ReactNode {
  const { t } = useTranslation('cards');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={useIsWide() && styles.wideContent}>
      <Row wraps role="radiogroup" aria-label={t('filter.label')} style={styles.chips}>
        {[null, ...types].map(type => (
          <FilterChip
            key={type}
            role="radio"
            label={t(type ? `groups.${type}` : 'filter.all')}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.screen },
  // A mouse does not scroll sideways, so the chips wrap.
  wideContent: { width: '100%' },
  chips: { flexShrink: 1, paddingHorizontal: spacing.screen },
});
