import { buildFileName, createTextFile } from '@stopfolio/core/exchange/outgoingFiles';
import escapeHtml from 'escape-html';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { useAction } from '../../hooks/useAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../services/useServices';
import { radius, spacing, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface RecoveryCodeViewProps {
  recoveryCode: string;
  /** The account has just been given its key. */
  isUpgrade?: boolean;
}

export function RecoveryCodeView({ recoveryCode, isUpgrade }: RecoveryCodeViewProps): ReactNode {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { adapters, account } = useServices();
  const copyText = useCopyText();
  const title = t('recoveryCode.fileTitle');
  const lines = [
    title,
    recoveryCode,
    account.session.getServerOrigin(),
    t('recoveryCode.fileNote'),
  ];
  const saveFile = useAction(() =>
    adapters.fileSharer.shareFile(
      createTextFile(buildFileName(title, 'txt'), 'text/plain', `${lines.join('\n\n')}\n`),
    ),
  );
  const printCode = useAction(() =>
    adapters.pdfWriter.exportPdf({
      fileName: buildFileName(title, 'pdf'),
      html: `<!doctype html><meta charset="utf-8"><body style="font: 14pt monospace">${lines
        .map(line => `<p>${escapeHtml(line)}</p>`)
        .join('')}`,
    }),
  );

  return (
    <>
      {isUpgrade && <Notice icon={ShieldCheck} message={t('recoveryCode.upgraded')} />}
      <AppText color="textSecondary">{t('recoveryCode.message')}</AppText>
      <Column align="center" gap="lg" style={[styles.box, { backgroundColor: colors.accentTint }]}>
        <AppText selectable variant="code" align="center" style={styles.code}>
          {recoveryCode}
        </AppText>
        <PillButton
          variant="outlined"
          icon={Copy}
          label={t('recoveryCode.copy')}
          onPress={() => copyText(recoveryCode)}
        />
      </Column>
      <Row wraps justify="center">
        <PillButton
          variant="text"
          icon={Download}
          label={t('recoveryCode.save')}
          onPress={saveFile}
        />
        <PillButton
          variant="text"
          icon={Printer}
          label={t('recoveryCode.print')}
          onPress={printCode}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.panel, paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
  // Three groups of the code fit on a line, and four do not.
  code: { fontSize: typography.heading.fontSize, maxWidth: 11 * typography.heading.fontSize },
});
