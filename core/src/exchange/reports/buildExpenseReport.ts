import { calculateTotals } from '../../budget/calculateTotals';
import { getHomeAmount } from '../../budget/convertExpense';
import { loadBudget, type Budget } from '../../budget/loadBudget';
import { joinCaptionParts } from '../../foundation/text/joinCaptionParts';
import { isDateWithin, type DateRange } from '../../foundation/time/calendarDates';
import type { ExpenseCategory } from '../../records/budgetDeclarations';
import type { Expense, Trip } from '../../records/recordTypes';
import { listReceiptAttachments, loadPrintPages } from './receiptImages';
import type { Report, ReportFigure, ReportSection, ReportTable } from './Report';
import type { ReportContext } from './ReportContext';

/** An expense must match every property that is present. */
export interface ExpenseFilter extends Partial<DateRange> {
  payerId?: string;
  category?: ExpenseCategory;
}

/** Lists a trip's expenses by date, with their receipts under the same numbers. */
export async function buildExpenseReport(
  context: ReportContext,
  trip: Trip,
  filter: ExpenseFilter = {},
): Promise<Report> {
  const { store, labels, formatters, today } = context;
  const budget = await loadBudget(store, trip);
  const { payerId, category, startDate, endDate } = filter;
  budget.expenses = budget.expenses.filter(
    ({ data }) =>
      data.payerId === (payerId ?? data.payerId) &&
      data.category === (category ?? data.category) &&
      isDateWithin(data.date, startDate ?? data.date, endDate ?? data.date),
  );
  const expenses = [...budget.expenses].reverse();
  const totals = calculateTotals(budget);
  const total = formatters.formatMoney(totals.total, budget.homeCurrency);
  const unconvertedCount = totals.unconvertedExpenses.length;
  const sections: ReportSection[] = [
    {
      heading: labels.getText('expenses'),
      caption:
        unconvertedCount > 0
          ? labels.getText('unconverted', { count: unconvertedCount })
          : undefined,
      table: buildExpenseTable(context, budget, expenses, total),
    },
    {
      heading: labels.getText('categories'),
      table: {
        columns: [
          { heading: labels.getText('category') },
          { heading: labels.getText('total'), isNumeric: true },
        ],
        rows: totals.categoryTotals.map(({ category, amount }) => [
          labels.getCategoryLabel(category),
          formatters.formatMoney(amount, budget.homeCurrency),
        ]),
      },
    },
  ];
  const figures = await buildReceiptFigures(context, expenses);
  if (figures.length > 0) {
    sections.push({
      heading: labels.getText('receipts'),
      caption: labels.getText('receiptsNote'),
      startsPage: true,
      figures,
    });
  }
  return {
    title: labels.getText('expenseTitle', { name: trip.data.name }),
    subtitle: joinCaptionParts(
      formatters.formatDateRange(startDate ?? trip.data.startDate, endDate ?? trip.data.endDate),
      budget.travelers.find(({ id }) => id === payerId)?.data.name,
      category && labels.getCategoryLabel(category),
      labels.getExpenseCountLabel(expenses.length),
      total,
    ),
    sections,
    footer: labels.getText('footer', { date: formatters.formatDate(today) }),
  };
}

function buildExpenseTable(
  { labels, formatters }: ReportContext,
  budget: Budget,
  expenses: Expense[],
  total: string,
): ReportTable {
  const { homeCurrency, travelers } = budget;
  const hasPayers = expenses.some(({ data }) => data.payerId);
  const textColumns = (['number', 'date', 'merchant', 'category', 'payer'] as const).filter(
    name => hasPayers || name !== 'payer',
  );
  return {
    columns: [
      ...textColumns.map(name => ({ heading: labels.getText(name) })),
      { heading: labels.getText('amount'), isNumeric: true },
      { heading: labels.getText('homeAmount', { currency: homeCurrency }), isNumeric: true },
    ],
    rows: expenses.map(({ data }, index) => {
      const homeAmount = getHomeAmount(data, budget);
      const texts = {
        number: String(index + 1),
        date: formatters.formatDate(data.date, 'short'),
        merchant: data.merchant,
        category: labels.getCategoryLabel(data.category),
        payer: travelers.find(({ id }) => id === data.payerId)?.data.name ?? '',
      };
      return [
        ...textColumns.map(name => texts[name]),
        formatters.formatMoney(data.amount, data.currency),
        homeAmount === null
          ? labels.getText('noRate')
          : formatters.formatMoney(homeAmount, homeCurrency),
      ];
    }),
    totalRow: [...textColumns.map(() => ''), labels.getText('total'), total],
  };
}

async function buildReceiptFigures(
  { store, media, labels, formatters }: ReportContext,
  expenses: Expense[],
): Promise<ReportFigure[]> {
  const figures: ReportFigure[] = [];
  for (const [index, expense] of expenses.entries()) {
    const { merchant, amount, currency } = expense.data;
    const attachments = await listReceiptAttachments(store, expense);
    const pages = (await Promise.all(attachments.map(file => loadPrintPages(media, file)))).flat();
    for (const [pageIndex, page] of pages.entries()) {
      figures.push({
        imageUri: page && `data:image/jpeg;base64,${page}`,
        caption: joinCaptionParts(
          labels.getText('receiptNumber', { number: index + 1 }),
          merchant,
          formatters.formatMoney(amount, currency),
          pages.length > 1 &&
            labels.getText('receiptPage', { page: pageIndex + 1, count: pages.length }),
          !page && labels.getText('receiptMissing'),
        ),
      });
    }
  }
  return figures;
}
