import type { CardForm } from '@stopfolio/core/cards/cardForm';

export interface CardFormProps {
  values: CardForm;
  onChange: (patch: Partial<CardForm>) => void;
  getError: (field: keyof CardForm) => string | undefined;
}
