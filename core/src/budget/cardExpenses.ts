import { getToday } from '../foundation/time/calendarDates';
import { getDatePart } from '../foundation/time/localDateTimes';
import { assertNoIssues } from '../foundation/validation/ValidationError';
import type { ExpenseCategory } from '../records/budgetDeclarations';
import type { CardType } from '../records/cardDeclaration';
import { deriveVersionId } from '../records/derivedVersions';
import type { Card, Expense, Trip } from '../records/recordTypes';
import { RecordStore } from '../storage/RecordStore';
import { createExpenseDraft, loadExpenseContext } from './expenseDraft';
import { parseExpenseDraft } from './parseExpenseDraft';

const CARD_CATEGORIES: Record<CardType, ExpenseCategory> = {
  hotel: 'lodging',
  flight: 'transport',
  transport: 'transport',
  restaurant: 'food',
  contact: 'other',
  other: 'activities',
};

/** The cards whose price is in none of `expenses`. */
export function listUnbudgetedCards(cards: Card[], expenses: Expense[]): Card[] {
  const linkedIds = new Set(expenses.map(({ data }) => data.cardId));
  return cards.filter(
    ({ id, data }) => Number(data.price) > 0 && !data.cancelled && !linkedIds.has(id),
  );
}

/** An expense's id derives from its card's, so that two devices add the same one. */
export function addCardExpenses(store: RecordStore, trip: Trip, cards: Card[]): Promise<Expense[]> {
  return store.runTransaction(async transaction => {
    const context = await loadExpenseContext(store, trip);
    const today = getToday(store.clock);
    const expenses: Expense[] = [];
    for (const { id: cardId, data: card } of listUnbudgetedCards(cards, context.budget.expenses)) {
      const startDate = getDatePart(card.startAt) ?? today;
      const draft = {
        ...createExpenseDraft(context, startDate < today ? startDate : today),
        amount: card.price ?? '',
        currency: card.priceCurrency ?? trip.data.homeCurrency,
        merchant: card.title,
        category: CARD_CATEGORIES[card.type],
        cardId,
      };
      const { data, issues } = parseExpenseDraft(draft, context, null);
      assertNoIssues(issues);
      const id = deriveVersionId([trip.id, cardId]);
      const tombstone = await transaction.findEnvelope({ type: 'expense', id });
      expenses.push(
        tombstone
          ? await transaction.saveRecord('expense', data, tombstone)
          : transaction.createRecord('expense', data, id),
      );
    }
    return expenses;
  });
}
