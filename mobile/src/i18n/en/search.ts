// PENDING(lead)
export const search = {};
