import ArrowDown from 'lucide-react-native/icons/arrow-down';
import BedDouble from 'lucide-react-native/icons/bed-double';
import FileText from 'lucide-react-native/icons/file-text';
import Plane from 'lucide-react-native/icons/plane';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const PACKED_FRACTION = 0.6;

/** Source text above the row that the app makes of it. */
function Extraction({ sourceText, ...rowProps }: ListRowProps & { sourceText: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Column gap="xs" align="center">
        <AppText
          variant="caption"
          style={[styles.source, { backgroundColor: colors.panel, borderColor: colors.accent }]}>
          {sourceText}
        </AppText>
        <Icon glyph={ArrowDown} />
      </Column>
      <Panel isList>
        <ListRow {...rowProps} />
      </Panel>
    </>
  );
}

export function ReceiptIllustration(): ReactNode {
  const { t } = useTranslation('pro', { keyPrefix: 'previews.receipt' });
  return (
    <Extraction
      sourceText={t('text')}
      icon={Utensils}
      title={t('merchant')}
      caption={t('caption')}
      trailing={<AppText variant="code">{t('total')}</AppText>}
    />
  );
}

export function PasteIllustration(): ReactNode {
  const { t } = useTranslation('pro', { keyPrefix: 'previews.paste' });
  return (
    <Extraction sourceText={t('text')} icon={BedDouble} title={t('hotel')} caption={t('caption')} />
  );
}

export function FlightIllustration(): ReactNode {
  const { t } = useTranslation('pro', { keyPrefix: 'previews.flight' });
  return (
    <Panel>
      <Row justify="space-between">
        <AppText variant="code">{t('number')}</AppText>
        <StatusBadge tone="warning" label={t('status')} />
      </Row>
      <Row justify="space-between">
        <AppText variant="display">{t('origin')}</AppText>
        <Icon glyph={Plane} size="icon" />
        <AppText variant="display">{t('destination')}</AppText>
      </Row>
      <Row justify="space-between">
        <AppText variant="caption">{t('departure')}</AppText>
        <AppText variant="caption">{t('arrival')}</AppText>
      </Row>
    </Panel>
  );
}

export function WidgetIllustration(): ReactNode {
  const { t } = useTranslation('pro', { keyPrefix: 'previews.widgets' });
  return (
    <>
      <Row align="stretch">
        <Panel style={styles.widget}>
          <AppText variant="label">{t('trip')}</AppText>
          <AppText variant="keyFigure" color="accentText">
            {t('dayCount')}
          </AppText>
          <AppText variant="caption">{t('daysToGo')}</AppText>
        </Panel>
        <Panel style={styles.widget}>
          <AppText variant="label">{t('packing')}</AppText>
          <AppText variant="keyFigure">{t('percent')}</AppText>
          <ProgressBar label={t('packing')} fraction={PACKED_FRACTION} />
        </Panel>
      </Row>
      <Panel isList>
        <ListRow icon={Plane} title={t('nextCard')} caption={t('countdown')} />
      </Panel>
    </>
  );
}

export function PdfIllustration({ showsExpenses }: { showsExpenses?: boolean }): ReactNode {
  const { t } = useTranslation('pro', {
    keyPrefix: showsExpenses ? 'previews.expenses' : 'previews.pdf',
  });
  return (
    <Panel style={styles.page}>
      <Row justify="space-between">
        <AppText variant="section">{t('title')}</AppText>
        <Icon glyph={FileText} />
      </Row>
      <AppText variant="label" color="accentText">
        {t('firstHeading')}
      </AppText>
      <AppText variant="caption">{t('firstText')}</AppText>
      <AppText variant="label" color="accentText">
        {t('secondHeading')}
      </AppText>
      <AppText variant="caption">{t('secondText')}</AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  source: {
    padding: spacing.md,
    borderRadius: radius.input,
    borderWidth: sizes.hairline,
    borderStyle: 'dashed',
  },
  widget: { flex: 1, gap: spacing.xs },
  page: { marginHorizontal: spacing.xl, gap: spacing.sm, borderRadius: spacing.xs },
});
