import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../../budget/budgetDeclarations';
import { BUSINESS_TERMS, PURCHASE_TERMS } from '../vocabulary/categoryTerms';
import { TermMatcher } from '../vocabulary/TermMatcher';

export const BUSINESS_MATCHER = new TermMatcher([BUSINESS_TERMS], { allowsEdits: false });
const PURCHASE_MATCHER = new TermMatcher([PURCHASE_TERMS], { allowsEdits: false });
const MERCHANT_WEIGHT = 2;

export function findCategory(merchant: string, text: string): ExpenseCategory {
  const merchantMatches = BUSINESS_MATCHER.listMatches(merchant);
  const textMatches = [
    ...BUSINESS_MATCHER.listMatches(text),
    ...PURCHASE_MATCHER.listMatches(text),
  ];
  const scoreCategory = (category: ExpenseCategory): number =>
    MERCHANT_WEIGHT * merchantMatches.filter(match => match === category).length +
    textMatches.filter(match => match === category).length;
  return EXPENSE_CATEGORIES.reduce<ExpenseCategory>(
    (best, category) => (scoreCategory(category) > scoreCategory(best) ? category : best),
    'other',
  );
}
