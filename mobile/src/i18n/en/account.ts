// PENDING(sync)
export const account = {};
