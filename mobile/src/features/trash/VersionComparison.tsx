import type { Attachment } from '@stopfolio/core/records/attachment';
import { findField } from '@stopfolio/core/records/fields/listFields';
import {
  listFieldDifferences,
  type ConflictDetails,
  type LostValue,
} from '@stopfolio/core/trash/conflicts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { getFieldLabel } from '../../i18n/getFieldLabel';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AttachmentItems } from '../media/AttachmentItems';
import { ComparedText, ComparedValue } from './ComparedValue';

export interface VersionComparisonProps {
  details: ConflictDetails;
  onRestore: (value: LostValue) => void;
}

/** Sets each lost value beside the current one. */
export function VersionComparison({ details, onRestore }: VersionComparisonProps): ReactNode {
  const { t } = useTranslation('trash', { keyPrefix: 'conflicts' });
  const { winner, lostValues } = details;
  return (
    <Column gap="sm">
      <ColumnPair
        current={<AppText variant="label">{t(winner ? 'current' : 'deleted')}</AppText>}
        other={<AppText variant="label">{t('other')}</AppText>}
      />
      {lostValues.map(value => (
        <LostValueRow
          key={value.unitKey + value.history[0]}
          details={details}
          value={value}
          onRestore={winner && lostValues.length > 1 ? () => onRestore(value) : undefined}
        />
      ))}
    </Column>
  );
}

interface LostValueRowProps {
  details: ConflictDetails;
  value: LostValue;
  onRestore?: () => void;
}

function LostValueRow({ details, value, onRestore }: LostValueRowProps): ReactNode {
  const { t } = useTranslation('trash', { keyPrefix: 'conflicts' });
  const { colors } = useTheme();
  const { type, data } = details.winner ?? details.loser;
  const differences = listFieldDifferences(details, [value]);
  const rows = differences
    .map(({ field, winnerValue, loserValue }) => ({
      label: getFieldLabel(type, field, data),
      current: details.winner && <ComparedValue type={type} field={field} value={winnerValue} />,
      other: <ComparedValue type={type} field={field} value={loserValue} />,
    }))
    .filter(({ label }) => label);
  if (rows.length === 0) {
    const isPin = differences.some(({ field }) => field === 'lat' || field === 'lon');
    rows.push({
      label: t(isPin ? 'pin' : 'otherDetails'),
      current: isPin ? <ComparedText text={formatPin(details.winner?.data)} /> : null,
      other: <ComparedText text={isPin ? formatPin(value.version.data) : t('notShown')} />,
    });
  }
  const attachments = differences
    .filter(({ field }) => findField(type, field)?.kind.startsWith('attachment'))
    .flatMap(
      ({ winnerValue = [], loserValue }) => [loserValue, winnerValue].flat() as Attachment[],
    );
  return (
    <Column gap="xs" style={[styles.value, { borderColor: colors.border }]}>
      {rows.map(({ label, ...columns }) => (
        <Column key={label} gap="xxs">
          <AppText variant="caption">{label}</AppText>
          <ColumnPair {...columns} />
        </Column>
      ))}
      <AttachmentItems
        attachments={[...new Map(attachments.map(file => [file.mediaId, file])).values()]}
      />
      {onRestore && (
        <ColumnPair
          other={
            <PillButton
              variant="outlined"
              label={t('useValue')}
              aria-label={t('useValueLabel', { field: rows[0]?.label })}
              onPress={onRestore}
            />
          }
        />
      )}
    </Column>
  );
}

function ColumnPair({ current, other }: { current?: ReactNode; other: ReactNode }): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <Column fills>{current}</Column>
      <Column fills>{other}</Column>
    </Row>
  );
}

function formatPin({ lat, lon }: Record<string, unknown> = {}): string {
  return typeof lat === 'number' && typeof lon === 'number'
    ? `${lat.toFixed(4)}, ${lon.toFixed(4)}`
    : '';
}

const styles = StyleSheet.create({
  value: { borderTopWidth: sizes.hairline, paddingTop: spacing.sm },
});
