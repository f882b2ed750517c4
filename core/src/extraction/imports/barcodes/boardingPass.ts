import { toByteArray } from 'base64-js';
import { strFromU8 } from 'fflate';
import { addCalendarDays, countDaysBetween } from '../../../foundation/time/calendarDates';
import type { Barcode } from '../../../records/cardTraveler';
import { formatPersonName } from '../../printed/formatPersonName';
import {
  CONFIDENCE,
  createFields,
  createStructuredBooking,
  createTravelers,
  type FoundBooking,
} from '../model/FoundBooking';
import { formatFlightNumber } from '../values/routes';

// The bar coded boarding pass of IATA Resolution 792. Its fields have fixed widths, so each one is
// matched against its alphabet: a payload with a missing space would otherwise give shifted values.

/** Format code, leg count, passenger name, electronic ticket indicator. */
const HEADER_PATTERN = /^M([1-4])(.{20})./;
/** Booking code, origin, destination, carrier, flight, day of the year, cabin, seat. */
const LEG_PATTERN =
  /^([A-Z\d ]{7})([A-Z]{3})([A-Z]{3})([A-Z\d]{2}[A-Z ])([\d ]{4}[A-Z\d ])([\d ]{3})[A-Z ]([A-Z\d ]{4})/;
/** The last two characters give the size of the leg's conditional fields, in hexadecimal. */
const LEG_LENGTH = 37;
/** Version, size of the unique fields, three sources, last digit of the year and day of issue. */
const ISSUE_DATE_PATTERN = /^>\d(?:0[7-9A-F]|[1-9A-F][\dA-F]).{3}(\d)(?!000)([0-3]\d\d)/;
/** A pass is more often for a coming flight than for a past one. */
const PAST_DAY_WEIGHT = 3;

export function getBarcodeText({ payload }: Barcode): string {
  return strFromU8(toByteArray(payload), true);
}

/** One flight per leg; none unless the whole of `barcode` is a well-formed boarding pass. */
export function readBoardingPass(barcode: Barcode, referenceDate: string): FoundBooking[] {
  const text = getBarcodeText(barcode);
  const [header = '', legCount = '0', name = ''] = HEADER_PATTERN.exec(text) ?? [];
  const issueDate = findIssueDate(text.slice(header.length + LEG_LENGTH), referenceDate);
  const flights: FoundBooking[] = [];
  for (let offset = header.length; flights.length < Number(legCount);) {
    const leg = text.slice(offset, offset + LEG_LENGTH);
    const [, confirmation, originCode, destinationCode, carrier, number = '', day, seat = ''] =
      LEG_PATTERN.exec(leg) ?? [];
    const flightNumber = formatFlightNumber(number, carrier);
    if (!flightNumber || Number(day) > 366) {
      return [];
    }
    const startDate = findFlightDate(Number(day), referenceDate, issueDate);
    const fields = {
      ...createFields({ confirmation, originCode, destinationCode, flightNumber }),
      ...createFields({ startDate }, CONFIDENCE.labelled),
    };
    const travelers = createTravelers({
      name: formatPersonName(name),
      seat: /[1-9]\d*[A-Z]/.exec(seat)?.[0],
      barcode,
    });
    flights.push(createStructuredBooking('flight', fields, { travelers }));
    offset += LEG_LENGTH + (parseInt(leg.slice(LEG_LENGTH - 2), 16) || 0);
  }
  return flights;
}

/** In the latest year with the stated last digit, up to the year after `referenceDate`. */
function findIssueDate(conditionalFields: string, referenceDate: string): string | undefined {
  const [, yearDigit, day] = ISSUE_DATE_PATTERN.exec(conditionalFields) ?? [];
  const latestYear = Number(referenceDate.slice(0, 4)) + 1;
  return (
    day &&
    addCalendarDays(
      `${latestYear - ((latestYear - Number(yearDigit)) % 10)}-01-01`,
      Number(day) - 1,
    )
  );
}

/** A flight follows its pass's `issueDate`, or precedes it by a day across the date line. */
function findFlightDate(
  dayOfYear: number,
  importDate: string,
  issueDate?: string,
): string | undefined {
  const referenceDate = issueDate ?? importDate;
  const referenceYear = Number(referenceDate.slice(0, 4));
  const getDistance = (date: string): number => {
    const dayCount = countDaysBetween(referenceDate, date);
    return Math.max(dayCount, -dayCount * PAST_DAY_WEIGHT);
  };
  return [referenceYear - 1, referenceYear, referenceYear + 1]
    .flatMap(year =>
      [addCalendarDays(`${year}-01-01`, dayOfYear - 1)].filter(date => date.startsWith(`${year}`)),
    )
    .filter(date => !issueDate || countDaysBetween(issueDate, date) >= -1)
    .sort((left, right) => getDistance(left) - getDistance(right))[0];
}
