import type { DailyForecast } from '@stopfolio/core/weather/forecast';
import { convertTemperature } from '@stopfolio/core/weather/temperature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../hooks/useFormatters';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { getConditionIcon } from './getConditionIcon';
import { useTemperatureUnit } from './useTemperatureUnit';

export function ForecastDay({ day }: { day: DailyForecast }): ReactNode {
  const { t } = useTranslation('weather');
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const unit = useTemperatureUnit();
  const high = convertTemperature(day.maxC, unit);
  const low = convertTemperature(day.minC, unit);
  const label = t('dayLabel', {
    date: formatDate(day.date, 'weekday'),
    condition: t(`conditions.${day.condition}`),
    high: t(`temperature.${unit}`, { degrees: high }),
    low: t(`temperature.${unit}`, { degrees: low }),
  });
  return (
    <Column
      accessible
      role="img"
      aria-label={label}
      gap="xs"
      align="center"
      style={[styles.day, { backgroundColor: colors.panelInset }]}>
      <AppText variant="badge" color="textSecondary">
        {`${formatDate(day.date, 'weekdayOnly')} ${formatNumber(Number(day.date.slice(-2)))}`}
      </AppText>
      <Icon glyph={getConditionIcon(day.condition)} size="icon" />
      <AppText variant="label">
        {`${high}° `}
        <AppText variant="help">{`${low}°`}</AppText>
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  day: {
    minWidth: sizes.floatingButton + spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input,
  },
});
