import type { CardForm } from '@stopfolio/core/cards/cardForm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { getFieldLabelKey } from '../getFieldLabelKey';

export interface CardFormProps {
  values: CardForm;
  onChange: (patch: Partial<CardForm>) => void;
  getError: (field: keyof CardForm) => string | undefined;
}

const CODE_INPUT = { isCode: true, autoCapitalize: 'characters' } as const;
const NAME_INPUT = { autoCorrect: false, autoCapitalize: 'words' } as const;

const INPUT_PROPS = {
  confirmation: CODE_INPUT,
  flightNumber: CODE_INPUT,
  terminal: CODE_INPUT,
  gate: CODE_INPUT,
  seat: CODE_INPUT,
  origin: NAME_INPUT,
  destination: NAME_INPUT,
  address: NAME_INPUT,
  localName: NAME_INPUT,
  localAddress: NAME_INPUT,
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  notes: { multiline: true },
} satisfies Partial<Record<keyof CardForm, Partial<TextFieldProps>>>;

export type CardTextFieldName = keyof typeof INPUT_PROPS;

export interface CardTextFieldProps extends CardFormProps {
  field: CardTextFieldName;
}

export function CardTextField({
  field,
  values,
  onChange,
  getError,
}: CardTextFieldProps): ReactNode {
  const { t } = useTranslation('cards');
  return (
    <TextField
      {...INPUT_PROPS[field]}
      label={t(getFieldLabelKey(values, field))}
      value={values[field]}
      error={getError(field)}
      onChange={text => onChange({ [field]: text })}
    />
  );
}
