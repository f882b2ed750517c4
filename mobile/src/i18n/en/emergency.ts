// PENDING(cards)
export const emergency = {};
