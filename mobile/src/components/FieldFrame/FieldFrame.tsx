import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Column } from '../Column';

export interface FieldLabels {
  label: string;
  help?: string;
  error?: string;
}

export interface FieldProps<Value> extends FieldLabels {
  value: Value;
  onChange: (value: Value) => void;
}

export interface FieldFrameProps extends FieldLabels {
  children: ReactNode;
}

export function FieldFrame({ label, help, error, children }: FieldFrameProps): ReactNode {
  return (
    <Column gap="xs">
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText variant="help" color="dangerText" role="alert">
          {error}
        </AppText>
      ) : null}
      {help && !error ? <AppText variant="help">{help}</AppText> : null}
    </Column>
  );
}

export function useFieldBoxStyle(hasError: boolean, isFocused = false): TextStyle {
  const { colors } = useTheme();
  const borderColor = hasError ? 'dangerText' : isFocused ? 'accent' : 'borderStrong';
  return {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    borderWidth: sizes.hairline,
    borderColor: colors[borderColor],
    backgroundColor: colors.panel,
  };
}
