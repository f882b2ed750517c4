import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../TextField';

/** Holds the text as typed; `parseAmountInput` reads it, with a comma or a point. */
export function AmountField(fieldProps: TextFieldProps): ReactNode {
  return <TextField isCode inputMode="decimal" {...fieldProps} />;
}
