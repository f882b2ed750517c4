import { BOOKING_FAMILIES, type BookingFields, type BookingKind } from '../../bookings/Booking';
import { formatPersonName } from '../../printed/formatPersonName';
import type { ReaderContext } from '../model/BookingReader';
import { CONFIDENCE, createFields } from '../model/FoundBooking';
import { listConcepts } from './concepts';
import { chooseFieldRole, findFieldRole, type FieldRole } from './fieldRoles';
import { createPriceFields } from './prices';
import { findAirportCode, formatFlightNumber } from './routes';
import { combineTimestamps, listTimestamps, type Side, type Timestamp } from './timestamps';

export interface LabelledField {
  /** The name that the sender's program uses. */
  key?: string;
  label: string;
  value: string;
  currencyCode?: string;
  /** The field is ignored unless its label or key has a known meaning. */
  needsRole?: boolean;
}

interface ClassifiedField extends LabelledField {
  role: FieldRole | undefined;
  timestamps: Timestamp[];
}

const MAX_VALUE_LENGTH = 200;
const CODE_PATTERN = /^#?\s?((?=.*\d)[A-Za-z\d][\w./-]{3,29}|[A-Z]{5,8}|\d[\d ]{4,20}\d)$/;
const SHORT_VALUE_PATTERN = /^(?:(?=.*\d)[\p{L}\d][\p{L}\d ,/-]{0,19}|[A-Z]{1,2})$/u;
const NAME_PATTERN = /^[^\d@:]*\p{L}{2}[^\d@:]*$/u;

/** Reads label and value pairs, such as a pass's fields, by the meaning of their labels. */
export class LabelledFields {
  private readonly fields: ClassifiedField[];

  constructor(
    fields: LabelledField[],
    private readonly kind: BookingKind,
    private readonly context: ReaderContext,
  ) {
    this.fields = fields
      .filter(({ value }) => value.length <= MAX_VALUE_LENGTH && /[\p{L}\d]/u.test(value))
      .map(field => {
        const role = chooseFieldRole(field.label, field.key ?? '', kind);
        // Airlines print "0845".
        const isCompactTime =
          kind === 'flight' && ['start', 'end', 'boarding'].includes(role ?? '');
        const [first, ...others] = listTimestamps(
          isCompactTime ? field.value.replace(/^([012]\d)([0-5]\d)$/, '$1:$2') : field.value,
          context,
        );
        const [labelTimestamp] = listTimestamps(field.label, context);
        const timestamp = first ?? labelTimestamp;
        const timestamps = timestamp
          ? [
              {
                ...timestamp,
                date: timestamp.date ?? labelTimestamp?.date,
                time: timestamp.time ?? labelTimestamp?.time,
              },
              ...others,
            ]
          : [];
        return { ...field, role, timestamps };
      })
      .filter(({ role, needsRole }) => role ?? !needsRole);
  }

  findValue(role: FieldRole, pattern = /./): string | undefined {
    return this.fields.find(field => field.role === role && pattern.test(field.value))?.value;
  }

  /** Whether `value` belongs to a field of no known meaning, as a heading does. */
  isHeading(value: string): boolean {
    return this.fields.some(field => field.value === value && !field.role) && this.isName(value);
  }

  /** Joins a date and a time that stand in separate fields. */
  findTimestamp(side: Side): Timestamp | undefined {
    const select = (index: number, ...roles: (FieldRole | undefined)[]): Timestamp[] =>
      roles.flatMap(role =>
        this.fields.flatMap(field => (field.role === role && field.timestamps[index]) || []),
      );
    const candidates =
      side === 'start'
        ? [
            ...select(0, 'start', 'schedule', 'title', 'vehicle', undefined),
            ...select(0, 'boarding').map(timestamp => ({ ...timestamp, time: undefined })),
          ]
        : [
            ...select(0, 'end'),
            ...(this.kind === 'hotel' ? [] : select(1, 'start')),
            ...select(1, 'schedule'),
          ];
    return combineTimestamps(candidates);
  }

  isBoardingTime(time: string | undefined): boolean {
    return this.fields.some(
      ({ role, timestamps }) => role === 'boarding' && timestamps[0]?.time === time,
    );
  }

  /** The station or airport that a field names in its value or its label. */
  readPlace(side: Side, field = this.findPlaceField(side)): BookingFields {
    const texts = field ? [field.value, field.label] : [];
    const names = texts.filter(text => this.isPlaceName(text));
    const prefix = side === 'start' ? 'origin' : 'destination';
    return createFields(
      {
        [prefix]: names.find(name => !/^[A-Z]{2,4}$/.test(name)) ?? names[0],
        [`${prefix}Code`]:
          this.kind === 'flight'
            ? texts.map(text => findAirportCode(text, this.context.airports)).find(Boolean)
            : null,
      },
      CONFIDENCE.labelled,
    );
  }

