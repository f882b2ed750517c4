import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../../../records/budgetDeclarations';
import { BUSINESS_TERMS, PURCHASE_TERMS } from '../vocabulary/categoryTerms';
import { listTerms, TermMatcher } from '../vocabulary/TermMatcher';
import { findChain } from './findChain';

const BUSINESS_MATCHER = new TermMatcher(listTerms([BUSINESS_TERMS]));
const PURCHASE_MATCHER = new TermMatcher(listTerms([PURCHASE_TERMS]));
const MERCHANT_WEIGHT = 2;

export function findCategory(merchant: string, text: string): ExpenseCategory {
  const merchantMatches = [
    ...BUSINESS_MATCHER.listMatches(merchant),
    findChain(merchant)?.category,
  ];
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
