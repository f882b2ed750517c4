import * as z from 'zod';
import { attachmentListSchema, getAttachmentKey, listAttachmentMediaIds } from './attachment';
import { declareRecord } from './declareRecord';
import {
  allowNull,
  calendarDateSchema,
  currencyCodeSchema,
  decimalSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
} from './fieldSchemas';

export const EXPENSE_CATEGORIES = [
  'food',
  'groceries',
  'lodging',
  'transport',
  'activities',
  'shopping',
  'health',
  'other',
] as const;

export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const SPLIT_METHODS = ['equal', 'amounts', 'shares', 'percentages', 'items'] as const;

export const travelerDeclaration = declareRecord(
  {
    tripId: idSchema,
    name: nameSchema,
    order: z.number().default(0),
    /** A removed traveler is archived, never deleted, so that every expense keeps its names. */
    archived: z.boolean().default(false),
  },
  {
    audience: 'budgetRecipients',
    references: { tripId: 'trip' },
    getTitle: traveler => traveler.name,
  },
);

export const expenseDeclaration = declareRecord(
  {
    tripId: idSchema,
    /** Negative for a refund. */
    amount: decimalSchema,
    currency: currencyCodeSchema,
    /** Units of `homeCurrency` per unit of `currency`; null until a rate is known. */
    rateToHome: allowNull(decimalSchema),
    /** The currency that `rateToHome` and `chargedHomeAmount` refer to. */
    homeCurrency: currencyCodeSchema,
    chargedHomeAmount: allowNull(decimalSchema),
    /** Null for a personal expense, which counts in the total and in nobody's balance. */
    payerId: allowNull(idSchema),
    splitAmong: z.array(idSchema).default([]),
    splitMethod: z.enum(SPLIT_METHODS).default('equal').catch('shares'),
    /** Each participant's unsigned amount, number of shares or percentage. */
    splitParts: z.array(z.looseObject({ travelerId: idSchema, value: decimalSchema })).default([]),
    /** Unsigned lines of the bill. One without travelers is shared by all participants. */
    items: z
      .array(
        z.looseObject({
          name: shortTextSchema,
          amount: decimalSchema,
          travelerIds: z.array(idSchema),
        }),
      )
      .default([]),
    /** The card whose price this is. */
    cardId: allowNull(idSchema),
    category: z.enum(EXPENSE_CATEGORIES).default('other').catch('other'),
    date: calendarDateSchema,
    merchant: shortTextSchema,
    tax: allowNull(decimalSchema),
    tip: allowNull(decimalSchema),
    notes: longTextSchema,
    receiptDocId: allowNull(idSchema),
    attachments: attachmentListSchema,
    createdAt: allowNull(z.iso.datetime()),
  },
  {
    audience: 'budgetRecipients',
    references: {
      tripId: 'trip',
      payerId: 'traveler',
      splitAmong: 'traveler',
      receiptDocId: 'document',
      cardId: 'card',
    },
    mergeGroups: {
      amounts: [
        'amount',
        'currency',
        'rateToHome',
        'homeCurrency',
        'chargedHomeAmount',
        'tax',
        'tip',
      ],
      split: ['payerId', 'splitAmong', 'splitMethod', 'splitParts', 'items'],
    },
    keyedLists: { attachments: getAttachmentKey },
    getTitle: expense => expense.merchant || `${expense.amount} ${expense.currency}`,
    listSearchTexts: expense => [
      expense.merchant,
      `${expense.amount} ${expense.currency}`,
      expense.notes,
      expense.category,
    ],
    listMediaIds: expense => listAttachmentMediaIds(expense.attachments),
  },
);

export const settlementPaymentDeclaration = declareRecord(
  {
    tripId: idSchema,
    payerId: idSchema,
    payeeId: idSchema,
    amount: decimalSchema,
    currency: currencyCodeSchema,
    date: calendarDateSchema,
  },
  {
    audience: 'budgetRecipients',
    references: { tripId: 'trip', payerId: 'traveler', payeeId: 'traveler' },
    mergeGroups: { amounts: ['amount', 'currency'], parties: ['payerId', 'payeeId'] },
    getTitle: payment => `${payment.amount} ${payment.currency}`,
  },
);

/**
 * Converts amounts recorded in a trip's former home currency. It is written once, so a later rate
 * refresh moves no total and no balance. Users never see or delete it.
 */
export const fixedRateDeclaration = declareRecord(
  {
    tripId: idSchema,
    fromCurrency: currencyCodeSchema,
    toCurrency: currencyCodeSchema,
    rate: decimalSchema,
  },
  {
    audience: 'budgetRecipients',
    references: { tripId: 'trip' },
    mergeGroups: { rate: ['fromCurrency', 'toCurrency', 'rate'] },
    getTitle: ({ fromCurrency, toCurrency }) => `${fromCurrency}/${toCurrency}`,
  },
);
