import { buildFileName } from '@stopfolio/core/exchange/outgoingFiles';
import {
  buildExpenseReport,
  type ExpenseFilter,
} from '@stopfolio/core/exchange/reports/buildExpenseReport';
import { buildItineraryReport } from '@stopfolio/core/exchange/reports/buildItineraryReport';
import { renderReportHtml } from '@stopfolio/core/exchange/reports/renderReportHtml';
import { renderReportText } from '@stopfolio/core/exchange/reports/renderReportText';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FullScreenModal } from '../../../components/FullScreenModal';
import { LoadingState } from '../../../components/LoadingState';
import { Panel } from '../../../components/Panel';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useServices } from '../../../services/useServices';
import { radius, spacing } from '../../../theme/tokens';
import { useExportAction } from '../useExportAction';
import { ExpenseFilterButton } from './ExpenseFilterButton';
import { useReportContext } from './useReportContext';

export type ReportFormat = 'text' | 'itinerary' | 'expenses';

export interface ReportPreviewProps {
  trip: Trip;
  format: ReportFormat;
  onClose: () => void;
}

const ACTION_LABEL_KEYS =
  Platform.OS === 'web'
    ? ({ text: 'formats.copyText', pdf: 'formats.printPdf' } as const)
    : ({ text: 'formats.sendText', pdf: 'formats.sendPdf' } as const);

/** Shows exactly what will leave the app. */
export function ReportPreview({ trip, format, onClose }: ReportPreviewProps): ReactNode {
  const { t, i18n } = useTranslation('sharing');
  const { fileSharer, pdfWriter, HtmlPreview } = useServices().adapters;
  const reportContext = useReportContext();
  const [filter, setFilter] = useState<ExpenseFilter>({});
  const isText = format === 'text';
  const { data: { title = '', content = '' } = {} } = useQuery({
    queryKey: ['report', trip.id, format, filter],
    gcTime: 0,
    staleTime: Infinity,
    throwOnError: true,
    async queryFn() {
      const report = await (format === 'expenses'
        ? buildExpenseReport(reportContext, trip, filter)
        : buildItineraryReport(reportContext, trip, { hasMap: !isText }));
      return {
        title: report.title,
        content: isText ? renderReportText(report) : renderReportHtml(report, i18n.language),
      };
    },
  });
  const { progress, startAction } = useExportAction(() =>
    isText
      ? fileSharer.shareText(content)
      : pdfWriter.exportPdf({ fileName: buildFileName(title, 'pdf'), html: content }),
  );
  return (
    <FullScreenModal label={t(`formats.${format}.title`)} onClose={onClose}>
      <Screen
        title={t(`formats.${format}.title`)}
        subtitle={trip.data.name}
        onClose={onClose}
        actions={
          format === 'expenses' && (
            <ExpenseFilterButton trip={trip} filter={filter} onChange={setFilter} />
          )
        }
        footer={
          content ? (
            <PillButton
              label={t(ACTION_LABEL_KEYS[isText ? 'text' : 'pdf'])}
              isBusy={progress !== null}
              onPress={startAction}
            />
          ) : null
        }>
        {!content && <LoadingState />}
        {content && isText ? (
          <ScrollContent tabIndex={0}>
            <Panel>
              <AppText selectable>{content}</AppText>
            </Panel>
          </ScrollContent>
        ) : null}
        {content && !isText ? (
          <View style={styles.page}>
            <HtmlPreview html={content} label={t('formats.preview')} />
          </View>
        ) : null}
      </Screen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    marginHorizontal: spacing.screen,
    borderRadius: radius.panel,
    overflow: 'hidden',
  },
});
