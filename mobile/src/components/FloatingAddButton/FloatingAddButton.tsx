import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { shadows, sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';

export interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactNode {
  return (
    <IconButton
      icon={Plus}
      label={label}
      tone="filled"
      onPress={onPress}
      style={[styles.button, { bottom: useBottomInset() + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.screen,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    boxShadow: shadows.sheet,
  },
});
