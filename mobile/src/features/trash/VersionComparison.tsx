import { findField } from '@stopfolio/core/records/fields/listFields';
import { listFieldDifferences, type ConflictDetails } from '@stopfolio/core/trash/conflicts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { getFieldLabel } from '../../i18n/getFieldLabel';
import { useFieldFormatter } from '../records/useFieldFormatter';

export interface VersionComparisonProps {
  details: ConflictDetails;
}

/** Sets side by side the values that differ and that a person can read. */
export function VersionComparison({ details }: VersionComparisonProps): ReactNode {
  const { t } = useTranslation('trash', { keyPrefix: 'conflicts' });
  const formatValue = useFieldFormatter();
  const { type, data } = details.winner ?? details.loser;
  const rows = listFieldDifferences(details)
    .map(({ field, winnerValue, loserValue }) => ({
      field,
      texts: [winnerValue, loserValue].map(value =>
        formatValue(findField(type, field)?.kind ?? 'text', value),
      ),
    }))
    .filter(({ texts }) => texts.some(Boolean));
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
          <AppText variant="caption">{getFieldLabel(type, field, data)}</AppText>
          {renderRow(texts)}
        </Column>
      ))}
    </Column>
  );
}
