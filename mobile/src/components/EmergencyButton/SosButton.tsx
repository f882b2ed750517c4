import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export function SosButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('emergency')}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.dangerTint }]}>
      <AppText aria-hidden variant="code" color="dangerText" maxFontSizeMultiplier={1}>
        {t('emergencySign')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
