import {
  getDefaultTemperatureUnit,
  type TemperatureUnit,
} from '@stopfolio/core/weather/temperature';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../services/useServices';

export function useTemperatureUnit(): TemperatureUnit {
  const { countryCode } = useServices().adapters.device;
  return useSettings().temperatureUnit ?? getDefaultTemperatureUnit(countryCode);
}
