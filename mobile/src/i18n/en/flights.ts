// PENDING(maps)
export const flights = {};
