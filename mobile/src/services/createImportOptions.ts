import type { ImportOptions } from '@stopfolio/core/extraction/imports/model/BookingReader';
import { getToday } from '@stopfolio/core/foundation/time/calendarDates';
import type { PlatformAdapters } from '../adapters/PlatformAdapters';

/** The options of the booking readers when no trip is known. */
export function createImportOptions(adapters: PlatformAdapters): ImportOptions {
  return {
    adapters,
    referenceDate: getToday(adapters.clock),
    fallbackTimeZone: adapters.clock.getTimeZone(),
    locale: adapters.device.locale,
    allowsSmartPaste: false,
  };
}
