// PENDING(cards)
export const timeline = {};
