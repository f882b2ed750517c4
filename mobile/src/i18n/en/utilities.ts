// PENDING(budget)
export const utilities = {};
