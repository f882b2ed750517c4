import { LIMITS } from '../../../foundation/limits';
import { ValidationError } from '../../../foundation/validation/ValidationError';

export function assertBookingCount(bookingCount: number): void {
  const limit = LIMITS.textBookingCount;
  if (bookingCount > limit) {
    throw new ValidationError([
      {
        field: 'text',
        code: 'tooManyBookings',
        message: `bookingCount (${bookingCount}) must not exceed ${limit}`,
        values: { limit },
      },
    ]);
  }
}
