// PENDING(budget)
export const budget = {};
