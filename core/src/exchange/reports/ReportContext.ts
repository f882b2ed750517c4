import type { CardData, CardEndpoint } from '../../cards/cardTimes';
import type { MoneyFormatter } from '../../foundation/money/createMoneyFormatter';
import type { ExpenseCategory } from '../../records/budgetDeclarations';
import type { RecordStore } from '../../storage/RecordStore';
import type { CardEvent } from '../../timeline/cardEvents';
import type { PrintDependencies } from './receiptImages';

type ItineraryTextKey =
  | 'localTimes'
  | 'days'
  | 'route'
  | 'stop'
  | 'dates'
  | 'stay'
  | 'freeDay'
  | 'freeDays'
  | 'arriveAt'
  | 'stayingAt'
  | 'inTransit'
  | 'cancelledTitle';

type ExpenseTextKey =
  | 'expenseTitle'
  | 'expenses'
  | 'number'
  | 'date'
  | 'merchant'
  | 'category'
  | 'payer'
  | 'amount'
  | 'homeAmount'
  | 'total'
  | 'noRate'
  | 'unconverted'
  | 'categories'
  | 'receipts'
  | 'receiptsNote'
  | 'receiptNumber'
  | 'receiptPage'
  | 'receiptMissing';

export interface ReportLabels {
  /** Text that only reports use, with `values` interpolated. Screens share the other labels. */
  getText(
    key: ItineraryTextKey | ExpenseTextKey | 'footer',
    values?: Record<string, string | number>,
  ): string;
  getCardFieldLabel(card: CardData, fieldName: string): string;
  getCardTypeLabel(type: CardData['type']): string;
  getTransportModeLabel(mode: NonNullable<CardData['transportMode']>): string;
  getCategoryLabel(category: ExpenseCategory): string;
  getDayLabel(dayNumber: number): string;
  getNightCountLabel(nightCount: number): string;
  getExpenseCountLabel(expenseCount: number): string;
  unscheduledHeading: string;
}

export interface ReportFormatters {
  formatDate(date: string, style?: 'short' | 'full'): string;
  formatDateRange(startDate: string, endDate: string, style?: 'short'): string;
  formatTime(time: string): string;
  formatDateTime(localDateTime: string): string;
  formatMoney: MoneyFormatter;
  formatPeriod(card: CardData): string;
  describeEvent(event: CardEvent): string;
  getEndpointLabel(card: CardData, endpoint: CardEndpoint): string;
}

export interface ReportContext {
  store: RecordStore;
  media: PrintDependencies;
  labels: ReportLabels;
  formatters: ReportFormatters;
  /** `YYYY-MM-DD`, for the footer. */
  today: string;
}
