import { idSchema, localDateTimeSchema } from '@stopfolio/core/records/fieldSchemas';
import { listFieldDifferences, type ConflictDetails } from '@stopfolio/core/trash/conflicts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useFormatters } from '../../hooks/useFormatters';

export interface VersionComparisonProps {
  details: ConflictDetails;
}

/** Sets side by side the values that differ and that a person can read. */
export function VersionComparison({ details }: VersionComparisonProps): ReactNode {
  const { t } = useTranslation('trash', { keyPrefix: 'conflicts' });
  const { formatDate, formatTime } = useFormatters();

  function formatValue(value: unknown): string {
    if (typeof value === 'boolean') {
      return t(value ? 'yes' : 'no');
    }
    if (Array.isArray(value) && value[0]?.mediaId) {
      return t('fileCount', { count: value.length });
    }
    if (value && typeof value === 'object') {
      return Object.values(value).map(formatValue).filter(Boolean).join(', ');
    }
    if (typeof value !== 'string' || idSchema.safeParse(value).success) {
      return '';
    }
    return localDateTimeSchema.safeParse(value).success
      ? `${formatDate(value)} ${value.includes('T') ? formatTime(value) : ''}`
      : value;
  }

  const rows = listFieldDifferences(details)
    .map(({ field, winnerValue, loserValue }) => ({
      field,
      texts: [winnerValue, loserValue].map(formatValue),
    }))
    .filter(({ texts }) => texts.some(Boolean));
  const fieldLabels: Record<string, string> = t('fields', { returnObjects: true });
  const renderRow = (texts: string[], variant?: AppTextProps['variant']): ReactNode => (
    <Row gap="md" align="flex-start">
      {texts.map((text, columnIndex) => (
        <Column key={columnIndex} fills>
          <AppText selectable variant={text ? variant : 'help'}>
            {text || t('blank')}
          </AppText>
        </Column>
      ))}
    </Row>
  );
  if (rows.length === 0) {
    return <Notice message={t('minorMessage')} />;
  }
  return (
    <Column gap="sm">
      {renderRow([t('current'), t('other')], 'label')}
      {rows.map(({ field, texts }) => (
        <Column key={field} gap="xxs">
          <AppText variant="caption">{fieldLabels[field]}</AppText>
          {renderRow(texts)}
        </Column>
      ))}
    </Column>
  );
}
