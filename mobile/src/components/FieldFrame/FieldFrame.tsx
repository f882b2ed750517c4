import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
/** Collects the fields below the provider that show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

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
  const invalidFields = useContext(InvalidFieldsContext);
  const frameRef = useRef<View>(null);
  useEffect(() => {
    const frame = frameRef.current;
    if (!error || !frame) {
      return undefined;
    }
    invalidFields?.add(frame);
    return () => void invalidFields?.delete(frame);
  }, [error, invalidFields]);
  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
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
    </View>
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

const styles = StyleSheet.create({ frame: { gap: spacing.xs } });
