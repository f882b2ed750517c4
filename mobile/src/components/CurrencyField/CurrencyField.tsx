import { COUNTRIES, CURRENCIES } from '@stopfolio/core/foundation/regions/regions';
import type { ReactNode } from 'react';
import type { PickedValueProps } from '../PickerField';
import { SelectField } from '../SelectField';

const OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: code,
  caption: name,
  keywords: COUNTRIES.filter(country => country.currency === code).map(country => country.name),
}));

export interface CurrencyFieldProps extends PickedValueProps {
  /** Listed first. */
  suggestedCodes?: string[];
}

export function CurrencyField({
  suggestedCodes = ['EUR', 'GBP', 'USD'],
  ...fieldProps
}: CurrencyFieldProps): ReactNode {
  const getRank = (code: string): number =>
    Number(code !== fieldProps.value && !suggestedCodes.includes(code));
  const options = [...OPTIONS].sort((left, right) => getRank(left.value) - getRank(right.value));
  return <SelectField options={options} valueText={fieldProps.value} {...fieldProps} />;
}
