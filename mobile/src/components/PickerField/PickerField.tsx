import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, type View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { FieldFrame, useFieldBoxStyle, type FieldLabels } from '../FieldFrame';
import { Icon, type IconGlyph } from '../Icon';
import { ModalSheet } from '../ModalSheet';
import { PillButton } from '../PillButton';
import { Touchable } from '../Touchable';

/** The props shared by every field whose value is picked in a sheet. */
export interface PickedValueProps<Value = string> extends FieldLabels {
  value: Value | null;
  onChange: (value: Value) => void;
  /** Makes the value optional: the sheet offers "Clear". */
  onClear?: () => void;
  placeholder?: string;
}

export interface PickerFieldProps<Value> extends PickedValueProps<Value> {
  icon: IconGlyph;
  valueText: string | null | undefined;
  hasOwnScrolling?: boolean;
  renderPicker: (pickValue: (value: Value) => void) => ReactNode;
}

export function PickerField<Value>({
  value,
  onChange,
  onClear,
  placeholder,
  icon,
  valueText,
  hasOwnScrolling,
  renderPicker,
  ...labels
}: PickerFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useFieldBoxStyle(Boolean(labels.error), isOpen);
  const displayText = valueText || (placeholder ?? t('choose'));
  const triggerRef = useRef<View>(null);
  useEffect(() => {
    const trigger = triggerRef.current;
    // react-native-web does not return the focus from a sheet that had an `autoFocus` field.
    return isOpen && Platform.OS === 'web' ? () => trigger?.focus() : undefined;
  }, [isOpen]);
  return (
    <FieldFrame {...labels}>
      <Touchable
        ref={triggerRef}
        aria-label={`${labels.label}: ${displayText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[boxStyle, styles.box]}>
        <AppText
          variant="input"
          color={valueText ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}>
          {displayText}
        </AppText>
        <Icon glyph={icon} color="textSecondary" size="iconSmall" />
      </Touchable>
      {isOpen && (
        <ModalSheet
          title={labels.label}
          hasOwnScrolling={hasOwnScrolling}
          onClose={() => setIsOpen(false)}
          footer={
            onClear && value ? (
              <PillButton
                variant="outlined"
                label={t('clear')}
                onPress={() => {
                  setIsOpen(false);
                  onClear();
                }}
              />
            ) : null
          }>
          {renderPicker(pickedValue => {
            setIsOpen(false);
            onChange(pickedValue);
          })}
        </ModalSheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
