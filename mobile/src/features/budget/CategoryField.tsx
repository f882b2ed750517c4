import {
  EXPENSE_CATEGORIES,
  type ExpenseCategory,
} from '@stopfolio/core/records/budgetDeclarations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldFrame, type FieldProps } from '../../components/FieldFrame';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../theme/tokens';
import { CATEGORY_ICONS } from './categoryIcons';

export function CategoryField({
  value,
  onChange,
  ...labels
}: FieldProps<ExpenseCategory>): ReactNode {
  const { t } = useTranslation('budget');
  return (
    <FieldFrame {...labels}>
      <Row wraps gap="xxs" role="radiogroup" aria-label={labels.label}>
        {EXPENSE_CATEGORIES.map(category => (
          <Touchable
            key={category}
            role="radio"
            aria-checked={category === value}
            onPress={() => onChange(category)}
            style={styles.option}>
            <IconTile
              icon={CATEGORY_ICONS[category]}
              tone={category === value ? 'filled' : 'neutral'}
            />
            <AppText variant="help" color={category === value ? 'accentText' : undefined}>
              {t(`categories.${category}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: '23%',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
});