  /** Everything but the title, the places and the schedule. */
  readDetails(): BookingFields {
    const isJourney = BOOKING_FAMILIES[this.kind] === 'journey';
    const findCode = (role: FieldRole): string | undefined =>
      this.findValue(role, CODE_PATTERN)?.replace('#', '');
    const vehicles = this.fields.filter(({ role }) => role === 'vehicle').map(({ value }) => value);
    const address = [this.findValue('venue', /\p{L}{3}/u), this.findValue('address', /\p{L}{2}/u)]
      .filter(Boolean)
      .join('\n');
    const prices = this.fields
      .filter(({ role, currencyCode }) => role === 'price' || (!role && currencyCode))
      .map(({ value, currencyCode }) => createPriceFields(value, currencyCode))
      .filter(({ price }) => price)
      .sort((left, right) => Number(right.price?.value) - Number(left.price?.value));
    const journeyValues = {
      flightNumber:
        this.kind === 'flight'
          ? vehicles.map(value => formatFlightNumber(value)).find(Boolean)
          : this.findValue('vehicle', SHORT_VALUE_PATTERN),
      terminal: this.findDepartureValue('terminal'),
      gate: this.findDepartureValue('gate'),
    };
    const placeValues = {
      address: address.replace(/\s*\n\s*/g, ', '),
      phone: this.findValue('phone', /^[+(\d][\d ()./-]{6,}$/),
    };
    return {
      ...prices[0],
      ...createFields(
        { confirmation: this.kind === 'flight' ? null : findCode('ticketNumber') },
        CONFIDENCE.doubtful,
      ),
      ...createFields(
        { confirmation: findCode('confirmation'), ...(isJourney ? journeyValues : placeValues) },
        CONFIDENCE.labelled,
      ),
    };
  }

  readTitle(): string | undefined {
    return this.fields.find(({ role, value }) => role === 'title' && this.isName(value))?.value;
  }

  readPersonName(): string {
    return formatPersonName(this.findValue('person', NAME_PATTERN) ?? '');
  }

  /** A bare seat, or one with its coach, section or row under their printed labels. */
  readSeat(): string {
    const [areas = [], [seat] = []] = ['seatArea', 'seat'].map(role =>
      this.fields.filter(field => field.role === role && SHORT_VALUE_PATTERN.test(field.value)),
    );
    if (!seat || areas.length === 0 || this.kind === 'flight') {
      return seat?.value ?? '';
    }
    const parts = [...areas, seat].map(({ label, value }) =>
      `${label.charAt(0)}${label.slice(1).toLowerCase()} ${value}`.trim(),
    );
    return [...new Set(parts)].join(', ');
  }

  private isName(text: string): boolean {
    return /\p{L}{3}/u.test(text) && !listTimestamps(text, this.context)[0]?.date;
  }

  private findDepartureValue(role: FieldRole): string | undefined {
    return this.fields.find(
      field =>
        field.role === role &&
        SHORT_VALUE_PATTERN.test(field.value) &&
        !listConcepts(`${field.key ?? ''} ${field.label}`).has('arrive'),
    )?.value;
  }

  private findPlaceField(side: Side): LabelledField | undefined {
    return this.fields.find(({ role, value }) => role === side && this.isPlaceName(value));
  }

  /** False for a time, and for a label such as "Departure station". */
  private isPlaceName(text: string): boolean {
    const isLabelWord = (word: string): boolean =>
      /^(?:de|da|à|a|van|station|airport|city|gare|bahnhof)$/i.test(word) ||
      findFieldRole(word, this.kind) !== undefined;
    return (
      /\p{L}{2}/u.test(text) &&
      !text.split(/\s+/).every(isLabelWord) &&
      listTimestamps(text, this.context).length === 0
    );
  }
}

const INLINE_FIELD_PATTERN =
  /(?:^|[,|;\t] ?)(\p{L}[\p{L} ./#°-]{1,30}): *([^\t|;\n]+?)(?=$|[\t|;]|, [\p{L} ]{2,30}:)/gmu;
const MAX_INLINE_FIELD_COUNT = 100;

/** The `Label: value` pairs of a text. */
export function listInlineFields(text: string): LabelledField[] {
  return [...text.matchAll(INLINE_FIELD_PATTERN)]
    .slice(0, MAX_INLINE_FIELD_COUNT)
    .map(([, label = '', value = '']) => ({ label, value: value.trim(), needsRole: true }));
}
