import { ValidationError, type ValidationIssue } from '../../foundation/validation/ValidationError';

export type TripFileErrorCode =
  | 'unreadableTripFile'
  | 'newerTripFile'
  | 'tripFileTooLarge'
  | 'tripFileEntryTooLarge'
  | 'tripFileImageTooLarge'
  | 'tooMuchText'
  | 'tooManyRecords';

/** A trip file was refused. Nothing was written. */
export class TripFileError extends ValidationError {
  constructor(
    readonly code: TripFileErrorCode,
    message: string,
    values?: ValidationIssue['values'],
  ) {
    super([{ field: 'file', code, message, values }]);
  }
}

export function assertReadable(condition: unknown, message: string): asserts condition {
  if (!condition) {
    throw new TripFileError('unreadableTripFile', message);
  }
}
