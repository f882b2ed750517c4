import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { useCopyText } from '../../hooks/useCopyText';
import { sizes, spacing, type TextVariant } from '../../theme/tokens';
import { useOpenUrl } from '../../hooks/useOpenUrl';

export interface LabeledValueProps {
  label: string;
  /** Nothing is rendered when it is empty. */
  value: string;
  variant?: TextVariant;
  color?: ColorName;
  /** Adds a button with this label, which copies `value`. */
  copyLabel?: string;
  /** Makes the value a link. */
  url?: string | null;
}

export function LabeledValue({
  label,
  value,
  variant = 'input',
  color,
  copyLabel,
  url,
}: LabeledValueProps): ReactNode {
  const copyText = useCopyText();
  const openUrl = useOpenUrl();
  if (!value) {
    return null;
  }
  const texts = (
    <>
      <AppText variant="help">{label}</AppText>
      <AppText
        variant={variant}
        color={color ?? (url ? 'accentText' : undefined)}
        selectable={!url}>
        {value}
      </AppText>
    </>
  );
  return (
    <Row>
      {url ? (
        <Touchable role="link" onPress={() => openUrl(url)} style={styles.texts}>
          {texts}
        </Touchable>
      ) : (
        <View style={styles.texts}>{texts}</View>
      )}
      {copyLabel ? (
        <IconButton icon={Copy} tone="neutral" label={copyLabel} onPress={() => copyText(value)} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, gap: spacing.xxs },
});
