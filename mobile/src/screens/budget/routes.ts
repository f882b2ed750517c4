import { defineRoute, type RouteTable } from '../../navigation/defineRoute';

export type BudgetRouteParams = {
  ExpenseEditor: { tripId: string; expenseId?: string };
};

export const budgetRoutes: RouteTable<BudgetRouteParams> = {
  ExpenseEditor: defineRoute(
    'trips/:tripId/edit-expense/:expenseId?',
    async () => (await import('./ExpenseEditorScreen')).ExpenseEditorScreen,
  ),
};
