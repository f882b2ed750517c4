import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTheme } from '../../theme/useTheme';
import { spacing } from '../../theme/tokens';
import type { IconGlyph } from '../Icon';
import { PillButton } from '../PillButton';

export interface FilterChipProps {
  label: string;
  icon?: IconGlyph;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export function FilterChip({
  isSelected,
  icon,
  role = 'checkbox',
  ...buttonProps
}: FilterChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PillButton
      {...buttonProps}
      role={role}
      aria-checked={isSelected}
      variant={isSelected ? 'tinted' : 'outlined'}
      icon={isSelected ? Check : icon}
      style={[{ paddingHorizontal: spacing.md }, isSelected && { borderColor: colors.accent }]}
    />
  );
}
