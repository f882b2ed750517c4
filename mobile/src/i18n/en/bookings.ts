// PENDING(sharing)
export const bookings = {};
