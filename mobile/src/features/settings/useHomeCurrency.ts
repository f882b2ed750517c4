import { findCountry } from '@stopfolio/core/foundation/regions/regions';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../services/useServices';

/** The chosen home currency, or else that of the device's region. */
export function useHomeCurrency(): string {
  const { countryCode } = useServices().adapters.device;
  return useSettings().homeCurrency ?? findCountry(countryCode)?.currency ?? 'USD';
}
