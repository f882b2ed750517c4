import type { Trip } from '@stopfolio/core/records/recordTypes';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { useProAccess } from '../pro/useProAccess';
import { CalendarExportRow } from './CalendarExportRow';
import { ReportPreview, type ReportFormat } from './reports/ReportPreview';

const FORMAT_ICONS = { text: MessageSquareText, itinerary: Printer, expenses: ReceiptText };

export interface ReportSectionProps {
  trip: Trip;
  hasExpenses: boolean;
}

export function ReportSection({ trip, hasExpenses }: ReportSectionProps): ReactNode {
  const { t } = useTranslation('sharing');
  const { hasAccess, runWithAccess } = useProAccess('pdfExport');
  const [openFormat, setOpenFormat] = useState<ReportFormat | null>(null);
  const formats: ReportFormat[] = hasExpenses
    ? ['text', 'itinerary', 'expenses']
    : ['text', 'itinerary'];
  return (
    <Section title={t('formats.title')}>
      <Panel isList>
        {formats.map(format => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`formats.${format}.title`)}
            description={t(`formats.${format}.description`)}
            trailing={
              format === 'text' || hasAccess ? undefined : (
                <StatusBadge icon={Lock} label={t('formats.pro')} />
              )
            }
            onPress={() =>
              format === 'text'
                ? setOpenFormat(format)
                : runWithAccess(() => setOpenFormat(format), format)
            }
          />
        ))}
        <CalendarExportRow trip={trip} />
      </Panel>
      {openFormat && (
        <ReportPreview trip={trip} format={openFormat} onClose={() => setOpenFormat(null)} />
      )}
    </Section>
  );
}
