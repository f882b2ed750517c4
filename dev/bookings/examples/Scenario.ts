import type { Airport, AirportDirectory } from '@stopfolio/core/airports/AirportDirectory';
import type { BookingKind } from '@stopfolio/core/extraction/bookings/Booking';
import { AIRLINE_DESIGNATORS } from '@stopfolio/core/extraction/bookings/vocabulary/airlines';
import { addCalendarDays } from '@stopfolio/core/foundation/time/calendarDates';
import { minutesInDay } from 'date-fns/constants';
import type { Random } from '../training/Random';
import { annotateValue } from './annotations';
import { createScheduleFormat, type ScheduleFormat } from './createScheduleFormat';
import { drawCode, drawWord } from './drawText';

/** Times are minutes after the start of the reference date. */
interface Leg {
  startMinute: number;
  endMinute: number;
  origin: Airport;
  destination: Airport;
  flightNumber: string;
}

const AIRPORT_CODES =
  'AMS ARN ATH BCN BER BKK BOS BRU CDG CPH DEN DOH DUB DXB EDI EZE FCO FRA GIG GRU GVA HAM HEL HKG HND IST JFK KUL LAS LAX LGW LHR LIS MAD MAN MEX MUC MXP NAP NCE OPO ORD OSL PMI PRG SEA SFO SIN SYD VIE WAW YYZ ZRH'.split(
    ' ',
  );
const DESIGNATORS = [...AIRLINE_DESIGNATORS];
const CODE_MASKS = [
  'XXXXXX',
  'XXXXXX',
  'AAAAAA',
  'AAAAAA',
  'XXXXXXX',
  '99999',
  '99999999',
  '9999999999',
  'AA999999',
  'AAA-9999999',
  'AA-99999',
  'XXXXXXXXXX',
  '9999.999.999',
  '99999999999999',
  'AAA999',
  'AAA-9999-99999',
  'A99999999',
  '9999',
];

/** The facts of one invented booking, and the templates' access to them. */
export class Scenario {
  readonly referenceDate: string;
  private readonly legs: Leg[] = [];
  private readonly format: ScheduleFormat;
  private readonly cachedValues = new Map<string, string>();
  private legIndex = 0;

  constructor(
    private readonly random: Random,
    airports: AirportDirectory,
    private readonly kind: BookingKind | 'none',
    readonly languageIndex: number,
  ) {
    this.referenceDate = addCalendarDays('2026-01-01', random.drawInteger(0, 900));
    this.format = createScheduleFormat(random, languageIndex, this.referenceDate);
    const route = random
      .shuffleItems(AIRPORT_CODES)
      .slice(0, 5)
      .map(code => airports.findByCode(code) as Airport);
    const designator = random.drawBoolean(0.8)
      ? random.drawItem(DESIGNATORS)
      : drawCode(random, 'AA');
    const flightPrefix = designator + random.drawItem(['', '', ' ']);
    const legCount = random.drawItem([1, 1, 1, 2, 2, 2, 3, 4]);
    let startMinute =
      random.drawItem([0, 1, 3, random.drawInteger(2, 200), random.drawInteger(2, 40)]) *
        minutesInDay +
      this.drawStartMinute();
    for (let index = 0; index < legCount; index++) {
      const endMinute = this.drawEndMinute(startMinute);
      const [origin, destination] = route.slice(index) as [Airport, Airport];
      const flightNumber =
        flightPrefix + random.drawInteger(1, random.drawItem([99, 999, 9999, 9999]));
      this.legs.push({ startMinute, endMinute, origin, destination, flightNumber });
      startMinute = endMinute + 5 * random.drawInteger(2, random.drawItem([40, 4000]));
    }
  }

  /** Calls `callback` once per leg, while the values refer to that leg. */
  mapLegs(callback: () => string): string[] {
    const results = this.legs.map((_, index) => {
      this.legIndex = index;
      return callback();
    });
    this.legIndex = 0;
    return results;
  }

