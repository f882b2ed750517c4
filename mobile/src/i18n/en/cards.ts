// PENDING(cards)
export const cards = {};
