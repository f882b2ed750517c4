import { COUNTRIES } from '@stopfolio/core/foundation/regions/regions';
import type { ReactNode } from 'react';
import type { PickedValueProps } from '../PickerField';
import { SelectField } from '../SelectField';

/** Names that travellers type and that differ from the standard one. */
const ALTERNATE_NAMES: Record<string, string[]> = {
  AE: ['UAE', 'Dubai'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA', 'America'],
};

const OPTIONS = COUNTRIES.map(({ code, name }) => ({
  value: code,
  label: name,
  keywords: ALTERNATE_NAMES[code],
}));

export type CountryFieldProps = PickedValueProps;

export function CountryField(props: CountryFieldProps): ReactNode {
  return <SelectField options={OPTIONS} {...props} />;
}