  getValue(name: string, expandTemplate: (template: string) => string): string {
    const { random, format, kind } = this;
    const leg = this.legs[this.legIndex] as Leg;
    const getCached = (key: string, createValue: () => string): string => {
      this.cachedValues.set(key, this.cachedValues.get(key) ?? createValue());
      return this.cachedValues.get(key) ?? '';
    };
    const getLocation = ({ city }: Airport): string =>
      getCached(city, () => expandTemplate(`{${kind}Location}`).replace('@', city));
    const values: Record<string, () => string | number> = {
      startDate: () => annotateValue('start', format.formatDate(leg.startMinute)),
      endDate: () => annotateValue('end', format.formatDate(leg.endMinute)),
      startTime: () => annotateValue('start', format.formatTime(leg.startMinute)),
      endTime: () => annotateValue('end', format.formatTime(leg.endMinute)),
      unrelatedStartDate: () => format.formatDate(leg.startMinute),
      finalDate: () => format.formatDate(this.legs.at(-1)?.endMinute ?? 0),
      pastDate: () =>
        format.formatDate(-minutesInDay * random.drawItem([0, 0, 1, random.drawInteger(2, 90)])),
      deadlineDate: () =>
        format.formatDate(leg.startMinute - minutesInDay * random.drawInteger(0, 7)),
      anyDate: () => format.formatDate(minutesInDay * random.drawInteger(1, 700)),
      anyTime: () =>
        format.formatTime(
          random.drawBoolean()
            ? random.drawInteger(0, minutesInDay - 1)
            : 30 * random.drawInteger(12, 46),
        ),
      beforeStartTime: () => format.formatTime(leg.startMinute - 5 * random.drawInteger(2, 18)),
      afterStartTime: () => format.formatTime(leg.startMinute + 60 * random.drawInteger(4, 9)),
      beforeEndTime: () => format.formatTime(leg.endMinute - 60 * random.drawInteger(1, 5)),
      dayOffset: () =>
        Math.floor(leg.endMinute / minutesInDay) > Math.floor(leg.startMinute / minutesInDay)
          ? '+1'
          : '',
      origin: () => getLocation(leg.origin),
      destination: () => getLocation(leg.destination),
      originCode: () => leg.origin.code,
      destinationCode: () => leg.destination.code,
      city: () => leg.origin.city,
      flightNumber: () => annotateValue('flightNumber', leg.flightNumber),
      legNumber: () => this.legIndex + 1,
      direction: () => expandTemplate(this.legIndex === 0 ? '{Outbound}' : '{Return}'),
      title: () => getCached('title', () => expandTemplate(`{${kind}Name}`)),
      code: () =>
        annotateValue(
          'confirmation',
          getCached('code', () =>
            random.drawBoolean(0.04)
              ? drawWord(random)
              : drawCode(
                  random,
                  random.drawItem(kind === 'flight' ? CODE_MASKS.slice(0, 6) : CODE_MASKS),
                ),
          ),
        ),
      orderNumber: () =>
        annotateValue('orderNumber', drawCode(random, random.drawItem(CODE_MASKS.slice(1)))),
      anyCode: () => drawCode(random, random.drawItem(CODE_MASKS)),
      anyFlightNumber: () => `${random.drawItem(DESIGNATORS)}${random.drawInteger(10, 9999)}`,
      address: () => getCached('address', () => expandTemplate('{anyAddress}')),
      phone: () => annotateValue('phone', expandTemplate('{anyPhone}')),
      word: () => drawWord(random),
      words: () =>
        Array.from({ length: random.drawInteger(1, 3) }, () => drawWord(random)).join(' '),
      digit: () => random.drawInteger(1, 9),
      twoDigits: () => random.drawInteger(10, 59),
      threeDigits: () => random.drawInteger(100, 999),
      fourDigits: () => random.drawInteger(1000, 9999),
    };
    if (name.startsWith('kind')) {
      return expandTemplate(`{${name.replace('kind', kind)}}`);
    }
    const createValue = values[name];
    if (!createValue) {
      throw new Error(`name (${name}) is neither a grammar rule nor a scenario value`);
    }
    return String(createValue());
  }

  private drawStartMinute(): number {
    const { random, kind } = this;
    if (kind === 'hotel') {
      return 60 * random.drawInteger(12, 17);
    }
    return kind === 'restaurant' || kind === 'event'
      ? 15 * random.drawInteger(40, 88)
      : random.drawItem([
          5 * random.drawInteger(2, 287),
          random.drawInteger(10, 1435),
          30 * random.drawInteger(10, 47),
        ]);
  }

  private drawEndMinute(startMinute: number): number {
    const { random, kind } = this;
    if (kind === 'hotel' || kind === 'car') {
      const endDay = Math.floor(startMinute / minutesInDay) + random.drawItem([1, 2, 3, 7, 12]);
      return endDay * minutesInDay + 60 * random.drawInteger(9, kind === 'hotel' ? 12 : 20);
    }
    if (random.drawBoolean(0.2)) {
      return startMinute + 30 * random.drawInteger(2, 24);
    }
    return (
      startMinute +
      5 * random.drawInteger(kind === 'flight' ? -3 : 4, random.drawItem([36, 36, 170]))
    );
  }
}
