// PENDING(maps)
export const weather = {};
