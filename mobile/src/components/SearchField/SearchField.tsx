import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { radius, shadows, sizes, spacing, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

export interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  onSubmit,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      style={[
        styles.pill,
        { backgroundColor: colors.panel, borderColor: isFocused ? colors.accent : colors.border },
      ]}>
      <Icon glyph={Search} color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.textPrimary }]}
      />
      {value ? (
        <IconButton icon={X} label={t('clear')} tone="plain" onPress={() => onChange('')} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
    boxShadow: shadows.panel,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
