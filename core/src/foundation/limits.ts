const MEGABYTE = 1024 * 1024;
const GIGABYTE = 1024 * MEGABYTE;

export const LIMITS = {
  tripDayCount: 3660,
  shortTextLength: 1000,
  longTextLength: 100_000,
  textBookingCount: 100,
  imagePixelCount: 50_000_000,
  storedImageSidePx: 2560,
  mediaByteCount: 25 * MEGABYTE,
  importFileCount: 20,
  importPartCount: 60,
  importMarkupByteCount: 2 * MEGABYTE,
  importPageCount: 50,
  importScanCount: 10,
  importBookingCount: 200,
  decodeTimeoutMs: 90_000,
  tripFileByteCount: GIGABYTE,
  tripFileRecordCount: 50_000,
  tripFileTextByteCount: 100 * MEGABYTE,
  tripFileValueCount: 4_000_000,
  backupByteCount: 10 * GIGABYTE,
  backupRecordCount: 1_000_000,
  syncRequestRecordCount: 1000,
  syncRequestByteCount: 5 * MEGABYTE,
  syncRequestValueCount: 200_000,
  recordByteCount: MEGABYTE,
  /** Allows for Base64 and the list of media ids. */
  encryptedRecordByteCount: 2 * MEGABYTE,
  /** JSON values. More than the ancestors that fit in `recordByteCount`. */
  recordValueCount: 50_000,
  accountByteCount: 5 * GIGABYTE,
  tombstoneDayCount: 30,
} as const;
