import type { TextBox } from '../../../foundation/adapters/TextRecognizer';
import { getCountryScript } from '../../../foundation/regions/countryScripts';
import { findCountry } from '../../../foundation/regions/regions';
import { isDateWithin } from '../../../foundation/time/calendarDates';
import { countNativeLabels } from '../amounts/createLabelClassifier';
import { removeStrayText } from '../layout/removeStrayText';
import type { ParsedReceipt, ReceiptContext } from '../ParsedReceipt';
import { parseReceipt } from '../parseReceipt';
import { measurePrint, type PrintLayout } from './printLayout';

export interface TripContext extends ReceiptContext {
  /** In route order. */
  stops: { countryCode: string | null; arrive: string; depart: string }[];
}

export interface ReceiptReading {
  receipt: ParsedReceipt;
  layout: PrintLayout | null;
}

const MAX_FURTHER_SCRIPT_COUNT = 2;

/**
 * Reads a picture in the script of the current stop, `context.countryCode`. A receipt that may be
 * from another stop, by its date or for want of evidence, is also read in that stop's script.
 */
export async function readReceipt(
  recognizeText: (countryCode: string | null) => Promise<TextBox[]>,
  { stops, ...context }: TripContext,
): Promise<ReceiptReading> {
  /** On a travel day, the stop that is being arrived at comes first. Null lists every stop. */
  const listCountries = (date: string | null): string[] => [
    ...new Set(
      stops
        .filter(({ arrive, depart }) => date === null || isDateWithin(date, arrive, depart))
        .flatMap(({ countryCode }) => countryCode ?? [])
        .reverse(),
    ),
  ];

  async function readInScript(countryCode: string | null): Promise<ReceiptReading> {
    const boxes = removeStrayText(await recognizeText(countryCode));
    const receipt = parseReceipt(boxes, { ...context, countryCode });
    const layout = measurePrint(boxes);
    // A receipt scanned days later belongs to the stops of its own date.
    const dayCodes = listCountries(receipt.date ?? context.today);
    const [firstCode = countryCode, ...otherCountryCodes] = dayCodes;
    return firstCode === countryCode && otherCountryCodes.length === 0
      ? { receipt, layout }
      : {
          receipt: parseReceipt(boxes, { ...context, countryCode: firstCode, otherCountryCodes }),
          layout,
        };
  }

  let best = await readInScript(context.countryCode);
  const { date, currency, uncertainFields } = best.receipt;
  const datedCodes = date ? listCountries(date) : [];
  const countriesByScript = new Map(
    (datedCodes.length > 0 ? datedCodes : listCountries(null))
      .filter(
        code => uncertainFields.includes('currency') || findCountry(code)?.currency === currency,
      )
      .map(code => [getCountryScript(code), code]),
  );
  // Every script's reader also reads Latin.
  countriesByScript.delete('latin');
  countriesByScript.delete(getCountryScript(context.countryCode));
  for (const countryCode of [...countriesByScript.values()].slice(0, MAX_FURTHER_SCRIPT_COUNT)) {
    const reading = await readInScript(countryCode);
    if (countNativeLabels(reading.receipt.text) > countNativeLabels(best.receipt.text)) {
      best = reading;
    }
  }
  return best;
}
