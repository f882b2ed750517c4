import {
  findCountry,
  getTimeZoneCity,
  TIME_ZONES,
} from '@stopfolio/core/foundation/regions/regions';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { useMemo, type ReactNode } from 'react';
import type { PickedValueProps } from '../PickerField';
import { SelectField } from '../SelectField';

const OPTIONS = TIME_ZONES.map(zone => ({
  value: zone.id,
  label: getTimeZoneCity(zone.id),
  caption: joinCaptionParts(findCountry(zone.countryCode)?.name, zone.name),
  keywords: [zone.id, ...zone.cities],
  countryCode: zone.countryCode,
})).sort((left, right) => (left.label < right.label ? -1 : 1));

export interface TimeZoneFieldProps extends PickedValueProps {
  /** This country's zones are listed first. */
  countryCode?: string | null;
  /** Names the value in place of the zone's own city. */
  placeName?: string | null;
}

export function TimeZoneField({
  countryCode,
  placeName,
  ...fieldProps
}: TimeZoneFieldProps): ReactNode {
  const options = useMemo(
    () =>
      [...OPTIONS].sort(
        (left, right) =>
          Number(right.countryCode === countryCode) - Number(left.countryCode === countryCode),
      ),
    [countryCode],
  );
  return (
    <SelectField
      options={options}
      valueText={fieldProps.value && (placeName ?? getTimeZoneCity(fieldProps.value))}
      {...fieldProps}
    />
  );
}
