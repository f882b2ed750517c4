import type { Barcode, BarcodeFormat } from '../../../records/cardTraveler';
import { createBarcode } from '../barcodes/ticketBarcodes';
import type { LabelledField } from '../values/LabelledFields';
import { getObject, getText, listObjects, type JsonObject } from '../values/looseJson';

const STYLES = ['boardingPass', 'eventTicket', 'generic', 'coupon', 'storeCard'] as const;
const FIELD_GROUPS = [
  'primary',
  'header',
  'secondary',
  'auxiliary',
  'additionalInfo',
  'back',
] as const;
const MAX_GROUP_FIELD_COUNT = 100;
const BARCODE_FORMATS = new Map<unknown, BarcodeFormat>([
  ['PKBarcodeFormatQR', 'qr'],
  ['PKBarcodeFormatAztec', 'aztec'],
  ['PKBarcodeFormatPDF417', 'pdf417'],
  ['PKBarcodeFormatCode128', 'code128'],
]);

export interface PassField extends LabelledField {
  group: (typeof FIELD_GROUPS)[number];
}

/** A Wallet pass, translated. */
export interface Pass {
  style: (typeof STYLES)[number];
  transitType: string;
  organizationName: string;
  logoText: string;
  description: string;
  fields: PassField[];
  /** The semantic tags of the pass and of its fields. */
  semantics: JsonObject;
  relevantDate: string;
  locations: JsonObject[];
  barcode: Barcode | null;
  isVoided: boolean;
  text: string;
}

export function parsePass(json: JsonObject, strings: Map<string, string>): Pass {
  const style = STYLES.find(name => json[name]);
  if (!style) {
    throw new Error(`pass.json has none of the styles (${STYLES.join(', ')})`);
  }
  const translateText = (...values: unknown[]): string => {
    const text = getText(...values);
    return (strings.get(text) ?? text).replace(/<\/?(?:a|b|br)\b[^<>]*>/gi, ' ').trim();
  };
  const structure = getObject(json[style]);
  const sources = FIELD_GROUPS.flatMap(group =>
    listObjects(structure[`${group}Fields`])
      .slice(0, MAX_GROUP_FIELD_COUNT)
      .map(field => ({ group, field })),
  );
  const hasRoute = style === 'boardingPass' && sources[1]?.group === 'primary';
  const fields = sources.map(({ group, field }, index) => ({
    group,
    // A boarding pass shows its two primary fields on either side of the vehicle's icon.
    key: (hasRoute && ['origin', 'destination'][index]) || getText(field.key),
    // An unlabelled date on the back belongs to the terms.
    needsRole: group === 'back',
    label: translateText(field.label).replace(/:$/, ''),
    value: applyDateStyle(translateText(field.value, field.attributedValue), field),
    currencyCode: getText(field.currencyCode),
  }));
  const headings = {
    organizationName: translateText(json.organizationName),
    logoText: translateText(json.logoText),
    description: translateText(json.description),
  };
  const { date, startDate } = getObject(json.relevantDates);
  const barcodes = [...listObjects(json.barcodes), ...listObjects(json.barcode)].map(
    ({ format, message, messageEncoding }) =>
      createBarcode(BARCODE_FORMATS.get(format), message, !/utf/i.test(getText(messageEncoding))),
  );
  const lines = fields
    .filter(({ value }) => value)
    .map(({ label, value, currencyCode }) =>
      `${label && `${label}: `}${value} ${currencyCode}`.trim(),
    );
  return {
    ...headings,
    style,
    transitType: getText(structure.transitType),
    fields,
    semantics: Object.assign(
      {},
      ...sources.map(({ field }) => getObject(field.semantics)),
      getObject(json.semantics),
    ),
    relevantDate: getText(json.relevantDate, date, startDate),
    locations: listObjects(json.locations),
    barcode: barcodes.find(Boolean) ?? null,
    isVoided: json.voided === true,
    text: [...new Set(Object.values(headings)), ...lines].filter(Boolean).join('\n'),
  };
}

/** Removes the parts of a timestamp that the pass does not show. */
function applyDateStyle(
  value: string,
  { dateStyle, timeStyle, ignoresTimeZone }: JsonObject,
): string {
  const [, date, time] = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d)/.exec(value) ?? [];
  if (
    date &&
    dateStyle &&
    time === '00:00' &&
    (timeStyle ?? 'PKDateStyleNone') === 'PKDateStyleNone'
  ) {
    return date;
  }
  return date && ignoresTimeZone ? `${date} ${time}` : value;
}
