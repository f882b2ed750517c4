import { LIMITS } from '../../../foundation/limits';
import { ValidationError } from '../../../foundation/validation/ValidationError';

/** The limit that each message names. */
const ERROR_LIMITS = {
  unsupportedBookingFile: 0,
  damagedBookingFile: 0,
  decoderFailed: 0,
  recognitionFailed: 0,
  tooManyFiles: LIMITS.importFileCount,
  tooManyParts: LIMITS.importPartCount,
  tooManyPages: LIMITS.importPageCount,
  tooManyScans: LIMITS.importScanCount,
  tooManyBookings: LIMITS.importBookingCount,
  markupTooLarge: LIMITS.importMarkupByteCount / 2 ** 20,
  textTruncated: LIMITS.longTextLength,
};

export type ImportErrorCode = keyof typeof ERROR_LIMITS;

/** A file, or a part of it, was not read. */
export class ImportError extends ValidationError {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
  ) {
    super([{ field: 'file', code, message, values: { limit: ERROR_LIMITS[code] } }]);
  }
}

export function assertMarkupSize(byteCount: number): void {
  if (byteCount > LIMITS.importMarkupByteCount) {
    throw new ImportError(
      'markupTooLarge',
      `byteCount (${byteCount}) exceeds the limit (${LIMITS.importMarkupByteCount})`,
    );
  }
}

export function assertBookingCount(bookingCount: number): void {
  if (bookingCount > LIMITS.importBookingCount) {
    throw new ImportError(
      'tooManyBookings',
      `bookingCount (${bookingCount}) exceeds the limit (${LIMITS.importBookingCount})`,
    );
  }
}

/** A rejection handler that keeps an adapter's failure from being reported as a damaged file. */
export function rethrowAs(code: ImportErrorCode): (error: unknown) => never {
  return error => {
    throw new ImportError(code, String(error));
  };
}
