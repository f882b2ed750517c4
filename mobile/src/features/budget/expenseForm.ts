import type { ExpenseContext, ExpenseDraft } from '@stopfolio/core/budget/expenseDraft';
import type { ParsedExpenseDraft } from '@stopfolio/core/budget/parseExpenseDraft';
import type { EditorForm } from '../../hooks/useEditorForm';

export interface ExpenseFormProps {
  /** Its `errorNamespace` must be `budget`. */
  form: Pick<EditorForm<ExpenseDraft>, 'values' | 'setValues' | 'bindField'>;
  context: ExpenseContext;
}

export interface ExpenseFieldGroupProps extends ExpenseFormProps {
  /** The expense that Save would store. */
  preview: ParsedExpenseDraft['data'];
}
