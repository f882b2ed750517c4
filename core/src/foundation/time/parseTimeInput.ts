import { normalizeNumberText } from '../money/numberReadings';

const TIME_PATTERN = /^(\d{1,2}?)(?:([:.,h ]?)(\d{2}))? ?(?:h|([ap])\.? ?(?:m\.?)?)?$/i;

export interface TimeInput {
  /** Every `HH:mm` that the text can mean: none when it is invalid, two without a needed AM or PM. */
  times: string[];
  /** There is one reading, and typing on is not expected to change it. */
  isComplete: boolean;
}

/** Reads a time as it is typed: `0930`, `930`, `9:30`, `21h15` or `9.30 pm`. */
export function parseTimeInput(text: string, usesTwelveHourClock: boolean): TimeInput {
  const [, hourText, separator, minuteText, meridiem] =
    TIME_PATTERN.exec(normalizeNumberText(text)) ?? [];
  const hour = Number(hourText);
  const isTwelveHourValue = hour >= 1 && hour <= 12;
  if (!hourText || hour > 23 || Number(minuteText) > 59 || (meridiem && !isTwelveHourValue)) {
    return { times: [], isComplete: false };
  }
  const formatTime = (value: number): string =>
    `${String(value).padStart(2, '0')}:${minuteText ?? '00'}`;
  const [morningTime, afternoonTime] = [formatTime(hour % 12), formatTime((hour % 12) + 12)];
  if (meridiem) {
    return { times: [/a/i.test(meridiem) ? morningTime : afternoonTime], isComplete: true };
  }
  if (usesTwelveHourClock && isTwelveHourValue) {
    return { times: [morningTime, afternoonTime], isComplete: false };
  }
  // "123" can become "1230", and "9:30" can become "9:30 pm".
  const canContinue =
    hourText.length === 1 && (Boolean(separator) || Number(hourText + minuteText?.[0]) <= 24);
  return { times: [formatTime(hour)], isComplete: minuteText !== undefined && !canContinue };
}
