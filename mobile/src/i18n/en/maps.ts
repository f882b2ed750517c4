// PENDING(maps)
export const maps = {};
