import { addCalendarDays } from '@stopfolio/core/foundation/time/calendarDates';
import { minutesInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { de, enUS, es, fr, it, nl, pt } from 'date-fns/locale';
import { parseISO } from 'date-fns/parseISO';
import type { Random } from '../training/Random';

/** Both functions take minutes after the start of the reference date. */
export interface ScheduleFormat {
  formatDate(minute: number): string;
  formatTime(minute: number): string;
}

const LOCALES = [enUS, de, fr, es, it, pt, nl];
const DATE_PATTERNS = [
  'd MMMM yyyy',
  'EEEE, d MMMM yyyy',
  'EEE d MMM yyyy',
  'EEE, d MMM',
  'd MMMM',
  'dd/MM/yyyy',
  'dd.MM.yyyy',
  'yyyy-MM-dd',
  'dd/MM/yy',
];
const ENGLISH_DATE_PATTERNS = ['EEEE, MMMM d, yyyy', 'EEE, MMM d', 'ddMMMyy', 'dd-MMM-yyyy'];
const LOCAL_TIME_PATTERNS = [
  ['h:mm a', 'h:mmaaa', 'h:mm a', 'h.mmaaa', 'HH.mm', 'h a'],
  ["HH:mm 'Uhr'", "HH.mm 'Uhr'", "H 'Uhr'"],
  ["HH'h'mm", "HH'h'mm", "H'h'"],
  ["HH:mm 'h'"],
  ['HH.mm'],
  ["HH'h'mm", "H'h'"],
  ["HH.mm 'uur'"],
];

export function createScheduleFormat(
  random: Random,
  languageIndex: number,
  referenceDate: string,
): ScheduleFormat {
  const locale = LOCALES[languageIndex];
  const datePattern = random.drawItem(
    languageIndex === 0 ? [...DATE_PATTERNS, ...ENGLISH_DATE_PATTERNS] : DATE_PATTERNS,
  );
  const timePattern = random.drawBoolean(0.6)
    ? 'HH:mm'
    : random.drawItem(LOCAL_TIME_PATTERNS[languageIndex] ?? []);
  return {
    formatDate: minute =>
      format(
        parseISO(addCalendarDays(referenceDate, Math.floor(minute / minutesInDay))),
        datePattern,
        { locale },
      ),
    formatTime: minute => format(new Date(2027, 0, 15, 0, minute % minutesInDay), timePattern),
  };
}
