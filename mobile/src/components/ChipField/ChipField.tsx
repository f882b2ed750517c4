import type { ReactNode } from 'react';
import { FieldFrame, type FieldLabels } from '../FieldFrame';
import { FilterChip } from '../FilterChip';
import type { IconGlyph } from '../Icon';
import { Row } from '../Row';

export interface ChipFieldProps<Value> extends FieldLabels {
  options: { value: Value; label: string; icon?: IconGlyph }[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}

/** One choice among a few, all visible. */
export function ChipField<Value extends string | number>({
  options,
  value,
  onChange,
  ...labels
}: ChipFieldProps<Value>): ReactNode {
  return (
    <FieldFrame {...labels}>
      <Row wraps role="radiogroup" aria-label={labels.label}>
        {options.map(option => (
          <FilterChip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
