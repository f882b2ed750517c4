// PENDING(budget)
export const pro = {};
