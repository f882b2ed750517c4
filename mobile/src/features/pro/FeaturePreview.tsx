import type { ProFeature } from '@stopfolio/core/pro/proAccess';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Panel } from '../../components/Panel';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import {
  FlightIllustration,
  PasteIllustration,
  PdfIllustration,
  ReceiptIllustration,
  WidgetIllustration,
} from './illustrations';
import { RouteIllustration } from './RouteIllustration';

const ILLUSTRATIONS: Record<ProFeature, (props: { showsExpenses?: boolean }) => ReactNode> = {
  receiptScan: ReceiptIllustration,
  smartPaste: PasteIllustration,
  flightStatus: FlightIllustration,
  routeMap: RouteIllustration,
  widgets: WidgetIllustration,
  pdfExport: PdfIllustration,
};

export function FeaturePreview({
  feature,
  showsExpenses,
}: {
  feature: ProFeature;
  showsExpenses?: boolean;
}): ReactNode {
  const { t } = useTranslation('pro');
  const { colors } = useTheme();
  const Illustration = ILLUSTRATIONS[feature];
  const title = t(`features.${feature}.title`);
  return (
    <Panel
      image={
        <View
          accessible
          role="img"
          aria-label={t('previewLabel', { feature: title })}
          style={[styles.stage, { backgroundColor: colors.accentTint }]}>
          <AppText variant="badge" color="accentText">
            {t('example')}
          </AppText>
          <Column gap="sm" justify="center" style={styles.illustration}>
            <Illustration showsExpenses={showsExpenses} />
          </Column>
        </View>
      }>
      <Column gap="xs">
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText color="textSecondary">{t(`features.${feature}.description`)}</AppText>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  stage: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.xs },
  illustration: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 2 * sizes.cover,
    minHeight: sizes.cover + sizes.floatingButton,
  },
});
