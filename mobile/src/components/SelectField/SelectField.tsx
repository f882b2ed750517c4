import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { MAX_UNSEARCHED_OPTION_COUNT, OptionList, type Option } from '../OptionList';
import { PickerField, type PickedValueProps } from '../PickerField';

export interface SelectFieldProps<Value> extends PickedValueProps<Value> {
  options: Option<Value>[];
  /** Replaces the selected option's label in the closed field. */
  valueText?: string | null;
}

export function SelectField<Value extends string>({
  options,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  return (
    <PickerField
      icon={ChevronDown}
      valueText={options.find(option => option.value === fieldProps.value)?.label}
      hasOwnScrolling={options.length > MAX_UNSEARCHED_OPTION_COUNT}
      renderPicker={pickValue => (
        <OptionList options={options} value={fieldProps.value} onPick={pickValue} />
      )}
      {...fieldProps}
    />
  );
}
