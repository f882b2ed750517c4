import { strFromU8 } from 'fflate';
import { buildCalendarDate } from '../foundation/time/calendarDates';

/** EXIF is at the start of a file, and a JPEG allows it 64 KB. */
const METADATA_BYTE_COUNT = 96 * 1024;
const EXIF_DATE_PATTERN = /(\d{4}):(\d\d):(\d\d) ((?:[01]\d|2[0-3]):[0-5]\d):\d\d\0/g;

/** The camera's local `YYYY-MM-DDTHH:mm`: the earliest EXIF date, since any other is of an edit. */
export function findDateTaken(bytes: Uint8Array): string | undefined {
  return [...strFromU8(bytes.subarray(0, METADATA_BYTE_COUNT), true).matchAll(EXIF_DATE_PATTERN)]
    .flatMap(([, year, month, day, time]) => {
      const date = buildCalendarDate(Number(year), Number(month), Number(day));
      return date ? [`${date}T${time}`] : [];
    })
    .sort()[0];
}
