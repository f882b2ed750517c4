import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { EmergencyButton } from '../EmergencyButton';
import { FittedText } from '../FittedText';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons, placed before the emergency button. */
  actions?: ReactNode;
  /** Shows Close in place of Back. */
  onClose?: () => void;
  /** The first screen has no Back. */
  isRoot?: boolean;
}

/** A title that has less of the window's width for each character uses the smaller heading size. */
const MIN_WIDTH_PER_CHARACTER = 27;

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onClose,
  isRoot,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const { width, fontScale } = useWindowDimensions();
  const isTitleLarge = width / fontScale >= title.length * MIN_WIDTH_PER_CHARACTER;
  return (
    <Row style={styles.header}>
      {onClose && <IconButton icon={X} label={t('close')} onPress={onClose} />}
      {!onClose && !isRoot && navigation && (
        <IconButton icon={ArrowLeft} label={t('back')} onPress={navigation.goBack} />
      )}
      <Column fills gap="xxs" style={styles.titles}>
        <FittedText
          variant={isTitleLarge ? 'title' : 'heading'}
          role="heading"
          aria-level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}>
          {title}
        </FittedText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {actions}
      <EmergencyButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.lg, paddingBottom: spacing.md },
  titles: { paddingLeft: spacing.xs },
});
