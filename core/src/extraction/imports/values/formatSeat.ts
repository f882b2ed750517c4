import type { BookingKind } from '../../bookings/Booking';

/** `52C` on a flight; elsewhere the coach or section, the row and the seat, as in `B / 4 / 12`. */
export function formatSeat(kind: BookingKind, section: string, row: string, seat: string): string {
  if (kind === 'flight') {
    return /\d/.test(seat) ? seat : row + seat;
  }
  return [section, row, seat].filter(Boolean).join(' / ');
}
