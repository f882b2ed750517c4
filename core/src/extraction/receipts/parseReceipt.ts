import { getCountryScript } from '../../foundation/regions/countryScripts';
import { isTotalRole } from './amounts/createLabelClassifier';
import type { Amount } from './amounts/findAmounts';
import { serializeThousandths } from '../printed/numberFormat';
import { getSpanCorners, joinRows } from './layout/ReceiptRow';
import { findCategory } from './merchant/findCategory';
import { findMerchant } from './merchant/findMerchant';
import { restoreTraditionalForms } from './merchant/restoreTraditionalForms';
import {
  RECEIPT_FIELDS,
  type Finding,
  type ParsedReceipt,
  type ReceiptContext,
} from './ParsedReceipt';
import { readFigures } from './readFigures';
import type { TextBox } from '../../foundation/adapters/TextRecognizer';
import { detectRefund } from './total/detectRefund';
import { findTip } from './total/findCharges';

/** Reads an expense from the text boxes of any engine. `total` is null when there is no receipt. */
export function parseReceipt(boxes: TextBox[], context: ReceiptContext): ParsedReceipt {
  const { countryCode, rows, amounts, total, tax, itemization, currency, date } = readFigures(
    boxes,
    context,
  );
  const refund = total && detectRefund(rows, total);
  const formatUnsigned = (value: number): string =>
    serializeThousandths(value, currency?.value ?? '');
  const formatValue = (value: number): string => formatUnsigned(refund?.value ? -value : value);
  const formatFinding = (finding: Finding<number> | null): Finding<string> | null =>
    finding && { ...finding, value: formatValue(finding.value) };
  const { items = [], discount = 0, isReconciled = false } = itemization ?? {};
  const firstItem = isReconciled ? items[0] : undefined;
  const merchant = findMerchant(rows, amounts, firstItem?.firstRowIndex ?? Infinity);
  const isTraditional = getCountryScript(countryCode) === 'traditionalChinese';
  const findings = {
    total: formatFinding(
      total && { ...total, isCertain: total.isCertain && Boolean(refund?.isCertain) },
    ),
    currency,
    date,
    merchant,
    tax: formatFinding(tax),
    tip: formatFinding(total && findTip(amounts, total)),
  };
  return {
    total: findings.total?.value ?? null,
    currency: currency?.value ?? null,
    date: date?.value ?? null,
    merchant:
      merchant && (isTraditional ? restoreTraditionalForms(merchant.value) : merchant.value),
    tax: findings.tax?.value ?? null,
    tip: findings.tip?.value ?? null,
    category: findCategory(merchant?.value ?? '', joinRows(rows)),
    items: items.map(({ name, quantity, value }) => ({
      name,
      quantity,
      amount: formatUnsigned(value),
    })),
    discount: discount > 0 ? formatUnsigned(discount) : null,
    areItemsReconciled: isReconciled,
    // Many receipts have no tax or tip, so their absence is not a doubt.
    uncertainFields: RECEIPT_FIELDS.filter(
      field => !(findings[field]?.isCertain ?? (field === 'tax' || field === 'tip')),
    ),
    sources: Object.fromEntries(RECEIPT_FIELDS.map(field => [field, findings[field]?.corners])),
    amounts: amounts.filter(isSelectable).flatMap(amount => {
      const corners = getSpanCorners(amount.row, amount);
      return corners ? [{ value: formatValue(amount.value), corners }] : [];
    }),
    text: rows.map(row => row.cells.map(cell => cell.box.text).join(' ')).join('\n'),
  };
}

function isSelectable({ isPrice, value, role }: Amount): boolean {
  return value > 0 && (isPrice ? role !== 'unrelated' : isTotalRole(role));
}
