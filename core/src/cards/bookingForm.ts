import { v4 as createUuid } from 'uuid';
import { parseAmountInput, type AmountParseResult } from '../foundation/money/parseAmountInput';
import { findWebLinks } from '../foundation/text/findWebLinks';
import type { ValidationIssue } from '../foundation/validation/ValidationError';
import type { CardForm } from './cardForm';
import type { CardData } from './cardTimes';
import { resolveTitle } from './defaultTitle';

/** A form holds the price as typed. Null when it is blank. */
export function parsePrice({ price, priceCurrency }: CardForm): AmountParseResult | null {
  return price?.trim() ? parseAmountInput(price, priceCurrency ?? '') : null;
}

export function findBookingIssues(form: CardForm): ValidationIssue[] {
  const issues: ValidationIssue[] = [];
  if (!resolveTitle(form)) {
    issues.push({ field: 'title', code: 'required', message: 'title must not be empty' });
  }
  const priceErrorCode = parsePrice(form)?.errorCode;
  if (priceErrorCode || Number(parsePrice(form)?.amount) < 0) {
    issues.push({
      field: 'price',
      code: priceErrorCode ?? 'cardPriceNegative',
      message: `price (${form.price}) must be a non-negative amount in ${form.priceCurrency}`,
      values: { currency: form.priceCurrency ?? '' },
    });
  }
  if (form.link.trim() && findWebLinks(form.link).length === 0) {
    issues.push({
      field: 'link',
      code: 'cardLinkInvalid',
      message: `link (${form.link}) must be an http or https address`,
    });
  }
  return issues;
}

/** The stored form of a valid form's title, travelers, price and link. */
export function normalizeBooking(
  form: CardForm,
  previousCard?: CardData,
): Pick<CardData, 'title' | 'travelers' | 'price' | 'priceCurrency' | 'link'> {
  const price = parsePrice(form)?.amount ?? null;
  const mediaIds = new Set<string | null>(form.attachments.map(({ mediaId }) => mediaId));
  return {
    title: resolveTitle(form, previousCard),
    travelers: form.travelers
      .map(traveler =>
        mediaIds.has(traveler.ticketId) ? traveler : { ...traveler, ticketId: null },
      )
      .filter(
        ({ name, seat, ticketId, barcode }) => `${name}${seat}`.trim() || ticketId || barcode,
      ),
    price,
    priceCurrency: price && form.priceCurrency,
    link: findWebLinks(form.link)[0]?.url ?? '',
  };
}

/** The first traveler takes over the booking's seat. */
export function addTraveler({ seat, travelers }: CardForm): Pick<CardForm, 'seat' | 'travelers'> {
  const traveler = { id: createUuid(), name: '', seat: '', ticketId: null, barcode: null };
  return travelers.length === 0
    ? { seat: '', travelers: [{ ...traveler, seat }] }
    : { seat, travelers: [...travelers, traveler] };
}
