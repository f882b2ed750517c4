import { calculateTotals } from '@stopfolio/core/budget/calculateTotals';
import { getHomeAmount } from '@stopfolio/core/budget/convertExpense';
import { loadBudget, type Budget } from '@stopfolio/core/budget/loadBudget';
import {
  listReceiptAttachments,
  loadPrintImage,
} from '@stopfolio/core/exchange/reports/receiptImages';
import type {
  Report,
  ReportFigure,
  ReportSection,
  ReportTable,
} from '@stopfolio/core/exchange/reports/Report';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import type { Expense, Trip } from '@stopfolio/core/records/recordTypes';
import { fromByteArray } from 'base64-js';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useToday } from '../../../hooks/useCurrentTime';
import { useServices } from '../../../services/useServices';

/** Returns a function that lists a trip's expenses by date, with receipts under the same numbers. */
export function useExpenseReportBuilder(): (trip: Trip) => Promise<Report> {
  const { t } = useTranslation(['sharing', 'budget']);
  const { store, adapters } = useServices();
  const { formatDate, formatDateRange } = useFormatters();
  const formatMoney = useMoneyFormatter();
  const today = useToday();

  function buildExpenseTable(budget: Budget, expenses: Expense[], total: string): ReportTable {
    const { homeCurrency, travelers } = budget;
    const hasPayers = expenses.some(({ data }) => data.payerId);
    const textColumns = (['number', 'date', 'merchant', 'category', 'payer'] as const).filter(
      name => hasPayers || name !== 'payer',
    );
    return {
      columns: [
        ...textColumns.map(name => ({ heading: t(`report.${name}`) })),
        { heading: t('report.amount'), isNumeric: true },
        { heading: t('report.homeAmount', { currency: homeCurrency }), isNumeric: true },
      ],
      rows: expenses.map(({ data }, index) => {
        const homeAmount = getHomeAmount(data, budget);
        const texts = {
          number: String(index + 1),
          date: formatDate(data.date, 'short'),
          merchant: data.merchant,
          category: t(`budget:categories.${data.category}`),
          payer: travelers.find(({ id }) => id === data.payerId)?.data.name ?? '',
        };
        return [
          ...textColumns.map(name => texts[name]),
          formatMoney(data.amount, data.currency),
          homeAmount === null ? t('report.noRate') : formatMoney(homeAmount, homeCurrency),
        ];
      }),
      totalRow: [...textColumns.map(() => ''), t('report.total'), total],
    };
  }

  async function buildReceiptFigures(expenses: Expense[]): Promise<ReportFigure[]> {
    const figures: ReportFigure[] = [];
    for (const [index, expense] of expenses.entries()) {
      const { merchant, amount, currency } = expense.data;
      const attachments = await listReceiptAttachments(store, expense);
      for (const [pageIndex, { mediaId, mimeType }] of attachments.entries()) {
        const isPdf = mimeType === 'application/pdf';
        const jpegBytes = isPdf ? null : await loadPrintImage(adapters, mediaId);
        figures.push({
          imageUri: jpegBytes && `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`,
          caption: joinCaptionParts(
            t('report.receiptNumber', { number: index + 1 }),
            merchant,
            formatMoney(amount, currency),
            attachments.length > 1 &&
              t('report.receiptPage', { page: pageIndex + 1, count: attachments.length }),
            !jpegBytes && t(isPdf ? 'report.receiptPdf' : 'report.receiptMissing'),
          ),
        });
      }
    }
    return figures;
  }

  return async trip => {
    const budget = await loadBudget(store, trip);
    const expenses = [...budget.expenses].reverse();
    const totals = calculateTotals(budget);
    const total = formatMoney(totals.total, budget.homeCurrency);
    const unconvertedCount = totals.unconvertedExpenses.length;
    const sections: ReportSection[] = [
      {
        heading: t('report.expenses'),
        caption:
          unconvertedCount > 0 ? t('report.unconverted', { count: unconvertedCount }) : undefined,
        table: buildExpenseTable(budget, expenses, total),
      },
      {
        heading: t('report.categories'),
        table: {
          columns: [
            { heading: t('report.category') },
            { heading: t('report.total'), isNumeric: true },
          ],
          rows: totals.categoryTotals.map(({ category, amount }) => [
            t(`budget:categories.${category}`),
            formatMoney(amount, budget.homeCurrency),
          ]),
        },
      },
    ];
    const figures = await buildReceiptFigures(expenses);
    if (figures.length > 0) {
      sections.push({
        heading: t('report.receipts'),
        caption: t('report.receiptsNote'),
        startsPage: true,
        figures,
      });
    }
    return {
      title: t('report.expenseTitle', { name: trip.data.name }),
      subtitle: joinCaptionParts(
        formatDateRange(trip.data.startDate, trip.data.endDate),
        t('counts.expense', { count: expenses.length }),
        total,
      ),
      sections,
      footer: t('report.footer', { date: formatDate(today) }),
    };
  };
}
