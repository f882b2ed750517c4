import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../components/ChipField';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useTemperatureUnit } from './useTemperatureUnit';

const UNITS = ['celsius', 'fahrenheit'] as const;

export function TemperatureUnitField(): ReactNode {
  const { t } = useTranslation('weather');
  const updateSettings = useUpdateSettings();
  return (
    <ChipField
      label={t('unitLabel')}
      options={UNITS.map(value => ({ value, label: t(`units.${value}`) }))}
      value={useTemperatureUnit()}
      onChange={temperatureUnit => updateSettings({ temperatureUnit })}
    />
  );
}
